import fc from 'fast-check';
import { credentialsSchema } from '../../src/utils/credentials';

const CLEAN = { email: 'one@example.com', token: 'abc123' };

test('spaces and line ends around or inside what was pasted change nothing', () => {
  const stray = fc.string({
    unit: fc.constantFrom(...' \t\r\n\u00A0\u200B\uFEFF'),
  });
  fc.assert(
    fc.property(stray, stray, (one, two) => {
      const pasted = {
        email: one + CLEAN.email + two,
        token: `${one}abc${two}123${one}`,
      };

      expect(credentialsSchema.validateSync(pasted)).toEqual(CLEAN);
    }),
  );
});

test('a token pasted with the word before it is the same token', () => {
  expect(
    credentialsSchema.validateSync({ ...CLEAN, token: 'Token abc123' }),
  ).toEqual(CLEAN);
});

test.each([
  [{ email: '' }, 'Enter the e-mail address'],
  [{ email: 'one@example' }, 'not a valid e-mail'],
  [{ token: '  ' }, 'Paste your access token'],
  [{ token: 'abc…' }, 'no accents or symbols'],
])('%j is refused with its cause', (fields, message) => {
  expect(() => credentialsSchema.validateSync({ ...CLEAN, ...fields })).toThrow(
    message,
  );
});
