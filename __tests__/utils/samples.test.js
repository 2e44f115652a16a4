import fc from 'fast-check';
import { afterPoll, presenceOf, unconfirmed } from '../../src/utils/samples';

const NOW = 1000;
const pastTime = fc.integer({ min: 1, max: NOW });
const polledAt = at => ({ value: 'polled', at, deviceAt: at, isCurrent: true });

test('of a held and a polled value, the newer is kept', () => {
  fc.assert(
    fc.property(pastTime, pastTime, (heldAt, at) => {
      const sample = afterPoll(
        { value: 'held', at: heldAt },
        polledAt(at),
        NOW,
      );

      expect(sample.at).toBe(Math.max(heldAt, at));
    }),
  );
});

test('a value from before the clock was set back gives way to a poll', () => {
  const held = { value: 'held', at: NOW + 1 };

  expect(afterPoll(held, polledAt(900), NOW).value).toBe('polled');
});

test('a poll does not vouch for a device that stopped logging', () => {
  const record = { ...polledAt(1), isCurrent: false };

  expect(afterPoll(undefined, record, NOW).via).toBeNull();
});

test('a live value dates from when the gateway was last heard', () => {
  expect(unconfirmed({ at: 1, via: 'feed' }, 900)).toEqual({
    at: 900,
    via: null,
  });
});

test('a polled value keeps its own time', () => {
  expect(unconfirmed({ at: 1, via: 'poll' }, 900)).toEqual({
    at: 1,
    via: null,
  });
});

test.each([
  [undefined, false, 'waiting'],
  [undefined, true, 'unavailable'],
  [{ via: null }, false, 'outOfDate'],
  [{ via: null }, true, 'unavailable'],
  [{ via: 'feed' }, true, 'current'],
  [{ via: 'feed', isGone: true }, false, 'unavailable'],
])('%j, absent from the last scan: %p, is %s', (sample, isAbsent, presence) => {
  expect(presenceOf(sample, isAbsent)).toBe(presence);
});

test('a value with no time does not borrow that of its device', () => {
  const record = { ...polledAt(900), at: null };

  expect(afterPoll(undefined, record, NOW)).toMatchObject({
    at: null,
    via: null,
  });
});
