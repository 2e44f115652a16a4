import { screen } from '@testing-library/react-native';
import { LOGINS } from '../../../dev/logins';
import { BOAT, VAN } from '../../../dev/portal';
import { editDashboard } from '../../../src/store/slices/dashboards';
import { deletePanel } from '../../../src/utils/dashboardEdits';
import { CHARGE, setValue, SOC } from '../../../test/alerts';
import { openApp } from '../../../test/openApp';
import { happen } from '../../../test/phone';

const tapNotification = (
  phone,
  notification = phone.services.notifications.shown[0],
) => happen(() => phone.services.notifications.tap(notification));

async function openWithWarning(options) {
  const phone = await openApp({ panels: [CHARGE], ...options });
  await setValue(phone, SOC, 28);
  return phone;
}

describe('a tapped notification', () => {
  test('opens its panel', async () => {
    const phone = await openWithWarning();

    await tapNotification(phone);

    expect(
      screen.getByRole('heading', { name: 'House charge' }),
    ).toBeOnTheScreen();
  });

  test('opens its panel from a cold start on another installation', async () => {
    const phone = await openWithWarning({ login: LOGINS.several, site: VAN });
    const [notification] = phone.services.notifications.shown;
    await phone.choose(BOAT);

    await phone.restart(({ services }) =>
      services.notifications.tap(notification),
    );

    expect(
      screen.getByRole('heading', { name: 'House charge' }),
    ).toBeOnTheScreen();
  });

  test('opens Alerts, where its entry still reads right, once its panel is deleted', async () => {
    const phone = await openWithWarning();
    await phone.dispatch(
      editDashboard(dashboard => deletePanel(dashboard, CHARGE.id)),
    );

    await tapNotification(phone);

    expect(screen.getByTestId('alert-entry')).toHaveAccessibleName(
      /House charge, 28 %, Warning, Low limit 30 %, .+, Your limit/,
    );
  });

  test('of another account opens nothing', async () => {
    const phone = await openApp();

    await tapNotification(phone, { data: { installationId: '9-9' } });

    expect(screen.getByText('No panels yet')).toBeOnTheScreen();
  });
});
