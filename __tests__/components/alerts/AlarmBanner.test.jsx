import { screen } from '@testing-library/react-native';
import { VAN } from '../../../dev/portal';
import { MINUTE } from '../../../src/config/constants';
import {
  CHARGE,
  LOGGED_LOW_VOLTAGE,
  LOW_VOLTAGE,
  setValue,
} from '../../../test/alerts';
import { openApp, tap } from '../../../test/openApp';
import { happen, pass } from '../../../test/phone';

describe('the alarm banner', () => {
  async function openWithAlarm() {
    const phone = await openApp({ panels: [CHARGE] });
    await setValue(phone, LOW_VOLTAGE, 2);
    return phone;
  }

  test('names an active alarm', async () => {
    await openWithAlarm();

    expect(screen.getByTestId('alarm-banner')).toHaveTextContent(
      /Low voltage.*Critical/,
    );
  });

  test('leads to Alerts', async () => {
    await openWithAlarm();

    await tap(screen.getByTestId('alarm-banner'));

    expect(screen.getByRole('heading', { name: 'Alerts' })).toBeOnTheScreen();
  });

  test('says that an alarm from the last run is not confirmed', async () => {
    const phone = await openWithAlarm();

    await phone.restart(({ services }) => services.network.set(false));

    expect(screen.getByTestId('alarm-banner')).toHaveTextContent(
      /Not confirmed/,
    );
  });

  test('stops confirming a portal alarm once its log cannot be read', async () => {
    const phone = await openApp({
      panels: [CHARGE],
      settings: { dataSaver: true },
    });
    phone.portal.raiseAlarm(VAN.siteId, LOGGED_LOW_VOLTAGE);
    await pass(MINUTE);
    expect(screen.getByTestId('alarm-banner')).toHaveTextContent(/Critical/);

    phone.portal.answerNext('alarm-log', { status: 500 }, Infinity);
    await pass(3 * MINUTE);

    expect(screen.getByTestId('alarm-banner')).toHaveTextContent(
      /Not confirmed/,
    );
  });

  test.each([
    ['the alarm ends', portal => portal.setValue(VAN.siteId, LOW_VOLTAGE, 0)],
    [
      'its device is removed',
      portal => portal.removeDevice(VAN.siteId, 'battery/256'),
    ],
  ])('goes when %s', async (name, end) => {
    const phone = await openWithAlarm();

    await happen(() => end(phone.portal));

    expect(screen.queryByTestId('alarm-banner')).toBeNull();
  });
});
