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
