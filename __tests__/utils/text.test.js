import fc from 'fast-check';
import { oneLine, shortList } from '../../src/utils/text';

test('words on one line have single spaces, whatever stood between them', () => {
  const words = fc.array(fc.stringMatching(/^\w+$/));
  const gap = fc.string({
    unit: fc.constantFrom(...' \t\r\n\u00A0'),
    minLength: 1,
  });

  fc.assert(
    fc.property(words, gap, (list, space) => {
      expect(oneLine(space + list.join(space) + space)).toBe(list.join(' '));
    }),
  );
});

test('a short list names or counts every name', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 20 }),
      fc.integer({ min: 1, max: 20 }),
      (count, most) => {
        const list = shortList(Array(count).fill('X'), most);

        const counted = Number(list.match(/and ([1-9]\d*) more$/)?.[1] ?? 0);
        expect(list.match(/X/g).length + counted).toBe(count);
      },
    ),
  );
});
