import { screen } from '@testing-library/react-native';
import {
  answerSheet,
  choose,
  editPanel,
  isOnDashboard,
  panelsOf,
  relinkTo,
  startPanel,
  textIn,
} from '../../test/editor';
import { PRICE } from '../../test/fakeBilling';
import { openApp, tap, type } from '../../test/openApp';
import { aPanel } from '../../test/panels';
import { happen, pass } from '../../test/phone';

const TWO_GAUGES = [
  aPanel({ kind: 'gaugeRing' }),
  aPanel({
    kind: 'gaugeArc',
    readingId: 'battery/256/Dc/0/Voltage',
    label: 'Volts',
    unit: 'V',
  }),
];
const AMPS = {
  readingId: 'battery/256/Dc/0/Current',
  label: 'Amps',
  unit: 'A',
};

const kindsOf = phone => panelsOf(phone).map(({ kind }) => kind);
const buyButton = () => screen.getByRole('button', { name: 'Buy' });

async function saveThirdPanel(kind, options) {
  const phone = await openApp({ panels: TWO_GAUGES, ...options });
  await startPanel('House', 'Current');
  await choose(kind);
  await type('Label', 'Third');
  await tap('Save');
  await pass();
  return phone;
}

test('5: a third gauge for a device opens the Upgrade sheet, and is not saved', async () => {
  const phone = await saveThirdPanel('Bar');

  expect(screen.getByText(PRICE)).toBeOnTheScreen();
  expect(panelsOf(phone)).toHaveLength(2);
});

test('6: a value panel for the same device saves', async () => {
  const phone = await saveThirdPanel('Value');

  expect(kindsOf(phone)).toEqual(['gaugeRing', 'gaugeArc', 'value']);
});

test('7: buying the upgrade saves the third gauge', async () => {
  const phone = await saveThirdPanel('Bar');

  await answerSheet('Buy');

  expect(kindsOf(phone)).toEqual(['gaugeRing', 'gaugeArc', 'gaugeBar']);
  expect(isOnDashboard()).toBe(true);
});

test('7: Restore unlocks a third gauge after a reinstall', async () => {
  const phone = await saveThirdPanel('Bar', {
    async prepare({ services: { billing } }) {
      await billing.buy();
      billing.reinstall();
    },
  });

  await answerSheet('Restore');

  expect(kindsOf(phone)).toEqual(['gaugeRing', 'gaugeArc', 'gaugeBar']);
});

describe('the waiting gauge', () => {
  test('can be saved as a free value panel', async () => {
    const phone = await saveThirdPanel('Bar');

    await answerSheet('Use a free value panel');

    expect(panelsOf(phone)[2]).toMatchObject({ label: 'Third', kind: 'value' });
  });

  test('is still in the form once the sheet is dismissed', async () => {
    await saveThirdPanel('Bar');

    await answerSheet('Not now');

    expect(screen.queryByText(PRICE)).toBeNull();
    expect(textIn('Label')).toBe('Third');
    expect(screen.getByRole('radio', { name: 'Bar' })).toBeChecked();
  });

  test('saves when a pending purchase is approved', async () => {
    const phone = await saveThirdPanel('Bar');
    phone.services.billing.answerNext('pending');
    await tap('Buy');

    await happen(phone.services.billing.approvePending);

    expect(panelsOf(phone)).toHaveLength(3);
  });
});

describe('the limit also meets a gauge made by', () => {
  test('duplicating', async () => {
    const phone = await openApp({ panels: TWO_GAUGES });
    await editPanel('Volts');

    await tap('Duplicate');
    await tap('Save');

    expect(buyButton()).toBeOnTheScreen();
    expect(panelsOf(phone)).toHaveLength(2);
  });

  test('changing kind', async () => {
    const phone = await openApp({ panels: [...TWO_GAUGES, aPanel(AMPS)] });
    await editPanel('Amps');

    await choose('Arc');
    await tap('Save');

    expect(buyButton()).toBeOnTheScreen();
    expect(panelsOf(phone)[2].kind).toBe('value');
  });

  test('relinking', async () => {
    const solar = aPanel({
      ...AMPS,
      kind: 'gaugeArc',
      readingId: 'solarcharger/258/Dc/0/Current',
    });
    const phone = await openApp({ panels: [...TWO_GAUGES, solar] });
    await editPanel('Amps');

    await relinkTo('House', 'Current');
    await tap('Save');

    expect(buyButton()).toBeOnTheScreen();
    expect(panelsOf(phone)[2].deviceId).toBe('solarcharger/258');
  });
});

test('after a refund, gauges over the limit stay and can be edited', async () => {
  const phone = await openApp({
    prepare: ({ services }) => services.billing.buy(),
    panels: [...TWO_GAUGES, aPanel({ ...AMPS, kind: 'gaugeBar' })],
  });
  await happen(phone.services.billing.refund);
  await editPanel('Amps');

  await type('Label', 'Current');
  await tap('Save');

  expect(panelsOf(phone)[2]).toMatchObject({
    label: 'Current',
    kind: 'gaugeBar',
  });
});
