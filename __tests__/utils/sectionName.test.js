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
