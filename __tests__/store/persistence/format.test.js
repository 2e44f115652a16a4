import fc from 'fast-check';
import {
  decodeRecord,
  encodeRecord,
} from '../../../src/store/persistence/format';

const steps = [data => [...data, 'to 2'], data => [...data, 'to 3']];

test('a record carries its format', () => {
  expect(encodeRecord({ columns: 2 })).toBe(
    '{"format":1,"data":{"columns":2}}',
  );
});

test.each([
  [1, ['to 2', 'to 3']],
  [2, ['to 3']],
  [3, []],
])('a record of format %d takes only the steps after it', (format, taken) => {
  const text = JSON.stringify({ format, data: [] });

  expect(decodeRecord(text, 'dashboards', steps)).toEqual(taken);
});

test('a record that is cut short anywhere is refused, not half read', () => {
  fc.assert(
    fc.property(fc.array(fc.jsonValue()), fc.nat(), (data, cut) => {
      const text = encodeRecord(data);

      expect(() =>
        decodeRecord(text.slice(0, cut % text.length), 'dashboards'),
      ).toThrow();
    }),
  );
});
