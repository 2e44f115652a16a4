import { energyLabel } from '../../../src/utils/energy/dayWords';
import { partWords } from '../../../src/utils/energy/flowWords';
import { changeLabel } from '../../../src/utils/energy/nightWords';

const wordsOf = (fields, isLoad = false) =>
  partWords(
    { presence: 'current', measuredAt: null, ...fields },
    { isLoad, now: 0 },
  );

test.each([
  [null, '–'],
  [-64.4, '64 W'],
  [999.6, '1.00 kW'],
  [12600, '12.6 kW'],
])('%p watts read "%s"', (watts, label) => {
  expect(wordsOf({ value: watts }).power).toBe(label);
});

test.each([
  [{ kWh: null }, '–'],
  [{ kWh: 0.018 }, '0.02 kWh'],
  [{ kWh: 12.34, isEstimate: true }, '≈ 12.3 kWh'],
  [{ kWh: 99.9995 }, '100 kWh'],
])('%p reads "%s"', (energy, label) => {
  expect(energyLabel(energy)).toBe(label);
});

test.each([
  ['shore', false, 'Exporting'],
  ['dcLoads', true, 'Feeding in'],
])('power that runs back through %s is put in words', (id, isLoad, note) => {
  expect(wordsOf({ id, value: -300 }, isLoad).note).toBe(note);
});

test('a night’s drop agrees with the rounded charges beside it', () => {
  expect(changeLabel({ evening: 80.4, low: 70.6 })).toBe('Down 9 points');
});
