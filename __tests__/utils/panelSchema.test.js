import fc from 'fast-check';
import { array } from 'yup';
import { panelSchema } from '../../src/utils/panelSchema';
import { anyPanel } from '../../test/dashboards';
import { aPanel } from '../../test/panels';

test('a label is put on one line, without stray spaces', () => {
  const panel = aPanel({ label: ' House\r\n bank ' });

  expect(panelSchema.validateSync(panel).label).toBe('House bank');
});

test.each([
  ['label', '   '],
  ['label', 'x'.repeat(41)],
  ['unit', 'x'.repeat(17)],
  ['kind', 'dial'],
  ['decimals', 4],
  ['colour', 'red'],
  ['readingId', 'battery/256/#'],
  ['deviceId', 'battery/1'],
  ['min', null],
  ['max', 0],
  ['warnLow', Infinity],
  ['holdSeconds', -1],
  ['alertStates', null],
])('%s cannot be %p', (field, value) => {
  expect(panelSchema.isValidSync(aPanel({ [field]: value }))).toBe(false);
});

test('limits out of order are reported under their field, also inside a list', () => {
  const panels = [aPanel({ warnLow: 50, warnHigh: 40 })];

  expect(() =>
    array(panelSchema).validateSync(panels, { abortEarly: false }),
  ).toThrow(
    expect.objectContaining({
      inner: [expect.objectContaining({ path: '[0].warnHigh' })],
    }),
  );
});

test('any panel that the editor can make passes unchanged', () => {
  fc.assert(
    fc.property(anyPanel(['tank/1/Level']), panel => {
      expect(panelSchema.validateSync(panel)).toEqual(panel);
    }),
  );
});
