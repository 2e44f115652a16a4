import { screen } from '@testing-library/react-native';
import { Platform, ScrollView, View } from 'react-native';
import { LOGINS } from '../../../dev/logins';
import { BOAT, VAN } from '../../../dev/portal';
import { selectDashboard } from '../../../src/store/slices/dashboards';
import {
  choose,
  panelsOf,
  previewWords,
  startPanel,
  switchAlertsOn,
  textIn,
} from '../../../test/editor';
import { openApp, tap, type } from '../../../test/openApp';
import { happen } from '../../../test/phone';

const openBoat = () => openApp({ login: LOGINS.several, site: BOAT });
const radio = name => screen.queryByRole('radio', { name });

describe('a new panel', () => {
  test('starts with a range that suits a 24 V battery', async () => {
    await openBoat();

    await startPanel('House', 'Voltage');

    expect(Number(textIn('Minimum'))).toBeGreaterThan(16);
    expect(Number(textIn('Maximum'))).toBeGreaterThan(28);
  });

  test('starts in the owner’s default unit', async () => {
    await openApp({ settings: { units: { temperature: '°F' } } });

    await startPanel('Fridge', 'Temperature');

    expect(radio('°F')).toBeChecked();
  });

  test('follows its live value in the preview', async () => {
    const phone = await openApp();
    await startPanel('House', 'State of charge');

    await happen(() =>
      phone.portal.setValue(VAN.siteId, 'battery/256/Soc', 64),
    );

    expect(previewWords()).toContain('64 %');
  });
});

describe('the fields offered', () => {
  test('a percentage has a free unit, which is only a label', async () => {
    await openApp();
    await startPanel('House', 'State of charge');

    await type('Unit', 'pct');

    expect(previewWords()).toContain('82 pct');
  });

  test.each([
    ['House', 'Time to go'],
    ['Roof solar', 'State'],
    ['USB GPS 1', 'Latitude'],
  ])('%s, %s has no Decimals', async (device, reading) => {
    await openApp();

    await startPanel(device, reading);

    expect(screen.queryByText('Decimals')).toBeNull();
  });

  test('a state can be neither a gauge nor a chart', async () => {
    await openApp();

    await startPanel('Roof solar', 'State');

    expect(['Arc', 'Bar', 'Ring', 'Chart'].filter(radio)).toEqual([]);
  });

  test('a logged number can be a chart', async () => {
    const phone = await openApp();
    await startPanel('House', 'Voltage');

    await choose('Chart');
    await tap('Save');

    expect(panelsOf(phone)).toMatchObject([{ kind: 'chart' }]);
  });

  test('the chosen colour and decimals are saved', async () => {
    const phone = await openApp();
    await startPanel('House', 'Voltage');

    await choose('Teal');
    await choose('3');
    await tap('Save');

    expect(panelsOf(phone)).toMatchObject([{ colour: '#0D8C8C', decimals: 3 }]);
  });
});

describe('typing', () => {
  test.each([
    ['ios', 'numbers-and-punctuation'],
    ['android', 'numeric'],
  ])('on %s a limit gets a keypad with a minus', async (os, keypad) => {
    await openApp();
    await startPanel('Fridge', 'Temperature');
    const platform = jest.replaceProperty(Platform, 'OS', os);

    await type('Warning low', '-');
    platform.restore();

    expect(screen.getByLabelText('Warning low')).toHaveProp(
      'keyboardType',
      keypad,
    );
  });

  test('an error goes when it is mended in another field', async () => {
    await openApp();
    await startPanel('House', 'State of charge');
    await type('Minimum', '200');
    await tap('Save');
    expect(screen.getByText(/Must be above the minimum/)).toBeOnTheScreen();

    await type('Minimum', '20');

    expect(screen.queryByText(/Must be above/)).toBeNull();
  });

  test('Save scrolls to the first field with an error', async () => {
    await openApp();
    await startPanel('House', 'State of charge');
    const tops = { Maximum: 400, 'Critical high': 600 };
    View.prototype.measureLayout.mockImplementationOnce(function (_, report) {
      report(0, tops[this.props.children.props.label]);
    });

    await type('Critical high', 'full');
    await type('Maximum', '');
    await tap('Save');

    expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith(
      expect.objectContaining({ y: 400 }),
    );
  });
});

describe('alerts', () => {
  test('switching them on asks for permission', async () => {
    const phone = await openApp();
    await startPanel('House', 'State of charge');

    await switchAlertsOn();

    expect(phone.services.permissions.requested).toEqual(['notifications']);
  });

  test('a panel without limits says that it has none to alert on', async () => {
    await openApp();
    await startPanel('Inside', 'Humidity');

    await switchAlertsOn();

    expect(screen.getByText(/no limit to alert on/)).toBeOnTheScreen();
  });

  test.each([
    ['House', 'State of charge', 'None'],
    ['Fresh water', 'Level', '30 s'],
  ])('the hold time of %s, %s starts at %s', async (device, reading, hold) => {
    await openApp();
    await startPanel(device, reading);

    await switchAlertsOn();

    expect(radio(hold)).toBeChecked();
  });

  test('a ticked state makes the panel critical', async () => {
    const phone = await openBoat();
    await startPanel('Bilge pump', 'State');
    await tap(screen.getByRole('checkbox', { name: 'On' }));
    await tap('Save');

    await happen(() =>
      phone.portal.setValue(BOAT.siteId, 'digitalinput/3/State', 3),
    );

    expect(screen.getByTestId('panel')).toHaveAccessibleName(/On, critical/);
  });
});

describe('sections', () => {
  test('General is made for the first panel', async () => {
    const phone = await openApp();
    await startPanel('House', 'Voltage');

    await tap('Save');

    const { sections, panels } = selectDashboard(phone.state());
    expect(sections).toMatchObject([
      { id: panels[0].sectionId, name: 'General' },
    ]);
  });

  test('a section made in the editor takes the panel', async () => {
    const phone = await openApp();
    await startPanel('House', 'Voltage');

    await tap('New section');
    await type('Section name', 'Power');
    await tap('Create');
    await tap('Save');

    const { sections, panels } = selectDashboard(phone.state());
    expect(sections).toMatchObject([
      { id: panels[0].sectionId, name: 'Power' },
    ]);
  });
});
