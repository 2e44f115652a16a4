import fc from 'fast-check';
import { DAY, MINUTE } from '../../../src/config/constants';
import { installationFix, phoneFix } from '../../../src/utils/places/fixes';

const NOW = Date.UTC(2027, 5, 15, 12);
const WAITING = { value: null, presence: 'waiting', measuredAt: null };
const live = value => ({ value, presence: 'current', measuredAt: null });
const polled = (value, age) => ({ ...live(value), measuredAt: NOW - age });
const old = (value, age) => ({ ...polled(value, age), presence: 'outOfDate' });
const undated = value => ({ ...live(value), presence: 'outOfDate' });
const fixOf = (latitude, longitude, hasFix = WAITING) =>
  installationFix({ latitude, longitude, hasFix }, NOW);

test.each([
  ['live coordinates', 'live', [live(50), live(5), live(1)]],
  ['half a position', 'waiting', [live(50), WAITING]],
  ['null coordinates', 'noFix', [live(null), live(null)]],
  ['the coordinates 0, 0', 'noFix', [live(0), live(0)]],
  ['coordinates but no fix', 'lostFix', [live(50), live(5), live(0)]],
  ['coordinates with no time', 'undated', [undated(50), undated(5)]],
  [
    'a position uploaded a minute ago',
    'recent',
    [polled(50, MINUTE), polled(5, MINUTE)],
  ],
  [
    'a position last logged a day ago',
    'old',
    [polled(50, DAY), polled(5, DAY)],
  ],
  [
    'an upload from before it lost its fix',
    'lostFix',
    [polled(50, 5 * MINUTE), polled(5, 5 * MINUTE), old(0, MINUTE)],
  ],
  [
    'an upload since it lost its fix',
    'recent',
    [polled(50, MINUTE), polled(5, MINUTE), old(0, DAY)],
  ],
])('a GPS with %s is "%s"', (_, state, readings) => {
  const isCurrent = state === 'live' || state === 'recent';

  expect(fixOf(...readings)).toMatchObject({ state, isCurrent });
});

test('a position is as old as the older of its coordinates', () => {
  const fix = fixOf(polled(50, MINUTE), old(5, DAY));

  expect(fix).toMatchObject({ at: NOW - DAY, isCurrent: false });
});

test('the phone’s position goes out of date after ten minutes', () => {
  const answer = { latitude: 50, longitude: 5, at: NOW };

  expect(phoneFix(answer, NOW + 10 * MINUTE).isCurrent).toBe(true);
  expect(phoneFix(answer, NOW + 11 * MINUTE).isCurrent).toBe(false);
});

test('a position with a coordinate that is out of date is never current', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(live, polled, old, undated),
      fc.nat(DAY),
      (other, age) => {
        expect(fixOf(old(50, age), other(5, age)).isCurrent).toBe(false);
      },
    ),
  );
});
