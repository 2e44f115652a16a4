import fc from 'fast-check';
import { matcherFor, searchable } from '../../src/utils/search';

const finds = (query, text) => matcherFor(query)(searchable(text));

test.each([
  ['KUHL', 'Kühlschrank'],
  ['kühl', 'Kuhlschrank'],
  [' water\nfresh ', 'Fresh water'],
  ['owner’s', "Owner's cabin"],
  ["owner's", 'Owner’s cabin'],
  ['', 'Anything'],
])('%j finds %j', (query, text) => {
  expect(finds(query, text)).toBe(true);
});

test('every typed word must be there', () => {
  expect(finds('fresh diesel', 'Fresh water')).toBe(false);
});

test('any text finds itself', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), text => {
      expect(finds(text, text)).toBe(true);
    }),
  );
});
