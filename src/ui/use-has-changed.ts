import { useState } from 'react';

/** Whether `value` has ever differed from the one at mount. */
export function useHasChanged(value: string | number | boolean): boolean {
  const [initialValue] = useState(value);
  const [hasChanged, setHasChanged] = useState(false);
  if (value !== initialValue && !hasChanged) setHasChanged(true);
  return hasChanged;
}
