import { buildLogbook, buildShot } from '@test/builders';

import { findNearbyShot, listFollowUpQuestions } from '../shot-questions';

test.each([
  ['2027-01-02T08:59', false],
  ['2027-01-02T09:00', true],
  ['2027-01-06T09:00', true],
  ['2027-01-06T09:01', false],
])('a shot at %s is within 48 hours of Monday 09:00: %s', (time, expected) => {
  expect(
    findNearbyShot([buildShot('2027-01-04T09:00')], buildShot(time)) !==
      undefined,
  ).toBe(expected);
});

test('a shot that is not the latest raises no question', () => {
  const earlierShot = buildShot('2026-12-25T09:00', { doseMcg: 1000 });

  expect(
    listFollowUpQuestions(
      buildLogbook({ shots: [earlierShot, buildShot('2027-01-04T09:00')] }),
      earlierShot.id,
    ),
  ).toEqual([]);
});

test('an edit does not repeat the questions', () => {
  const shot = buildShot('2026-12-25T09:00', { doseMcg: 1000 });

  expect(
    listFollowUpQuestions(
      buildLogbook({ shots: [{ ...shot, note: 'Edited' }] }),
      shot.id,
      shot,
    ),
  ).toEqual([]);
});
