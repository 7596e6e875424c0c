import type { ReactNode } from 'react';

import { FadingView } from './animations';
import { useHasChanged } from './use-has-changed';

/** Fades `children` in each time `value` changes, but not at mount. */
export function FadeOnChange({
  value,
  children,
}: Readonly<{ value: number; children: ReactNode }>) {
  return useHasChanged(value) ? (
    <FadingView key={value}>{children}</FadingView>
  ) : (
    children
  );
}
