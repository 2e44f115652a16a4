import { native } from './nativeModules';
import { createPermissions } from '../../../src/services/device/permissions';

const os = native.RNPermissions;
const permissions = createPermissions();

test.each([
  ['granted', true],
  ['denied', false],
  ['blocked', false],
  ['unavailable', false],
])('the status "%s" reads as %s', async (status, expected) => {
  os.check.mockResolvedValue(status);
  os.checkNotifications.mockResolvedValue({ status });

  expect(await permissions.check('location')).toBe(expected);
  expect(await permissions.check('notifications')).toBe(expected);
});

test('checking never prompts', async () => {
  await permissions.check('location');
  await permissions.check('notifications');

  expect(os.request).not.toHaveBeenCalled();
  expect(os.requestNotifications).not.toHaveBeenCalled();
});

test('location is asked for only while the app is in use', async () => {
  await permissions.request('location');

  expect(os.request).toHaveBeenCalledWith(
    'ios.permission.LOCATION_WHEN_IN_USE',
  );
});

test('a refusal resolves to false', async () => {
  os.requestNotifications.mockResolvedValue({ status: 'blocked' });

  expect(await permissions.request('notifications')).toBe(false);
});

test("system settings open at the app's own page", async () => {
  await permissions.openSettings();

  expect(os.openSettings).toHaveBeenCalledWith('application');
});
