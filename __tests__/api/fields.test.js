import fc from 'fast-check';
import { numberOf } from '../../src/api/fields';

test('a number reads the same when it is sent as text', () => {
  fc.assert(
    fc.property(
      fc.integer().map(hundredths => hundredths / 100),
      number => {
        expect(numberOf(` ${number} `)).toBe(number);
      },
    ),
  );
});

test('any field gives a finite number or null', () => {
  fc.assert(
    fc.property(fc.oneof(fc.jsonValue(), fc.double().map(String)), field => {
      expect(Number.isFinite(numberOf(field) ?? 0)).toBe(true);
    }),
  );
});
