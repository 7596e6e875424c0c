import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

import { useIsPro } from '@/state/views/pro-views';

import type { ProRoute } from './pro-features';

/** Wraps a Pro screen, so that a deep link, or Pro lapsing while it is open, meets the paywall. */
export function ProGate({
  route,
  children,
}: Readonly<{ route: ProRoute; children: ReactNode }>) {
  return useIsPro() ? (
    children
  ) : (
    <Redirect href={{ pathname: '/paywall', params: { next: route } }} />
  );
}
