import { SITE_IDS, type SiteId } from '@/domain/sites/sites';

import { invertNameTable, toWords } from './cell-text';

/** The keys are the words of a SiteId. */
const PART_BY_WORD = invertNameTable({
  left: 'left, l, lt',
  right: 'right, r, rt',
  upper: 'upper, top',
  lower: 'lower, bottom',
  abdomen: 'abdomen, abdominal, stomach, belly, tummy',
  thigh: 'thigh, leg',
  arm: 'arm',
});

/** The one site that `text` names, or null: "left stomach" does not say upper or lower. */
export function parseSite(text: string): SiteId | null {
  const parts = new Set<string | undefined>(
    toWords(text)
      .split(' ')
      .map((word) => PART_BY_WORD.get(word)?.key),
  );
  const [match = null, secondMatch] = SITE_IDS.filter((siteId) =>
    siteId.split('_').every((part) => part === 'back' || parts.has(part)),
  );
  return secondMatch ? null : match;
}
