import fc from 'fast-check';
import { sectionFormSchema } from '../../src/utils/sectionName';

const schema = sectionFormSchema([{ name: 'Küche' }]);
const validate = name => schema.validateSync({ name }).name;

test('a name loses its stray spaces', () => {
  expect(validate('  Engine \n room ')).toBe('Engine room');
});

test('a name may have 40 characters', () => {
  expect(validate(` ${'x'.repeat(40)} `)).toHaveLength(40);
});

test.each([
  ['   ', 'Enter a name'],
  ['x'.repeat(41), 'at most 40 characters'],
  [' KÜCHE', 'Another section has this name'],
  ['Ku\u0308che', 'Another section has this name'],
])('the name %p is refused with its cause', (name, message) => {
  expect(() => validate(name)).toThrow(message);
});

test('a name is taken in any case and with any spaces around it', () => {
  fc.assert(
    fc.property(
      fc.stringMatching(/^[a-zäé]{1,30}$/),
      fc.constantFrom('', ' ', '\r\n'),
      (name, space) => {
        const typed = { name: space + name.toUpperCase() + space };

        expect(() => sectionFormSchema([{ name }]).validateSync(typed)).toThrow(
          'Another section has this name',
        );
      },
    ),
  );
});
