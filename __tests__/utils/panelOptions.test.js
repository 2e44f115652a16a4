import fc from 'fast-check';
import { describeReading } from '../../src/utils/describeReading';
import { canAlert, panelOptions } from '../../src/utils/panelOptions';
import { panelLevel, THRESHOLD_FIELDS } from '../../src/utils/thresholds';
import { aPanel } from '../../test/panels';

test('a number that the portal does not log cannot be a chart', () => {
  const { kinds } = panelOptions(describeReading('battery/1/Soc'));

  expect(kinds).toEqual(['gaugeArc', 'gaugeBar', 'gaugeRing', 'value']);
});

test.each([
  [42, true],
  [undefined, true],
  ['ready', false],
])(
  'an unknown reading whose value is %p has limits: %s',
  (value, hasLimits) => {
    const info = describeReading('gadget/1/Thing');

    expect(panelOptions(info, undefined, value).hasLimits).toBe(hasLimits);
  },
);

test('codes that share a word are one choice', () => {
  const info = {
    format: 'state',
    states: { 0: 'Off', 2: 'Blinking', 3: 'Blinking' },
  };

  expect(panelOptions(info).states).toEqual([
    { word: 'Off', codes: [0] },
    { word: 'Blinking', codes: [2, 3] },
  ]);
});

test('a panel that is said to have nothing to alert on stays normal', () => {
  fc.assert(
    fc.property(
      fc.subarray(THRESHOLD_FIELDS, { maxLength: 1 }),
      fc.integer(),
      (fields, value) => {
        const panel = aPanel(
          Object.fromEntries(fields.map(field => [field, 0])),
        );

        const level = panelLevel(
          panel,
          describeReading(panel.readingId),
          value,
        );

        expect(canAlert(panel) || level === 'normal').toBe(true);
      },
    ),
  );
});
