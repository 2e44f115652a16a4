import { emitNative, native } from './nativeModules';
import { existsSync } from 'fs';
import path from 'path';

import { createBackground } from '../../../src/services/device/background';
import { canShowMap } from '../../../src/services/device/mapSupport';
import { createNotifications } from '../../../src/services/device/notifications';
import { createPermissions } from '../../../src/services/device/permissions';

// The libraries pick their platform as they load. This phone runs Android 13.
jest.mock('react-native/Libraries/Utilities/Platform', () => ({
  __esModule: true,
  default: {
    OS: 'android',
    Version: 33,
    select: choices => choices.android ?? choices.default,
  },
}));

const RESOURCES = path.join(__dirname, '../../../android/app/src/main/res');

async function displayed({ title = 'Van', body = 'House is low' } = {}) {
  await createNotifications().show({ id: 'panel-1', title, body, data: {} });
  return native.NotifeeApiModule.displayNotification.mock.lastCall[0];
}

test('names that look like HTML stay text in a notification', async () => {
  const shown = await displayed({
    title: '<b>Salt</b> & Light',
    body: 'House <12 V\nsince noon',
  });

  expect(shown.title).toBe('&lt;b&gt;Salt&lt;/b&gt; &amp; Light');
  expect(shown.body).toBe('House &lt;12 V<br>since noon');
  expect(shown.android.style.text).toBe(shown.body);
});

test('a notification goes to a channel that may interrupt', async () => {
  const { android } = await displayed();

  expect(native.NotifeeApiModule.createChannel).toHaveBeenCalledWith(
    expect.objectContaining({ id: android.channelId, importance: 4 }),
  );
});

test('tapping a notification launches the app', async () => {
  const { android } = await displayed();

  expect(android.pressAction.launchActivity).toBe('default');
});

test("a notification's icon is one that the project holds", async () => {
  const { android } = await displayed();

  const icon = path.join(RESOURCES, 'drawable', `${android.smallIcon}.xml`);
  expect(existsSync(icon)).toBe(true);
});

test('notifications are asked for though a fresh install says "denied"', async () => {
  native.RNPermissions.check.mockResolvedValue('denied');
  native.RNPermissions.checkNotifications.mockResolvedValue({
    status: 'denied',
  });

  expect(await createPermissions().request('notifications')).toBe(true);
});

test('only the approximate location is asked for', async () => {
  await createPermissions().request('location');

  expect(native.RNPermissions.request.mock.calls).toEqual([
    ['android.permission.ACCESS_COARSE_LOCATION'],
  ]);
});

test.each([true, false])(
  'a map key being present (%s) decides the map',
  isPresent => {
    native.MapKey = { isPresent };

    expect(canShowMap()).toBe(isPresent);
  },
);

test('a window that runs out lets its task wind up before it is finished', async () => {
  const steps = [];
  native.RNBackgroundFetch.finish.mockImplementation(() =>
    steps.push('finish'),
  );
  await createBackground().start(async signal => {
    await new Promise(resolve => signal?.addEventListener('abort', resolve));
    steps.push('wind up');
  });
  await emitNative('fetch', { taskId: 'window', timeout: false });

  await emitNative('fetch', { taskId: 'window', timeout: true });

  expect(steps).toEqual(['wind up', 'finish']);
});
