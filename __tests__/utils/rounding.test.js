import fc from 'fast-check';
import { withoutDust, withoutSensorNoise } from '../../src/utils/rounding';

test('a sum of hundredths comes out as it would on paper', () => {
  const hundredths = fc.nat(1e6);

  fc.assert(
    fc.property(hundredths, hundredths, (a, b) => {
      expect(withoutDust(a / 100 + b / 100)).toBe((a + b) / 100);
    }),
  );
});

test('a measurement of four digits survives a 32-bit float', () => {
  fc.assert(
    fc.property(fc.nat(9999), hundredths => {
      const measured = Math.fround(hundredths / 100);

      expect(withoutSensorNoise(measured)).toBe(hundredths / 100);
    }),
  );
});
