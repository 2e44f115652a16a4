import { screen } from '@testing-library/react-native';
import { HOUR, MINUTE } from '../../../src/config/constants';
import { graphRequests, logHistory } from '../../../test/history';
import { openApp, tap } from '../../../test/openApp';
import { aPanel } from '../../../test/panels';
import { happen, pass } from '../../../test/phone';

const CHART = aPanel({ kind: 'chart' });

const openChart = options =>
  openApp({ scanned: true, panels: [CHART], ...options });

test('it says the day’s range', async () => {
  await openChart({
    prepare: ({ portal }) =>
      logHistory(portal, CHART.readingId, [[0.5, 50, 12, 90]]),
  });

  expect(screen.getByText('12 to 90 %')).toBeOnTheScreen();
});

test('an empty one says "No history"', async () => {
  await openChart({
    prepare: ({ portal }) => logHistory(portal, CHART.readingId, []),
  });

  expect(screen.getByText('No history')).toBeOnTheScreen();
});

test('two charts of one reading share one small request', async () => {
  const { portal } = await openChart({
    panels: [CHART, { ...CHART, id: 'twin' }],
  });

  expect(graphRequests(portal)).toMatchObject([{ width: '96' }]);
});

test('it is renewed each quarter of an hour', async () => {
  const { portal } = await openChart();

  await pass(16 * MINUTE);

  expect(graphRequests(portal)).toHaveLength(2);
});

test('it is not renewed under another screen', async () => {
  const { portal } = await openChart();
  await tap('Add panel');

  await pass(16 * MINUTE);

  expect(graphRequests(portal)).toHaveLength(1);
});

test('it is not renewed while the app sleeps', async () => {
  const { portal, services } = await openChart();
  await happen(() => services.appState.set(false));

  await pass(HOUR);

  expect(graphRequests(portal)).toHaveLength(1);
});

test('a curve that cannot be renewed says when it ends', async () => {
  const { portal, services } = await openChart();
  await happen(() => services.appState.set(false));
  portal.goOffline();
  await pass(3 * HOUR);

  await happen(() => services.appState.set(true));

  expect(screen.getByText('Ends 3 h ago')).toBeOnTheScreen();
});
