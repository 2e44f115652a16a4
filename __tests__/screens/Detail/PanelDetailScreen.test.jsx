import { screen } from '@testing-library/react-native';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import { VAN } from '../../../dev/portal';
import { HOUR, MINUTE } from '../../../src/config/constants';
import {
  editDashboard,
  selectPanels,
} from '../../../src/store/slices/dashboards';
import { deletePanel } from '../../../src/utils/dashboardEdits';
import { graphRequests, logHistory } from '../../../test/history';
import { openApp, tap } from '../../../test/openApp';
import { aPanel } from '../../../test/panels';
import { happen, pass, START_TIME } from '../../../test/phone';

async function openDetail(fields, prepare) {
  const phone = await openApp({ scanned: true, panels: [aPanel(fields)] });
  await prepare?.(phone.portal);
  await tap(screen.getByTestId('panel'));
  return phone;
}

const valueCard = () => screen.getByTestId('detail-value');

describe('the panel', () => {
  test('its source, value, state and last update are shown', async () => {
    await openDetail({ warnLow: 90 });

    expect(valueCard()).toHaveTextContent(
      /^House · State of charge82 %.*WarningUpdated just now$/,
    );
  });

  test('a value that nobody confirms is out of date, with its age', async () => {
    const { portal } = await openDetail();

    portal.silenceGateway(VAN.siteId);
    await pass(10.5 * MINUTE);

    expect(valueCard()).toHaveTextContent(/Out of dateLast heard 10 min ago/);
  });

  test('a value that is held to no limit is not called normal', async () => {
    await openDetail();

    expect(valueCard()).not.toHaveTextContent(/Normal/);
  });

  test('its limits are spelled out', async () => {
    await openDetail({ warnLow: 30 });

    expect(screen.getByLabelText('Warning at or below 30 %')).toBeOnTheScreen();
  });

  test('the states that alert are named', async () => {
    await openDetail({
      readingId: 'solarcharger/258/State',
      alertStates: [0, 2],
    });

    expect(screen.getByLabelText('Critical when Off, Fault')).toBeOnTheScreen();
  });

  test('the star makes it a favourite', async () => {
    const phone = await openDetail();

    await tap('Add to favourites');

    expect(selectPanels(phone.state())[0].favourite).toBe(true);
  });

  test('Edit opens it in the editor', async () => {
    await openDetail();

    await tap('Edit');

    expect(screen.getByLabelText('Label')).toHaveDisplayValue('House charge');
  });

  test('an Unavailable panel explains itself', async () => {
    const { portal } = await openDetail();

    await happen(() => portal.removeDevice(VAN.siteId, 'battery/256'));

    expect(screen.getByText('House no longer reports this')).toBeOnTheScreen();
  });

  test('a deleted panel says so', async () => {
    const phone = await openDetail({ id: 'gone' });

    await phone.dispatch(
      editDashboard(dashboard => deletePanel(dashboard, 'gone')),
    );

    expect(screen.getByText('This panel was deleted')).toBeOnTheScreen();
  });
});

describe('its history', () => {
  test.each([
    ['an ordinary day', 1731315600],
    ['the day that Europe’s clocks go back', 1730023200],
    ['the day that America’s go forward', 1710093600],
  ])('24 h is the 86,400 seconds up to now on %s', async (_, now) => {
    const { portal } = await openDetail({}, () =>
      jest.setSystemTime(now * 1000),
    );

    expect(graphRequests(portal)).toMatchObject([
      { start: String(now - 86_400), end: String(now) },
    ]);
  });

  test.each([
    ['7 d', 7],
    ['30 d', 30],
  ])('%s charts %i days', async (name, days) => {
    const { portal } = await openDetail();

    await tap(screen.getByRole('radio', { name }));

    const { start, end } = graphRequests(portal).pop();
    expect(end - start).toBe(days * 86_400);
    expect(
      screen.getByLabelText(new RegExp(`^Chart of the last ${days} days`)),
    ).toBeOnTheScreen();
  });

  test('lowest, mean and highest are in the panel’s unit', async () => {
    const readingId = 'temperature/24/Temperature';

    await openDetail({ readingId, unit: '°F' }, portal =>
      logHistory(portal, readingId, [[0.5, 5, 0, 10]]),
    );

    expect(screen.getByLabelText('Lowest 32 °F')).toBeOnTheScreen();
    expect(screen.getByLabelText('Mean 41 °F')).toBeOnTheScreen();
    expect(screen.getByLabelText('Highest 50 °F')).toBeOnTheScreen();
  });

  test('a screen reader hears of gaps and of an early end', async () => {
    await openDetail({}, portal =>
      logHistory(portal, 'battery/256/Soc', [
        [20, 40],
        [5.5, 60],
      ]),
    );

    expect(screen.getByRole('img', { name: /^Chart/ })).toHaveAccessibleName(
      'Chart of the last 24 hours: lowest 40 %, mean 50 %, highest 60 %, 1 gap, ends 5 h ago',
    );
  });

  test('a drag reads the point under the finger', async () => {
    await openDetail({}, portal =>
      logHistory(portal, 'battery/256/Soc', [
        [20, 40, 35, 45],
        [1, 60],
      ]),
    );

    await happen(() =>
      fireGestureHandler(getByGestureTestId('chart-drag'), [
        { x: 600 },
        { x: 600 },
        { x: 100 },
      ]),
    );

    expect(screen.getByTestId('chart-point')).toHaveTextContent(
      /^40 % \(35 to 45 %\)/,
    );
  });

  test('a reading that the portal does not log asks for none', async () => {
    const { portal } = await openDetail({
      readingId: 'battery/256/Dc/0/Power',
      unit: 'W',
    });

    expect(screen.getByText('No history')).toBeOnTheScreen();
    expect(graphRequests(portal)).toEqual([]);
  });

  test('a chart that failed can be tried again', async () => {
    const phone = await openDetail({}, portal =>
      happen(() => portal.goOffline()),
    );
    phone.portal.goOffline(false);

    await tap('Try again');

    expect(screen.getByRole('img', { name: /^Chart/ })).toBeOnTheScreen();
  });

  describe('without Graph', () => {
    const openWithStats = records =>
      openDetail({ readingId: 'system/0/Dc/Battery/Soc' }, portal => {
        portal.answerNext('Graph', { status: 404 });
        portal.answerNext('stats', { body: { records } });
      });

    test.each([[{ bs: false }], [[]]])(
      'records of %j say "No history"',
      async records => {
        await openWithStats(records);

        expect(screen.getByText('No history')).toBeOnTheScreen();
      },
    );

    test('a point of four numbers is a mean with a band', async () => {
      await openWithStats({ bs: [[START_TIME - HOUR, 50, 12, 90]] });

      expect(
        screen.getByLabelText(/lowest 12 %, mean 50 %, highest 90 %/),
      ).toBeOnTheScreen();
    });
  });
});
