/** The order breaks ties for the least recent site. Left and right are the user's own. */
export const SITE_IDS = [
  'abdomen_upper_left',
  'abdomen_upper_right',
  'abdomen_lower_left',
  'abdomen_lower_right',
  'thigh_left',
  'thigh_right',
  'arm_back_left',
  'arm_back_right',
] as const;

export type SiteId = (typeof SITE_IDS)[number];

export type BodySide = 'front' | 'back';

const SITES: Readonly<Record<SiteId, { label: string; side: BodySide }>> = {
  abdomen_upper_left: { label: 'Upper left abdomen', side: 'front' },
  abdomen_upper_right: { label: 'Upper right abdomen', side: 'front' },
  abdomen_lower_left: { label: 'Lower left abdomen', side: 'front' },
  abdomen_lower_right: { label: 'Lower right abdomen', side: 'front' },
  thigh_left: { label: 'Left thigh', side: 'front' },
  thigh_right: { label: 'Right thigh', side: 'front' },
  arm_back_left: { label: 'Back of left arm', side: 'back' },
  arm_back_right: { label: 'Back of right arm', side: 'back' },
};

export function getSiteLabel(siteId: SiteId | null): string {
  return siteId === null ? 'Site not recorded' : SITES[siteId].label;
}

export function getSiteSide(siteId: SiteId): BodySide {
  return SITES[siteId].side;
}
