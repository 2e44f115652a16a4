import { screen } from '@testing-library/react-native';
import { LOGINS } from '../../dev/logins';
import { BOAT } from '../../dev/portal';
import { selectPanelReading } from '../../src/store/selectors/readings';
import {
  choose,
  editPanel,
  panelsOf,
  previewWords,
  startPanel,
  textIn,
} from '../../test/editor';
import { openApp, tap, type } from '../../test/openApp';
import { aPanel } from '../../test/panels';
import { happen, pass } from '../../test/phone';

const openBoat = options =>
  openApp({ login: LOGINS.several, site: BOAT, ...options });

test('9: a warning low above the warning high is an error, and nothing is saved', async () => {
  const phone = await openApp();
  await startPanel('House', 'State of charge');

  await type('Warning low', '50');
  await type('Warning high', '40');
  await tap('Save');

  expect(screen.getByText('Must be above warning low (50)')).toBeOnTheScreen();
  expect(panelsOf(phone)).toEqual([]);
});

test('-18, 12,4 and a blank are saved as -18, 12.4 and unset', async () => {
  const phone = await openApp();
  await startPanel('Fridge', 'Temperature');

  await type('Warning low', '-18');
  await type('Warning high', '12,4');
  await type('Critical high', '');
  await tap('Save');

  expect(panelsOf(phone)).toMatchObject([
    { warnLow: -18, warnHigh: 12.4, critHigh: null },
  ]);
});

test('switching to °F converts the value, range and limit, and keeps the state', async () => {
  const readingId = 'temperature/24/Temperature';
  const fridge = {
    readingId,
    label: 'Fridge',
    unit: '°C',
    decimals: 1,
    max: 10,
    warnHigh: 8,
  };
  const phone = await openBoat({ panels: [aPanel(fridge)] });
  await happen(() => phone.portal.setValue(BOAT.siteId, readingId, 9));
  await editPanel('Fridge');

  await choose('°F');

  expect(
    ['Minimum', 'Maximum', 'Warning high', 'Critical high'].map(textIn),
  ).toEqual(['32', '50', '46.4', '']);
  expect(previewWords()).toBe('Fridge, 48.2 °F, warning');
});

test('a 105 L tank is converted, then rounded', async () => {
  const phone = await openBoat();
  await happen(() =>
    phone.portal.setValue(BOAT.siteId, 'tank/21/Capacity', 0.10499999672174454),
  );

  await startPanel('Fresh water', 'Capacity');

  expect(previewWords()).toContain('105 L');
});

test.each([
  ['Fresh water', 'Level', 8, 'critical', 'tank/21'],
  ['Fresh water', 'Level', 95, 'normal', 'tank/21'],
  ['Holding tank', 'Level', 8, 'normal', 'tank/22'],
  ['Holding tank', 'Level', 95, 'critical', 'tank/22'],
  ['Fresh water', 'Remaining', 0.032, 'critical', 'tank/21'],
  ['Holding tank', 'Remaining', 0.006, 'normal', 'tank/22'],
  ['Holding tank', 'Remaining', 0.071, 'critical', 'tank/22'],
])(
  'with its suggested limits, %s with %s %d is %s',
  async (tank, reading, value, level, deviceId) => {
    const phone = await openBoat();
    await startPanel(tank, reading);
    await tap('Save');

    await happen(() =>
      phone.portal.setValue(BOAT.siteId, `${deviceId}/${reading}`, value),
    );

    const [panel] = panelsOf(phone);
    expect(selectPanelReading(phone.state(), panel)).toMatchObject({
      value,
      level,
    });
  },
);

test('one confirmed step relinks every panel of a renumbered device, with its thresholds', async () => {
  const panels = [
    aPanel({
      readingId: 'vebus/276/Dc/0/Voltage',
      label: 'DC',
      unit: 'V',
      warnLow: 23,
    }),
    aPanel({
      readingId: 'vebus/276/Ac/Out/L1/P',
      label: 'Loads',
      unit: 'W',
      critHigh: 2800,
    }),
  ];
  const phone = await openBoat({ scanned: true, panels });
  await happen(() =>
    phone.portal.renumberDevice(BOAT.siteId, 'vebus/276', 275),
  );
  await phone.scan();
  await editPanel('DC');

  await tap('Relink 2 panels');
  await tap('Relink');
  await pass();

  expect(panelsOf(phone)).toMatchObject([
    {
      readingId: 'vebus/275/Dc/0/Voltage',
      deviceId: 'vebus/275',
      label: 'DC',
      warnLow: 23,
    },
    {
      readingId: 'vebus/275/Ac/Out/L1/P',
      deviceId: 'vebus/275',
      label: 'Loads',
      critHigh: 2800,
    },
  ]);
  expect(screen.getByLabelText(/^Loads, 210 W/)).toBeOnTheScreen();
});
