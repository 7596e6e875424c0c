import type { ListRowProps } from '@/ui/list-row';

/** The screens that need Pro, by route. */
export const PRO_FEATURES = {
  '/report': { icon: 'file-text', title: 'Doctor report' },
  '/supplies': { icon: 'package', title: 'Supplies' },
  '/site-rotation': { icon: 'refresh-cw', title: 'Site rotation' },
  '/trends': { icon: 'bar-chart-2', title: 'Side-effect counts' },
} as const satisfies Record<string, ListRowProps>;

export type ProRoute = keyof typeof PRO_FEATURES;

export function isProRoute(route: string | undefined): route is ProRoute {
  return Object.keys(PRO_FEATURES).some((proRoute) => proRoute === route);
}
