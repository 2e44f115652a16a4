import fc from 'fast-check';
import { judgeSensor } from '../../../src/utils/alerts/sensors';

const anyReadings = fc.array(
  fc.record({
    presence: fc.constantFrom('current', 'outOfDate', 'unavailable', 'waiting'),
    sampledAt: fc.option(fc.nat()),
    isOnFeed: fc.boolean(),
    isOnPortal: fc.boolean(),
  }),
  { minLength: 1 },
);

test('no sensor is blamed while the installation itself is not heard', () => {
  const unheard = fc.record({
    feed: fc.constantFrom('connecting', 'silent', 'down'),
    poll: fc.constantFrom('idle', 'old', 'failed', 'unreachable'),
    uploadedAt: fc.nat(),
  });

  fc.assert(
    fc.property(anyReadings, unheard, (readings, live) => {
      expect(judgeSensor(readings, live).level).not.toBe('warning');
    }),
  );
});

test('one reading that the live feed lacks puts its sensor in doubt', () => {
  fc.assert(
    fc.property(anyReadings, others => {
      const lacking = { presence: 'unavailable', isOnFeed: true };

      const { level } = judgeSensor([...others, lacking], { feed: 'live' });

      expect(level).toBe('warning');
    }),
  );
});
