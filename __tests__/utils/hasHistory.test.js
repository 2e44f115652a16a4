import { describeReading } from '../../src/utils/describeReading';
import { hasHistory } from '../../src/utils/hasHistory';

const LOGGED = { id: 1, code: 'x', instance: 0, numeric: true };

test.each(['battery/1/Soc', 'battery/1/TimeToGo', 'battery/1/Novel'])(
  '%s has history when the portal logs it',
  id => {
    expect(hasHistory(describeReading(id), LOGGED)).toBe(true);
  },
);

test.each([
  'solarcharger/1/State',
  'gps/0/Position/Latitude',
  'tank/1/CustomName',
])('%s has none, as its mean would say nothing', id => {
  expect(hasHistory(describeReading(id), LOGGED)).toBe(false);
});

test.each([
  undefined,
  { ...LOGGED, numeric: false },
  { ...LOGGED, id: null },
  { ...LOGGED, instance: null },
])('a reading with the attribute %j has none', attribute => {
  expect(hasHistory(describeReading('battery/1/Soc'), attribute)).toBe(false);
});
