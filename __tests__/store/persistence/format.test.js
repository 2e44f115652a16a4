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
