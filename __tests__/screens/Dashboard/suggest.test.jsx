import { screen, within } from '@testing-library/react-native';
import { LOGINS } from '../../../dev/logins';
import { installationFromRecording } from '../../../dev/portal';
import { SECOND } from '../../../src/config/constants';
import { selectPanels } from '../../../src/store/slices/dashboards';
import { connect, openApp, tap } from '../../../test/openApp';
import { happen, pass } from '../../../test/phone';

async function suggest() {
  await tap('Suggest a dashboard');
  await pass(15 * SECOND);
  await pass();
}

test('from a typed token to live gauges is two taps', async () => {
  await openApp({ login: null });

  await connect(LOGINS.one);
  await suggest();

  const [first] = screen.getAllByTestId('panel');
  expect(first).toHaveAccessibleName('House charge, 82 %');
  expect(within(first).getByTestId('gauge')).toBeOnTheScreen();
});

test('suggested panels are in the owner’s units', async () => {
  const units = { temperature: '°F', volume: 'US gal', speed: 'mph' };
  const phone = await openApp({ settings: { units } });

  await suggest();

  expect(selectPanels(phone.state())).toContainEqual(
    expect.objectContaining({ label: 'Fridge', unit: '°F' }),
  );
});

test('a slow scan shows its progress', async () => {
  const { portal } = await openApp();
  portal.timeOut();

  await tap('Suggest a dashboard');

  expect(screen.getByText('Finding your devices…')).toBeOnTheScreen();
});

test('a failed scan says why', async () => {
  const { portal } = await openApp();
  await happen(() => portal.goOffline());

  await suggest();

  expect(screen.getByText('Offline – check connection')).toBeOnTheScreen();
});

test('a failed scan can be tried again', async () => {
  const { portal } = await openApp();
  await happen(() => portal.goOffline());
  await suggest();
  portal.goOffline(false);

  await suggest();

  expect(screen.getAllByTestId('panel')).not.toHaveLength(0);
});

test('an installation with nothing to suggest says so', async () => {
  const onlyGps = { t: 0, topic: 'N/02aa00420001/gps/0/Speed', value: 0 };
  const installations = [installationFromRecording(JSON.stringify(onlyGps))];
  await openApp({ portalOptions: { installations } });

  await suggest();

  expect(screen.getByText(/No battery, charger, tank/)).toBeOnTheScreen();
});
