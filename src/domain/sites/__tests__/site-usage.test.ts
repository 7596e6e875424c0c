import { applyChangeSet, type ChangeSet } from '@/domain/logbook/change-set';
import { buildLogbook, buildShot } from '@test/builders';

import { findLastShotBySite, findLeastRecentSite } from '../site-usage';
import { SITE_IDS } from '../sites';

const repeatedShot = buildShot('2026-12-20T09:00', { siteId: SITE_IDS[0] });
const logbook = buildLogbook({
  shots: [
    ...SITE_IDS.map((siteId, index) =>
      buildShot(`2026-12-1${index}T09:00`, { siteId }),
    ),
    repeatedShot,
  ],
});

function findSiteAfter(changes: ChangeSet) {
  return findLeastRecentSite(
    findLastShotBySite(applyChangeSet(logbook, changes).shots),
    SITE_IDS,
  );
}

test('with all eight used, the oldest last use is least recent', () => {
  expect(findSiteAfter({})).toBe('abdomen_upper_right');
});

test('it follows a deletion', () => {
  expect(findSiteAfter({ shots: { remove: [repeatedShot.id] } })).toBe(
    'abdomen_upper_left',
  );
});

test('it follows a back-dated shot', () => {
  expect(
    findSiteAfter({
      shots: {
        put: [
          buildShot('2026-11-01T09:00', {
            id: logbook.shots[4]?.id,
            siteId: 'thigh_left',
          }),
        ],
      },
    }),
  ).toBe('thigh_left');
});

test('sites that are switched off are never named', () => {
  const abdomenSiteIds = SITE_IDS.slice(0, 4);
  const shots = Array.from({ length: 12 }, (_, index) =>
    buildShot(`2026-12-${10 + index}T09:00`, {
      siteId: abdomenSiteIds[index % 4],
    }),
  );

  expect(findLeastRecentSite(findLastShotBySite(shots), abdomenSiteIds)).toBe(
    'abdomen_upper_left',
  );
});
