import fc from 'fast-check';
import { decodePayload } from '../../../src/services/feed/payload';

test.each([
  ['{"value":12.5,"min":0,"max":20}', 12.5],
  ['{"value":"House"}', 'House'],
  ['{"value":true}', true],
  ['{"value":null}', null],
  ['{}', null],
  ['', null],
])('%p is %p', (payload, value) => {
  expect(decodePayload(payload)).toBe(value);
});

test('any payload gives a finite number, text, a boolean or null', () => {
  const wrapped = fc.jsonValue().map(value => JSON.stringify({ value }));
  fc.assert(
    fc.property(fc.oneof(fc.string(), fc.json(), wrapped), payload => {
      const value = decodePayload(payload);

      expect(
        value === null ||
          ['string', 'boolean'].includes(typeof value) ||
          Number.isFinite(value),
      ).toBe(true);
    }),
  );
});
