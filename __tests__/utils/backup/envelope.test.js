import fc from 'fast-check';
import { deflateSync } from 'node:zlib';
import { base32 } from 'rfc4648';
import { seal, unseal } from '../../../src/utils/backup/envelope';
import { MANGLINGS } from '../../../test/backups';

const CONTENT = { name: 'Kühl_box *2* “🔋”', limits: [-18.5, null, 1e-7] };
const SEALED = seal(CONTENT);
const LINES = SEALED.split('\n');
const CODE = LINES.slice(1, -1).join('');

const framed = code => [LINES[0], code, LINES.at(-1)].join('\n');
const packed = text => framed(base32.stringify(deflateSync(text)));

function outcomeOf(text) {
  try {
    return unseal(text);
  } catch (error) {
    return error.reason;
  }
}

test.each(Object.entries(MANGLINGS))(
  'a text reads the same with %s',
  (_, mangle) => {
    expect(unseal(mangle(SEALED))).toEqual(CONTENT);
  },
);

test.each([
  ['nothing but spaces', ' \n', 'empty'],
  ['some other text', 'See you at the marina', 'notBackup'],
  ['a text without its start', SEALED.slice(10), 'noStart'],
  ['a text without its end', SEALED.slice(0, -10), 'noEnd'],
  [
    'a text that lost the end of its code',
    framed(CODE.slice(0, -8)),
    'damaged',
  ],
  ['a text that lost all its code', framed(''), 'damaged'],
  ['a code that is not JSON', packed('{"name":'), 'damaged'],
  ['two different backups', `${SEALED}\n${seal({})}`, 'several'],
  ['a newer version', SEALED.replace('V1', 'V12'), 'newer'],
  ['a text of over 1 MB', SEALED.padEnd(1_000_001), 'tooLarge'],
  ['over 1 MB in fewer characters', SEALED.padEnd(600_000, 'é'), 'tooLarge'],
  ['a short code that inflates past 1 MB', packed(' '.repeat(5e7)), 'tooLarge'],
])('%s is refused with its cause', (_, text, reason) => {
  expect(outcomeOf(text)).toBe(reason);
});

test('a text of exactly 1 MB is read', () => {
  expect(unseal(SEALED.padEnd(1_000_000))).toEqual(CONTENT);
});

test('content too large to read back is not sealed', () => {
  expect(() => seal('x'.repeat(1_000_000))).toThrow('over 1 MB');
});

test('an altered code never reads as other content', () => {
  fc.assert(
    fc.property(
      fc.nat(CODE.length - 1),
      fc.nat(8),
      fc.stringMatching(/^[A-Z0-9]{0,8}$/),
      (at, removed, inserted) => {
        const altered = CODE.slice(0, at) + inserted + CODE.slice(at + removed);

        expect(['damaged', CONTENT]).toContainEqual(outcomeOf(framed(altered)));
      },
    ),
    { numRuns: 1000 },
  );
});
