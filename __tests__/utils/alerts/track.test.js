import fc from 'fast-check';
import { HOUR, MINUTE, SECOND } from '../../../src/config/constants';
import {
  advanceTrack,
  CALM_TRACK,
  nextDeadline,
  QUIET_TIME,
} from '../../../src/utils/alerts/track';

const START = 100 * HOUR;

/** Plays `[time, level, more]` steps, and gives the times at which it notified. */
function play(steps, common = {}) {
  let track = CALM_TRACK;
  const notifiedAt = [];
  for (const [time, level, more] of steps) {
    const step = advanceTrack(
      track,
      { level, ...common, ...more },
      START + time,
    );
    track = JSON.parse(JSON.stringify(step.track));
    if (step.notifies) {
      notifiedAt.push(time);
    }
  }
  return { track, notifiedAt };
}

const anySteps = fc
  .array(
    fc.tuple(
      fc.nat(4 * MINUTE),
      fc.constantFrom('normal', 'warning', 'critical', null),
    ),
    { maxLength: 80, size: 'max' },
  )
  .map(steps => {
    let time = 0;
    return steps.map(([wait, level]) => [(time += wait), level]);
  });
const anyHold = fc.constantFrom(0, 30 * SECOND, 5 * MINUTE);

test('no sequence notifies twice within ten minutes', () => {
  fc.assert(
    fc.property(anySteps, anyHold, (steps, hold) => {
      const { notifiedAt } = play(steps, { hold });

      const gaps = notifiedAt
        .slice(1)
        .map((at, index) => at - notifiedAt[index]);
      expect(Math.min(...gaps)).toBeGreaterThanOrEqual(QUIET_TIME);
    }),
  );
});

test('after any sequence, trouble that lasts is told by its deadline', () => {
  fc.assert(
    fc.property(anySteps, anyHold, (steps, hold) => {
      const { track } = play(steps, { hold });

      const deadline = nextDeadline({ track }, 0);
      const last = deadline
        ? advanceTrack(track, { level: track.level, hold }, deadline).track
        : track;

      expect(last.told).toBe(track.level);
    }),
  );
});

test('a finding that changes nothing gives back the same track', () => {
  const { track } = play([[0, 'warning']]);

  expect(advanceTrack(track, { level: 'warning' }, START + HOUR).track).toBe(
    track,
  );
});

test('getting better never notifies', () => {
  const { notifiedAt } = play([
    [0, 'critical'],
    [HOUR, 'warning'],
    [2 * HOUR, 'normal'],
  ]);

  expect(notifiedAt).toEqual([0]);
});

test('a hold time starts afresh when the trouble lets up', () => {
  const { notifiedAt } = play(
    [
      [0, 'warning'],
      [20, 'normal'],
      [25, 'warning'],
      [40, 'warning'],
      [55, 'warning'],
    ],
    { hold: 30 },
  );

  expect(notifiedAt).toEqual([55]);
});

test('a hold time runs on while the trouble gets worse', () => {
  const { notifiedAt } = play(
    [
      [0, 'warning'],
      [20, 'critical'],
      [30, 'critical'],
    ],
    { hold: 30 },
  );

  expect(notifiedAt).toEqual([30]);
});

test('a clock set back does not lengthen the quiet time', () => {
  const { notifiedAt } = play([
    [0, 'warning'],
    [-5 * HOUR, 'critical'],
  ]);

  expect(notifiedAt).toEqual([0, -5 * HOUR]);
});

test('a clock corrected by seconds keeps the quiet time', () => {
  const { notifiedAt } = play([
    [0, 'warning'],
    [-2 * SECOND, 'critical'],
  ]);

  expect(notifiedAt).toEqual([0]);
});

test('another cause at the same level notifies again', () => {
  const { notifiedAt } = play([
    [0, 'critical', { facts: { cause: 'Too hot' } }],
    [HOUR, 'critical', { facts: { cause: 'Over-current' } }],
  ]);

  expect(notifiedAt).toEqual([0, HOUR]);
});

test('a grace starts afresh after a time in which nobody could tell', () => {
  const { notifiedAt } = play(
    [
      [0, 'warning'],
      [10, null],
      [100, 'warning'],
      [160, 'warning'],
    ],
    { grace: 60 },
  );

  expect(notifiedAt).toEqual([160]);
});
