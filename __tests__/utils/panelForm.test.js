import { yupResolver } from '@hookform/resolvers/yup';
import fc from 'fast-check';
import { SERVICES } from '../../src/config/readings';
import { describeReading } from '../../src/utils/describeReading';
import {
  convertForm,
  labelOfCopy,
  panelFormSchema,
  toDraftPanel,
  toFormValues,
} from '../../src/utils/panelForm';
import { panelOptions } from '../../src/utils/panelOptions';
import { suggestPanel } from '../../src/utils/suggestPanel';
import { thresholdErrors } from '../../src/utils/thresholds';
import { unitsOf } from '../../src/utils/units';
import { aPanel } from '../../test/panels';

const WATER = aPanel({ readingId: 'tank/20/Remaining', unit: 'L' });
const VOLUME = describeReading(WATER.readingId);

const aForm = fields => ({ ...toFormValues(WATER), ...fields });

function pickUnit({ values, origins }, unit) {
  const converted = convertForm(values, VOLUME, unit, origins);
  return {
    values: { ...values, ...converted.changes },
    origins: converted.origins,
  };
}

test('the suggestion for every known reading can be saved as it is', () => {
  const system = { devices: {}, readings: {}, values: {} };
  const ids = [...SERVICES].flatMap(([service, { readings }]) =>
    Object.keys(readings).map(path => `${service}/0${path}`),
  );

  const refused = ids.filter(id => {
    const panel = { ...suggestPanel(id, system), sectionId: null };
    const { kinds } = panelOptions(describeReading(id));
    return (
      !panelFormSchema.isValidSync(toFormValues(panel)) ||
      !kinds.includes(panel.kind)
    );
  });

  expect(refused).toEqual([]);
});

test.each([
  ['min', '', 'Enter a minimum'],
  ['min', 'low', 'Enter a number, such as 12.4'],
  ['max', '1,200', 'The comma is ambiguous: type 1200 or 1.2'],
  ['warnHigh', '1e30', 'This number is too large'],
  ['label', ' ', 'Enter a label'],
])('%s typed as %p says “%s”', async (field, text, message) => {
  const resolve = yupResolver(panelFormSchema);

  const { errors } = await resolve(aForm({ [field]: text }), undefined, {
    fields: {},
  });

  expect(errors).toEqual({ [field]: expect.objectContaining({ message }) });
});

test('whatever is typed, the draft can be drawn', () => {
  const text = fc.oneof(fc.string(), fc.integer().map(String));
  const typed = fc.record({
    min: text,
    max: text,
    critLow: text,
    warnLow: text,
    warnHigh: text,
    critHigh: text,
  });

  fc.assert(
    fc.property(typed, fields => {
      expect(
        thresholdErrors(toDraftPanel(aForm(fields), WATER, VOLUME)),
      ).toEqual({});
    }),
  );
});

describe('changing unit', () => {
  test('comes back to the typed text by any route', () => {
    const route = fc.array(fc.constantFrom(...unitsOf('volume')));
    const litres = fc
      .integer({ min: 1, max: 9999999 })
      .map(n => String(n / 100000));

    fc.assert(
      fc.property(route, litres, (units, warnLow) => {
        const values = aForm({ warnLow, max: '100,5', decimals: 2 });

        expect([...units, 'L'].reduce(pickUnit, { values }).values).toEqual(
          values,
        );
      }),
    );
  });

  test('converts a field from what was last typed in it', () => {
    const form = pickUnit({ values: aForm({ warnLow: '25' }) }, 'm³');

    const { values } = pickUnit(
      { ...form, values: { ...form.values, max: '0,2' } },
      'L',
    );

    expect(values).toMatchObject({ max: '200', warnLow: '25' });
  });

  test('leaves blanks and mistakes as they are', () => {
    const { values } = pickUnit({ values: aForm({ warnLow: '2x' }) }, 'US gal');

    expect(values).toMatchObject({ warnLow: '2x', warnHigh: '' });
  });
});

test('a copy keeps a label that has no room for "copy"', () => {
  const label = 'x'.repeat(38);

  expect(labelOfCopy(label)).toBe(label);
});
