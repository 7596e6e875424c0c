import { sliceFreeWindow } from '../free-window';

function listVisibleDates(dates: string[]): string[] {
  return sliceFreeWindow(
    dates.map((localDate) => ({ localDate })),
    '2027-01-30',
  ).map(({ localDate }) => localDate);
}

test('the window is today and the 29 days before', () => {
  expect(listVisibleDates(['2026-12-31', '2027-01-01', '2027-01-30'])).toEqual([
    '2027-01-01',
    '2027-01-30',
  ]);
});

test('dates that travel put out of order are judged one by one', () => {
  expect(listVisibleDates(['2027-01-01', '2026-12-31', '2027-01-31'])).toEqual([
    '2027-01-01',
    '2027-01-31',
  ]);
});
