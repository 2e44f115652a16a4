import { fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter, Dimensions } from 'react-native';
import { VAN } from '../../../dev/portal';
import { editDashboard } from '../../../src/store/slices/dashboards';
import { changePanel } from '../../../src/utils/dashboardEdits';
import {
  choose,
  editPanel,
  isOnDashboard,
  panelsOf,
  relinkTo,
  startPanel,
  textIn,
} from '../../../test/editor';
import { openApp, tap, type } from '../../../test/openApp';
import { aPanel } from '../../../test/panels';
import { happen, pass } from '../../../test/phone';

const COOL_BOX = aPanel({
  readingId: 'temperature/24/Temperature',
  label: 'Cool box',
  unit: '°F',
  min: 30,
  max: 80,
  warnHigh: 47,
});

async function editCoolBox(fields) {
  const phone = await openApp({
    scanned: true,
    panels: [{ ...COOL_BOX, ...fields }],
  });
  await editPanel('Cool box');
  return phone;
}

function moveKeyboard(event) {
  const endCoordinates = { screenY: 500, height: 344 };
  return happen(() => DeviceEventEmitter.emit(event, { endCoordinates }));
}

beforeAll(() => {
  Dimensions.set({
    window: { width: 390, height: 844, scale: 3, fontScale: 1 },
  });
});

afterEach(() => moveKeyboard('keyboardDidHide'));

describe('Save', () => {
  test('gives a haptic', async () => {
    const phone = await editCoolBox();
    await type('Label', 'Galley');

    await tap('Save');

    expect(phone.services.haptics.played).toContain('success');
  });

  test('returns to the Dashboard', async () => {
    await editCoolBox();
    await type('Label', 'Galley');

    await tap('Save');

    expect(isOnDashboard()).toBe(true);
  });

  test('keeps a favourite that was set while the form was open', async () => {
    const phone = await editCoolBox();
    await phone.dispatch(
      editDashboard(dashboard =>
        changePanel(dashboard, COOL_BOX.id, { favourite: true }),
      ),
    );

    await type('Label', 'Galley');
    await tap('Save');

    expect(panelsOf(phone)).toMatchObject([
      { label: 'Galley', favourite: true },
    ]);
  });

  test('stays when the preview gives way to the keyboard', async () => {
    await editCoolBox();

    await moveKeyboard('keyboardDidShow');

    expect(screen.queryByTestId('preview')).toBeNull();
    expect(screen.getByRole('button', { name: 'Save' })).toBeOnTheScreen();
  });

  test('adds one panel when it is tapped twice', async () => {
    const phone = await openApp();
    await startPanel('House', 'Voltage');

    fireEvent.press(screen.getByRole('button', { name: 'Save' }));
    await tap('Save');

    expect(panelsOf(phone)).toHaveLength(1);
  });
});

describe('leaving', () => {
  test('asks nothing when a unit was changed and changed back', async () => {
    await editCoolBox();
    await choose('°C');
    await choose('°F');

    await tap('Back');

    expect(screen.queryByLabelText('Label')).toBeNull();
  });

  test('with changes asks first, and can keep them', async () => {
    await editCoolBox();
    await type('Label', 'Galley');

    await tap('Back');
    await tap('Keep editing');

    expect(textIn('Label')).toBe('Galley');
  });

  test('by Android’s back button asks too', async () => {
    const listen = jest.spyOn(BackHandler, 'addEventListener');
    await editCoolBox();
    const [, navigatorsListener] = listen.mock.calls[0];
    listen.mockRestore();
    await type('Label', 'Galley');

    await happen(navigatorsListener);

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('and discarding leaves the panel as it was', async () => {
    const phone = await editCoolBox();
    await choose('Ring');

    await tap('Back');
    await tap('Discard');

    expect(screen.queryByLabelText('Label')).toBeNull();
    expect(panelsOf(phone)).toMatchObject([{ kind: 'value' }]);
  });
});

test('Duplicate saves a copy and leaves the original', async () => {
  const phone = await editCoolBox({ favourite: true });

  await tap('Duplicate');
  await type('Warning high', '50');
  await tap('Save');

  expect(panelsOf(phone)).toMatchObject([
    { label: 'Cool box', warnHigh: 47, favourite: true },
    { label: 'Cool box copy', warnHigh: 50, favourite: false },
  ]);
});

describe('Delete', () => {
  test('removes the panel once confirmed', async () => {
    const phone = await editCoolBox();

    await tap('Delete');
    await tap('Delete panel');

    expect(panelsOf(phone)).toEqual([]);
    expect(isOnDashboard()).toBe(true);
  });

  test('can be cancelled', async () => {
    const phone = await editCoolBox();

    await tap('Delete');
    await tap('Cancel');

    expect(panelsOf(phone)).toHaveLength(1);
  });
});

describe('relinking', () => {
  test('to the same quantity keeps the label, unit and thresholds', async () => {
    const phone = await editCoolBox();

    await relinkTo('Inside', 'Temperature');
    await tap('Save');

    expect(panelsOf(phone)).toMatchObject([
      {
        readingId: 'temperature/25/Temperature',
        label: 'Cool box',
        unit: '°F',
        warnHigh: 47,
      },
    ]);
  });

  test('to another quantity keeps neither the unit nor the limits', async () => {
    const phone = await editCoolBox();

    await relinkTo('Fresh water', 'Level');
    await tap('Save');

    expect(panelsOf(phone)).toMatchObject([
      {
        id: COOL_BOX.id,
        label: 'Fresh water',
        unit: '%',
        max: 100,
        warnHigh: null,
      },
    ]);
  });

  test('counts as an unsaved change', async () => {
    await editCoolBox();
    await relinkTo('Inside', 'Temperature');

    await tap('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('a rescan from the editor finds a renumbered device', async () => {
    const phone = await editCoolBox();
    await happen(() =>
      phone.portal.renumberDevice(VAN.siteId, 'temperature/24', 30),
    );

    await tap('Rescan');
    await pass(5000);

    expect(
      screen.getByRole('button', { name: 'Relink 1 panel' }),
    ).toBeOnTheScreen();
  });

  test('another sensor is not taken for a device that is gone', async () => {
    const phone = await editCoolBox();
    await happen(() => phone.portal.removeDevice(VAN.siteId, 'temperature/24'));

    await tap('Rescan');
    await pass(5000);

    expect(screen.getByText(/no clear match/)).toBeOnTheScreen();
  });
});
