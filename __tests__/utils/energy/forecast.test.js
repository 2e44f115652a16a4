import fc from 'fast-check';
import { DAY, HOUR } from '../../../src/config/constants';
import { forecastAhead } from '../../../src/utils/energy/forecast';

const sunnyDay = start => ({
  start,
  end: start + DAY,
  hours: [11, 12, 13].map(hour => ({ at: start + hour * HOUR, kWh: 1 })),
});
const TWO_DAYS = [sunnyDay(0), sunnyDay(DAY)];

test('today counts only the sun that is still to come', () => {
  expect(forecastAhead(TWO_DAYS, 12.5 * HOUR)).toMatchObject([
    { name: 'Rest of today', kWh: 1.5 },
    { name: 'Tomorrow', kWh: 3 },
  ]);
});

test('after midnight, yesterday’s tomorrow is today', () => {
  expect(forecastAhead(TWO_DAYS, DAY + HOUR)).toMatchObject([
    { name: 'Rest of today', kWh: 3 },
  ]);
});

test('a day without a forecast is left out, not shown as no sun', () => {
  expect(forecastAhead([{ ...sunnyDay(0), hours: [] }], HOUR)).toEqual([]);
});

test('the rest of today never grows as the day goes on', () => {
  fc.assert(
    fc.property(fc.nat(95), fc.nat(95), (a, b) => {
      const leftAt = quarter =>
        forecastAhead(TWO_DAYS, (quarter * HOUR) / 4)[0].kWh;

      expect(leftAt(Math.max(a, b))).toBeLessThanOrEqual(
        leftAt(Math.min(a, b)),
      );
    }),
  );
});
