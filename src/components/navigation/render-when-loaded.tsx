import type { ReactElement, ReactNode } from 'react';

import { useAppState } from '@/state/views/use-runtime';

/** Home reads only the latest entries, so it can render while the rest loads. */
const LAUNCH_ROUTES = ['(tabs)', 'index'];

function FullLogbookGate({ children }: Readonly<{ children: ReactNode }>) {
  return useAppState((state) => state.isFullyLoaded) && children;
}

/** A navigator's `screenLayout`. It keeps a deep link from showing or exporting part of the logbook. */
export function renderWhenLoaded({
  route,
  children,
}: Readonly<{ route: { name: string }; children: ReactElement }>) {
  return LAUNCH_ROUTES.includes(route.name) ? (
    children
  ) : (
    <FullLogbookGate>{children}</FullLogbookGate>
  );
}
