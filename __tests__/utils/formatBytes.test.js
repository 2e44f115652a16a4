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
