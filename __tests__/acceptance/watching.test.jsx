import { screen, within } from '@testing-library/react-native';
import { LOGINS } from '../../dev/logins';
import { VAN } from '../../dev/portal';
import { DAY, MINUTE, SECOND } from '../../src/config/constants';
import { LIGHT_PALETTE } from '../../src/config/palette';
import { connect, openApp, tap } from '../../test/openApp';
import { aPanel } from '../../test/panels';
import { START_TIME, happen, pass } from '../../test/phone';

const charge = aPanel({ kind: 'gaugeArc' });
const panels = [charge];
const pill = () => screen.getByTestId('status-pill');
const panel = () => screen.getByTestId('panel');

test('10: with the broker blocked the pill says Polling, and values keep updating', async () => {
  const { portal } = await openApp({ panels });
  expect(pill()).toHaveAccessibleName('Live');

  await happen(() => portal.blockBroker());
  portal.setValue(VAN.siteId, charge.readingId, 61);
  await pass(35 * SECOND);

  expect(within(pill()).getByText('Polling')).toBeOnTheScreen();
  expect(panel()).toHaveAccessibleName('House charge, 61 %');
});

test('11: in airplane mode the pill says Offline, and cached values are greyed', async () => {
  const { services } = await openApp({ panels });

  await happen(() => services.network.set(false));

  expect(within(pill()).getByText('Offline')).toBeOnTheScreen();
  expect(panel()).toHaveAccessibleName('House charge, 82 %, out of date');
  expect(screen.getByText('82')).toHaveStyle({
    color: LIGHT_PALETTE.outOfDate,
  });
});

test('the app opens without a network on its last values, greyed', async () => {
  const phone = await openApp({ panels });

  await phone.restart(({ services }) => services.network.set(false));

  expect(panel()).toHaveAccessibleName('House charge, 82 %, out of date');
});

test('a polled value shows when it was measured, not when it was fetched', async () => {
  await openApp({
    panels,
    prepare({ portal }) {
      portal.blockBroker();
      portal.setLastUpload(VAN.siteId, START_TIME - 2 * MINUTE);
    },
  });

  expect(screen.getByText('Updated 2 min ago')).toBeOnTheScreen();
  expect(within(panel()).getByText('2 min ago')).toBeOnTheScreen();
});

test('an installation that fell silent is Stale, and last heard 3 days ago', async () => {
  await openApp({
    panels,
    prepare({ portal }) {
      portal.silenceGateway(VAN.siteId);
      portal.setLastUpload(VAN.siteId, START_TIME - 3 * DAY);
    },
  });

  await pass(MINUTE);

  expect(pill()).toHaveAccessibleName('Stale');
  expect(screen.getByText('Last heard 3 days ago')).toBeOnTheScreen();
  expect(panel()).toHaveAccessibleName(/, out of date$/);
});

test('a heartbeat keeps an unchanging dashboard Live', async () => {
  await openApp({ panels });

  await pass(3 * MINUTE);

  expect(pill()).toHaveAccessibleName('Live');
  expect(screen.getByText('Updated just now')).toBeOnTheScreen();
  expect(panel()).toHaveAccessibleName('House charge, 82 %');
});

describe('a token that is rejected later', () => {
  async function openAndReject() {
    const phone = await openApp({ panels });
    phone.portal.rejectTokens();
    await happen(() => phone.portal.dropSockets());
    await pass(5 * SECOND);
    return phone;
  }

  test('raises a banner over the kept, greyed dashboard', async () => {
    await openAndReject();

    expect(screen.getByText(/token was rejected/)).toBeOnTheScreen();
    expect(panel()).toHaveAccessibleName('House charge, 82 %, out of date');
  });

  test('is mended through the banner', async () => {
    const { portal } = await openAndReject();
    portal.rejectTokens(false);

    await tap('Reconnect');
    await connect(LOGINS.one);
    await pass();

    expect(screen.queryByText(/token was rejected/)).toBeNull();
    expect(panel()).toHaveAccessibleName('House charge, 82 %');
  });
});
