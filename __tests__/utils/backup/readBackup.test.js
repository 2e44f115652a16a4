import fc from 'fast-check';
import { BackupError } from '../../../src/utils/backup/BackupError';
import { seal } from '../../../src/utils/backup/envelope';
import { panelToRow } from '../../../src/utils/backup/panelRows';
import { readBackup } from '../../../src/utils/backup/readBackup';
import { aPanel } from '../../../test/panels';

const aSection = fields => ({
  name: 'Power',
  collapsed: false,
  rows: [],
  ...fields,
});

const aBackup = fields =>
  seal({
    siteId: 1,
    savedAt: 0,
    columns: 2,
    devices: [],
    sections: [],
    ...fields,
  });

const withRow = row => aBackup({ sections: [aSection({ rows: [row] })] });

test.each([
  'battery/+/Soc',
  'battery/256/#',
  'settings/0/Settings/System/AccessLevel',
  '../../W/vebus/276/Mode',
  42,
])('a panel of %s, which is no reading, is refused', readingId => {
  const text = withRow(panelToRow({ ...aPanel(), readingId }));

  expect(() => readBackup(text)).toThrow('Panel 1 in “Power”');
});

test.each([
  ['kind', { kind: 'switch' }],
  ['colour', { colour: 'url(x)' }],
  ['decimals', { decimals: '2' }],
  ['label', { label: 'x'.repeat(5000) }],
  ['max', { min: 5, max: 5 }],
  ['warnHigh', { warnLow: 50, warnHigh: 40 }],
])('a refusal names the panel whose %s is wrong', (field, fields) => {
  const text = withRow(panelToRow(aPanel(fields)));

  expect(() => readBackup(text)).toThrow(
    `Panel 1 in “Power” has a wrong “${field}”.`,
  );
});

test.each(['', ' ', 'x'.repeat(41), 7, null])(
  'a section named %p is refused',
  name => {
    const text = aBackup({ sections: [aSection({ name })] });

    expect(() => readBackup(text)).toThrow('Section 1 has a wrong “name”.');
  },
);

test('two sections with one name are refused', () => {
  const text = aBackup({ sections: [aSection(), aSection({ name: 'POWER' })] });

  expect(() => readBackup(text)).toThrow('Two sections are named “POWER”.');
});

test('three columns are refused', () => {
  expect(() => readBackup(aBackup({ columns: 3 }))).toThrow('“columns”');
});

test('nonsense at any depth is refused with a message for the owner', () => {
  const places = fc.constantFrom(
    seal,
    withRow,
    value => aBackup({ sections: [value] }),
    value => aBackup({ devices: [value] }),
  );
  fc.assert(
    fc.property(places, fc.jsonValue(), (place, value) => {
      expect(() => readBackup(place(value))).toThrow(BackupError);
    }),
  );
});
