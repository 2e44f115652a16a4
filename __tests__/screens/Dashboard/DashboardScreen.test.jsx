import { fireEvent, screen, within } from '@testing-library/react-native';
import { RefreshControl, StyleSheet } from 'react-native';
import { VAN } from '../../../dev/portal';
import { MINUTE, SECOND } from '../../../src/config/constants';
import { SCREENS } from '../../../src/navigation/screens';
import { openApp, tap } from '../../../test/openApp';
import { aPanel } from '../../../test/panels';
import { happen, pass, restartWithoutKeystore } from '../../../test/phone';
import { visit } from '../../../test/settings';

const limits = { critLow: 15, warnLow: 30 };
const charge = aPanel(limits);
const water = aPanel({ ...limits, readingId: 'tank/20/Level', label: 'Water' });
const panels = [charge, water];

const firstPanel = () => screen.getAllByTestId('panel')[0];
const heading = () => screen.getByRole('button', { name: /^General section/ });
const routeOf = name => screen.UNSAFE_getByType(SCREENS[name]).props.route;

const send = ({ portal }, panel, value) =>
  happen(() => portal.setValue(VAN.siteId, panel.readingId, value));

describe('a panel', () => {
  test('opens its detail on a tap', async () => {
    await openApp({ panels });

    await tap(firstPanel());

    expect(routeOf('PanelDetail').params).toEqual({ panelId: charge.id });
  });

  test('takes the whole row when it has no neighbour', async () => {
    const gas = aPanel({ readingId: 'tank/22/Level', label: 'Gas' });

    await openApp({ panels: [...panels, gas] });

    const [first, , third] = screen
      .getAllByTestId('panel')
      .map(({ props }) => StyleSheet.flatten(props.style).width);
    expect(third).toBeGreaterThan(2 * first);
  });

  test('enters edit mode on a long press', async () => {
    await openApp({ panels });

    await happen(() => fireEvent(firstPanel(), 'longPress'));

    expect(routeOf('Arrange').params).toEqual({ panelId: charge.id });
  });

  test('gives a haptic on a long press', async () => {
    const { services } = await openApp({ panels });
    services.haptics.played.length = 0;

    await happen(() => fireEvent(firstPanel(), 'longPress'));

    expect(services.haptics.played).toEqual(['tap']);
  });

  test('offers edit mode to a screen reader', async () => {
    await openApp({ panels });
    const [{ name }] = firstPanel().props.accessibilityActions;

    await happen(() =>
      fireEvent(firstPanel(), 'accessibilityAction', {
        nativeEvent: { actionName: name },
      }),
    );

    expect(routeOf('Arrange').params).toEqual({ panelId: charge.id });
  });
});

describe('a section', () => {
  test('stays folded after a restart', async () => {
    const phone = await openApp({ panels });

    await tap(heading());
    await phone.restart();

    expect(heading()).toBeCollapsed();
    expect(screen.queryByTestId('panel')).toBeNull();
  });

  test('shows the worst state inside while it is folded', async () => {
    const phone = await openApp({ panels });
    await tap(heading());

    await send(phone, charge, 28);
    await send(phone, water, 5);

    expect(within(heading()).getByText('Critical')).toBeOnTheScreen();
  });

  test('drops its state when the trouble ends', async () => {
    const phone = await openApp({ panels });
    await send(phone, water, 5);

    await send(phone, water, 80);

    expect(heading()).toHaveAccessibleName('General section');
  });

  test('never shows an old state as current', async () => {
    const phone = await openApp({ panels });
    await send(phone, water, 5);

    await happen(() => phone.services.network.set(false));

    expect(heading()).toHaveAccessibleName('General section, out of date');
  });

  test('puts a current warning before a critical device that vanished', async () => {
    const phone = await openApp({ panels });
    await send(phone, charge, 28);
    await send(phone, water, 5);

    await happen(() => phone.portal.removeDevice(VAN.siteId, water.deviceId));

    expect(heading()).toHaveAccessibleName('General section, warning');
  });
});

describe('a favourite', () => {
  const starred = [charge, { ...water, favourite: true }];
  const favourite = () => screen.getByTestId('favourite');

  test('follows its value in the hero', async () => {
    const phone = await openApp({ panels: starred });

    await send(phone, water, 22);

    expect(within(favourite()).getByText('22 %')).toBeOnTheScreen();
    expect(within(favourite()).getByText('Warning')).toBeOnTheScreen();
  });

  test('greys with its age, like any panel', async () => {
    const { services } = await openApp({ panels: starred });

    await happen(() => services.network.set(false));
    await pass(2.5 * MINUTE);

    expect(favourite()).toHaveAccessibleName('Water, 68 %, out of date');
    expect(within(favourite()).getByText('2 min ago')).toBeOnTheScreen();
  });

  test('opens its detail on a tap', async () => {
    await openApp({ panels: starred });

    await tap(favourite());

    expect(routeOf('PanelDetail').params).toEqual({ panelId: water.id });
  });
});

describe('More options', () => {
  test.each([
    ['Sections', 'Sections'],
    ['Energy', 'Energy'],
    ['Alerts', 'Alerts'],
    ['Weather & Map', 'Weather'],
    ['Settings', 'Settings'],
  ])('leads to %s', async (item, route) => {
    await openApp({ settings: { weatherEnabled: true } });

    await visit(item);

    expect(routeOf(route).name).toBe(route);
  });

  test('hides Weather & Map until it is enabled', async () => {
    await openApp();

    await tap('More options');

    expect(screen.getAllByRole('menuitem')).toHaveLength(5);
    expect(screen.queryByText('Weather & Map')).toBeNull();
  });

  test('gives each panel the whole row in one column', async () => {
    await openApp({ panels });
    const width = () => StyleSheet.flatten(firstPanel().props.style).width;
    const half = width();

    await visit('Layout');
    await tap(screen.getByRole('radio', { name: '1 column' }));

    expect(width()).toBeGreaterThan(2 * half);
  });

  test('counts unread alerts', async () => {
    const phone = await openApp({
      panels: [{ ...charge, alertEnabled: true }],
    });
    await send(phone, charge, 28);

    await tap('More options');

    expect(screen.getByHintText('Unread alerts: 1')).toBeOnTheScreen();
    expect(
      screen.getByRole('menuitem', { name: 'Alerts, 1 unread' }),
    ).toBeOnTheScreen();
  });
});

test.each(['Add panel', 'Add from discovery'])(
  '"%s" opens Discovery',
  async button => {
    await openApp();

    await tap(button);

    expect(screen.getByLabelText('Search readings')).toBeOnTheScreen();
  },
);

test('the pill explains why the last poll failed', async () => {
  const { portal } = await openApp({ panels });
  portal.timeOut();
  portal.blockBroker();
  await pass(45 * SECOND);

  await tap('Stale');

  expect(screen.getByText(/took too long to answer/)).toBeOnTheScreen();
});

describe('pulling down', () => {
  const control = () => screen.UNSAFE_getByType(RefreshControl);

  test('fetches values without waiting for the next poll', async () => {
    const { portal } = await openApp({ panels });
    await happen(() => portal.blockBroker());
    await pass(5 * SECOND);
    portal.setValue(VAN.siteId, charge.readingId, 61);

    await happen(() => control().props.onRefresh());

    expect(firstPanel()).toHaveAccessibleName('House charge, 61 %');
  });

  test('spins until the connection has settled', async () => {
    const { portal } = await openApp({ panels });
    portal.silenceGateway(VAN.siteId);

    await happen(() => control().props.onRefresh());
    const atFirst = control().props.refreshing;
    await pass(MINUTE);

    expect([atFirst, control().props.refreshing]).toEqual([true, false]);
  });
});

test('a failed save is shown until trying again succeeds', async () => {
  const { services } = await openApp({ panels });
  services.storage.failWrites();
  await tap(heading());
  await pass(2 * SECOND);
  expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();

  services.storage.failWrites(false);
  await tap('Try again');

  expect(screen.queryByText(/could not be saved/)).toBeNull();
});

test('saved data that could not be read is reported', async () => {
  const phone = await openApp({ panels });

  await phone.restart(({ services }) =>
    services.storage.failNextRead('lastValues'),
  );

  expect(screen.getByText(/could not be read/)).toBeOnTheScreen();
});

describe('a saved token that cannot be read', () => {
  test('is reported as that, and not as rejected', async () => {
    const phone = await openApp({ panels });

    await restartWithoutKeystore(phone);

    expect(screen.getByText(/could not read your saved/)).toBeOnTheScreen();
    expect(screen.queryByText(/rejected/)).toBeNull();
  });

  test('leads back to Connect', async () => {
    const phone = await openApp({ panels });
    await restartWithoutKeystore(phone);

    await tap('Reconnect');

    expect(screen.getByLabelText('Access token')).toBeOnTheScreen();
  });
});
