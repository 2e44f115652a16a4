import { screen } from '@testing-library/react-native';
import { VAN } from '../../dev/portal';
import { openApp, tap } from '../../test/openApp';
import { aPanel } from '../../test/panels';
import { pass } from '../../test/phone';
import { setSwitch, visit } from '../../test/settings';

test('12: with weather off and location denied, monitoring works and nothing asks for location', async () => {
  const { portal, services } = await openApp({
    panels: [aPanel()],
    prepare: phone => phone.services.permissions.answer('location', false),
  });

  portal.setValue(VAN.siteId, 'battery/256/Soc', 61);
  await pass(2000);

  expect(screen.getByTestId('status-pill')).toHaveTextContent(/Live/);
  expect(screen.getByTestId('panel')).toHaveAccessibleName(
    /House charge, 61 %/,
  );
  expect(services.permissions.requested).not.toContain('location');
  expect(services.location.calls).toBe(0);
});

test('opening Settings asks for nothing', async () => {
  const { services } = await openApp();

  await visit('Settings');

  expect(services.permissions.requested).toEqual([]);
});

test('switching weather on asks for location once, and opens the way to the map', async () => {
  const { services } = await openApp();
  await visit('Settings');

  await setSwitch('Weather & Map', true);
  await tap('Back');
  await visit('Weather & Map');
  await pass();

  expect(services.permissions.requested).toEqual(['location']);
  expect(screen.getByTestId('map-marker-phone')).toBeOnTheScreen();
});
