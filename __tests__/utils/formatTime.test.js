import fc from 'fast-check';
import { DAY, HOUR, MINUTE, SECOND } from '../../src/config/constants';
import { formatAge, formatValueAge } from '../../src/utils/formatTime';

test.each([
  [59 * SECOND, 'just now'],
  [MINUTE, '1 min ago'],
  [HOUR, '1 h ago'],
  [47 * HOUR, '47 h ago'],
  [3 * DAY, '3 days ago'],
  [-HOUR, 'some time ago'],
])('an age of %d ms is "%s"', (age, words) => {
  expect(formatAge(0, age)).toBe(words);
});

test('a value that is not live is never from "just now"', () => {
  expect(formatValueAge(0, SECOND)).toBe('<1 min ago');
});

test('an age is cut to a whole number of its unit', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 5 * 24 * 60 }), minutes => {
      const [count, unit] = formatAge(0, minutes * MINUTE).split(' ');

      const size = { min: MINUTE, h: HOUR, days: DAY }[unit];
      expect(Number(count)).toBe(Math.floor((minutes * MINUTE) / size));
    }),
  );
});
