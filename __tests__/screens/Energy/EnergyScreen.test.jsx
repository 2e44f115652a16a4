import { screen } from '@testing-library/react-native';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import { LOGINS } from '../../../dev/logins';
import { CABIN, VAN } from '../../../dev/portal';
import { HOUR, MINUTE, SECOND } from '../../../src/config/constants';
import { openApp, tap } from '../../../test/openApp';
import { happen, pass, START_TIME } from '../../../test/phone';
import { visit } from '../../../test/settings';

const SOLAR = 'system/0/Dc/Pv/Power';
const NO_RECORDS = { body: { success: true, records: {} } };

const show = name => tap(screen.getByRole('tab', { name }));
const sparks = () =>
  screen.queryAllByTestId('spark', { includeHiddenElements: true });
const statsRequests = ({ requests }) =>
  requests.filter(({ path }) => path.endsWith('/stats'));
const isFollowing = (portal, id) =>
  portal.subscriptions().some(topic => topic.endsWith(id));

async function goToEnergy() {
  await visit('Energy');
  await pass(5 * SECOND);
  await pass();
}

async function openEnergy(options) {
  const phone = await openApp(options);
  await goToEnergy();
  return phone;
}

describe('Now', () => {
  test('shows the parts that a van has, and no others', async () => {
    await openEnergy();

    expect(screen.getByLabelText('Solar, 240 W')).toBeOnTheScreen();
    expect(screen.getByLabelText('DC-DC, 0 W')).toBeOnTheScreen();
    expect(
      screen.getByLabelText(/^Battery, 82 %, charging 135 W/),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('DC loads, 60 W')).toBeOnTheScreen();
    expect(screen.getByLabelText('AC loads, 45 W')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^(Shore|Generator)/)).toBeNull();
  });

  test('shows a cabin’s resting generator, and no shore power', async () => {
    await openEnergy({ login: LOGINS.several, site: CABIN });

    expect(screen.getByLabelText('Generator, 0 W')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^Shore/)).toBeNull();
  });

  test('follows a change', async () => {
    const { portal } = await openEnergy();

    await happen(() => portal.setValue(VAN.siteId, SOLAR, 310));

    expect(screen.getByLabelText('Solar, 310 W')).toBeOnTheScreen();
  });

  test('greys and stops moving when the gateway falls silent', async () => {
    const { portal } = await openEnergy();
    expect(sparks()).toHaveLength(3);

    portal.silenceGateway(VAN.siteId);
    await pass(5 * MINUTE);

    expect(
      screen.getByLabelText(/^Solar, 240 W, \d min ago, out of date$/),
    ).toBeOnTheScreen();
    expect(sparks()).toHaveLength(0);
  });

  test('gives a polled value its age', async () => {
    const { portal } = await openEnergy();

    await happen(() => portal.blockBroker());

    expect(
      screen.getByLabelText('AC loads, 45 W, <1 min ago'),
    ).toBeOnTheScreen();
  });

  test.each([
    ['another tab shows', () => show('Days')],
    ['the screen closes', () => tap('Back')],
  ])('unsubscribes when %s', async (_, leave) => {
    const { portal } = await openEnergy();
    expect(isFollowing(portal, SOLAR)).toBe(true);

    await leave();

    expect(isFollowing(portal, SOLAR)).toBe(false);
  });

  test('asks the portal nothing once the installation has been scanned', async () => {
    const { portal } = await openApp({ scanned: true });
    portal.clearRecords();

    await goToEnergy();

    expect(portal.requests).toEqual([]);
  });

  test('recovers from a first scan that failed', async () => {
    const { portal } = await openApp();
    await happen(() => portal.goOffline());
    await goToEnergy();
    portal.goOffline(false);

    await tap('Try again');
    await pass(MINUTE);
    await pass();

    expect(screen.getByLabelText(/^Solar, 240 W/)).toBeOnTheScreen();
  });

  test('tells a monitor-only account without the feed why it sees only the battery', async () => {
    await openEnergy({
      login: LOGINS.monitorOnly,
      prepare: ({ portal }) => portal.blockBroker(),
    });

    expect(screen.getByLabelText(/^Battery, 76 %, charging/)).toBeOnTheScreen();
    expect(screen.getByText(/only the battery/)).toBeOnTheScreen();
  });

  test('shows that account the rest after a scan with the feed', async () => {
    const { portal } = await openEnergy({
      login: LOGINS.monitorOnly,
      prepare: phone => phone.portal.blockBroker(),
    });
    portal.blockBroker(false);
    await pass(MINUTE);

    await tap('Scan again');
    await pass(5 * SECOND);
    await pass();

    expect(screen.getByLabelText('Shore, 620 W')).toBeOnTheScreen();
  });
});

describe('Days', () => {
  test('opens on today, which is not over', async () => {
    await openEnergy();

    await show('Days');

    expect(
      screen.getByLabelText(/^Tue 15 Jun, so far: solar [\d.]+ kWh/),
    ).toBeOnTheScreen();
  });

  test('totals thirty days on request', async () => {
    await openEnergy();
    await show('Days');

    await tap(screen.getByRole('radio', { name: '30 days' }));

    expect(
      screen.getByLabelText(/^Solar yield, [\d.]+ kWh, Last 30 days$/),
    ).toBeOnTheScreen();
  });

  test('steps to the day before', async () => {
    await openEnergy();
    await show('Days');

    await tap('Earlier day');

    expect(screen.getByText('Mon 14 Jun')).toBeOnTheScreen();
  });

  test('reads the day under a finger', async () => {
    await openEnergy();
    await show('Days');

    await happen(() =>
      fireGestureHandler(getByGestureTestId('chart-drag'), [{ x: 40 }]),
    );

    expect(screen.getByText('Wed 9 Jun')).toBeOnTheScreen();
  });

  describe('with nine hours of yesterday not logged', () => {
    async function openDaysWithGap() {
      const { portal } = await openEnergy();
      const bv = Array.from({ length: 7 * 24 }, (_, hoursAgo) => hoursAgo)
        .filter(hoursAgo => hoursAgo < 20 || hoursAgo >= 29)
        .map(hoursAgo => [START_TIME - hoursAgo * HOUR, 13.2]);
      portal.answerNext('=bv', { body: { success: true, records: { bv } } });
      await show('Days');
    }

    test('that day says so', async () => {
      await openDaysWithGap();

      await tap('Earlier day');

      expect(screen.getByText(/no log for 9 hours/)).toBeOnTheScreen();
    });

    test('the total says so', async () => {
      await openDaysWithGap();

      expect(
        screen.getByLabelText(/^Use, .*, Last 7 days, 1 only in part$/),
      ).toBeOnTheScreen();
    });
  });

  test('says so when the portal has no history', async () => {
    const { portal } = await openEnergy();
    portal.answerNext('/stats', NO_RECORDS, Infinity);

    await show('Days');

    expect(screen.getByText('No energy history')).toBeOnTheScreen();
  });

  test('says so when the portal has no forecast', async () => {
    const { portal } = await openEnergy();
    portal.answerNext('/stats', NO_RECORDS, Infinity);

    await show('Days');

    expect(screen.getByText(/has no solar forecast/)).toBeOnTheScreen();
  });

  test('keeps its bars when only the forecast fails', async () => {
    const { portal } = await openEnergy();
    portal.answerNext('type=forecast', { status: 403 });

    await show('Days');

    expect(screen.getByText('Solar yield')).toBeOnTheScreen();
    expect(screen.getByText(/forecast did not load/)).toBeOnTheScreen();
  });

  test('says how old its figures are once they cannot be renewed', async () => {
    const { portal } = await openEnergy();
    await show('Days');

    portal.answerNext('/stats', { status: 500 }, Infinity);
    await pass(16.5 * MINUTE);

    expect(screen.getByText(/were loaded 16 min ago/)).toBeOnTheScreen();
  });

  test('is not renewed once it no longer shows', async () => {
    const { portal } = await openEnergy();
    await show('Days');
    await show('Now');
    portal.clearRecords();

    await pass(16 * MINUTE);

    expect(statsRequests(portal)).toEqual([]);
  });
});

describe('Nights', () => {
  test('shows the charge now', async () => {
    await openEnergy();

    await show('Nights');

    expect(screen.getByLabelText(/^Charge now, 82 %/)).toBeOnTheScreen();
  });

  test('lists seven nights', async () => {
    await openEnergy();

    await show('Nights');

    expect(screen.getAllByLabelText(/^Night of .* points$/)).toHaveLength(7);
  });

  test('takes one request', async () => {
    const { portal } = await openEnergy();

    await show('Nights');

    expect(statsRequests(portal)).toHaveLength(1);
  });

  test('marks a boat’s night on shore power, for its crew too', async () => {
    await openEnergy({ login: LOGINS.monitorOnly });

    await show('Nights');

    expect(screen.getAllByLabelText(/^Night of/)).toHaveLength(7);
    expect(screen.getByLabelText(/shore power$/)).toHaveTextContent(
      /Fri 11 Jun/,
    );
  });

  test('does not pass an old charge off as the charge now', async () => {
    const { portal } = await openEnergy();
    await show('Nights');

    portal.silenceGateway(VAN.siteId);
    await pass(5 * MINUTE);

    expect(
      screen.getByLabelText(/^Charge now, 82 %, Out of date/),
    ).toBeOnTheScreen();
  });

  test('says what it needs when no charge was logged', async () => {
    const { portal } = await openEnergy();
    portal.answerNext('/stats', NO_RECORDS);

    await show('Nights');

    expect(screen.getByText('No nights logged')).toBeOnTheScreen();
  });

  test('loads on a second try after a failure', async () => {
    const { portal } = await openEnergy();
    portal.answerNext('/stats', { status: 403 });
    await show('Nights');

    await tap('Try again');

    expect(screen.getByText('Last seven nights')).toBeOnTheScreen();
  });
});
