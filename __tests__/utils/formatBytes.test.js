import fc from 'fast-check';
import { formatBytes } from '../../src/utils/formatBytes';

test.each([
  [0, '0 kB'],
  [1, '1 kB'],
  [340_000, '340 kB'],
  [999_500, '1.0 MB'],
  [12_440_000, '12.4 MB'],
])('%d bytes read as %s', (bytes, label) => {
  expect(formatBytes(bytes)).toBe(label);
});

test('any amount reads as it is, to within 50 kB', () => {
  fc.assert(
    fc.property(fc.nat(5e6), bytes => {
      const [number, unit] = formatBytes(bytes).split(' ');

      const shown = Math.round(number * { kB: 1e3, MB: 1e6 }[unit]);
      expect(Math.abs(shown - bytes)).toBeLessThanOrEqual(50_000);
    }),
  );
});
