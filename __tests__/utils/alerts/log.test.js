import fc from 'fast-check';
import { DateTime } from 'luxon';
import {
  dayTitle,
  filterEntries,
  groupByDay,
  withEntries,
} from '../../../src/utils/alerts/log';

const timeOf = text => DateTime.fromISO(text).toMillis();
const timesOf = entries => entries.map(({ at }) => at);

test('an event that is reported late goes in by its own time', () => {
  const log = withEntries(
    [{ at: 90 }, { at: 50 }],
    [{ at: 70 }, { at: 10 }],
    100,
  );

  expect(timesOf(log)).toEqual([90, 70, 50, 10]);
});

test('a new event goes on top although the clock was set back', () => {
  const log = withEntries([{ at: 90 }], [{ at: 40 }], 40);

  expect(timesOf(log)).toEqual([40, 90]);
});

test.each([
  ['all', [1, 2]],
  ['critical', [2]],
  ['threshold', [1]],
])('the filter %s keeps its entries', (filter, ids) => {
  const entries = [
    { id: 1, state: 'warning', source: 'threshold' },
    { id: 2, state: 'critical', source: 'installation' },
  ];

  expect(filterEntries(entries, filter).map(({ id }) => id)).toEqual(ids);
});

test('days part at the phone’s midnight', () => {
  const rows = groupByDay([
    { id: 3, at: timeOf('2027-03-02T09:00') },
    { id: 2, at: timeOf('2027-03-02T00:00') },
    { id: 1, at: timeOf('2027-03-01T23:59') },
  ]);

  expect(rows.map(({ entry }) => entry?.id ?? 'day')).toEqual([
    'day',
    3,
    2,
    'day',
    1,
  ]);
});

test.each([
  ['2027-03-03T00:01', /^Today$/],
  ['2027-03-02T23:59', /^Yesterday$/],
  ['2026-03-03T08:00', /2026/],
])('the day of %s has its title', (time, title) => {
  expect(dayTitle(timeOf(time), timeOf('2027-03-03T00:30'))).toMatch(title);
});

test('events that are reported in any order are logged newest first', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(100)), times => {
      const log = withEntries(
        [],
        times.map(at => ({ at })),
        100,
      );

      expect(timesOf(log)).toEqual([...times].sort((a, b) => b - a));
    }),
  );
});
