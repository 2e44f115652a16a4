import fc from 'fast-check';
import { pathWords } from '../../src/utils/pathWords';

test('a path in camel case reads as a sentence', () => {
  const word = fc.stringMatching(/^[A-Z][a-z]{5,8}$/);

  fc.assert(
    fc.property(
      fc.array(word, { minLength: 1 }),
      fc.constantFrom('', '/'),
      (words, joint) => {
        expect(pathWords(`/Pump${joint}${words.join(joint)}`)).toBe(
          `Pump ${words.join(' ').toLowerCase()}`,
        );
      },
    ),
  );
});
