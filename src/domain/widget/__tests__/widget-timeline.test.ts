import * as fc from 'fast-check';

import { createDateFormatter } from '@/domain/time/date-formatter';
import { DAY_MS } from '@/domain/time/local-date';
import { buildLogbook, buildShot, type LogbookOverrides } from '@test/builders';
import { TEST_LOCALE } from '@test/test-device';

import { describeWidget } from '../widget-content';
import { buildWidgetPayload } from '../widget-payload';
import { buildWidgetTimeline } from '../widget-timeline';

const NOW = Date.parse('2027-03-10T12:00');
const formatter = createDateFormatter(TEST_LOCALE);

function buildPayload(expiresAt: number | null, overrides?: LogbookOverrides) {
  const entitlement = { pro: true, inTrial: false, expiresAt, checkedAt: NOW };
  return buildWidgetPayload(
    buildLogbook({
      shots: [buildShot('2027-03-08T09:00')],
      entitlement,
      ...overrides,
    }),
    NOW,
  );
}

function listHeadlines(
  ...parameters: Parameters<typeof buildPayload>
): string[] {
  return buildWidgetTimeline(buildPayload(...parameters), NOW, formatter).map(
    ({ content }) => content.headline,
  );
}

test('at any moment the timeline shows what a live computation would', () => {
  const payload = buildPayload(NOW + 10 * DAY_MS);
  const timeline = buildWidgetTimeline(payload, NOW, formatter);

  fc.assert(
    fc.property(fc.integer({ min: NOW, max: NOW + 20 * DAY_MS }), (instant) => {
      expect(timeline.findLast(({ at }) => at <= instant)?.content).toEqual(
        describeWidget(payload, instant, formatter),
      );
    }),
    { numRuns: 500 },
  );
});

test('the timeline runs through due and overdue to "Pro needed"', () => {
  expect(listHeadlines(NOW + 4 * DAY_MS).slice(-5)).toEqual([
    'Under 1 hour',
    'Due today',
    'Due 1 day ago',
    'Due 2 days ago',
    'Pro needed',
  ]);
});

test('a lifetime timeline ends on wording that cannot go stale', () => {
  expect(listHeadlines(null).at(-1)).toBe('Open the app');
});

test('a paused logbook needs one entry', () => {
  expect(listHeadlines(null, { settings: { paused: true } })).toEqual([
    'Paused',
  ]);
});

test('the payload holds no medicine, dose or site', () => {
  expect(JSON.stringify(buildPayload(null))).not.toMatch(
    /semaglutide|dose|thigh/i,
  );
});
