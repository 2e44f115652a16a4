import fc from 'fast-check';
import { clamp } from '../../src/utils/arithmetic';

test('a clamped value is the middle one of itself and its bounds', () => {
  fc.assert(
    fc.property(fc.integer(), fc.integer(), fc.nat(), (value, low, span) => {
      const [, middle] = [value, low, low + span].sort((a, b) => a - b);

      expect(clamp(value, low, low + span)).toBe(middle);
    }),
  );
});
