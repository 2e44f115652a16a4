import { emitNative, native, settle } from './nativeModules';
import { EventType } from '@notifee/react-native';

import { createNotifications } from '../../../src/services/device/notifications';

const FOREGROUND = 'app.notifee.notification-event';
const BACKGROUND = 'app.notifee.notification-event-background';
const ALERT = {
  id: 'panel-1',
  title: 'Salt & Light',
  body: 'House <12 V',
  data: { panelId: 'panel-1' },
};

const notifee = native.NotifeeApiModule;
let notifications;
let listener;

beforeEach(() => {
  notifications = createNotifications();
  listener = jest.fn();
});

afterEach(() => jest.restoreAllMocks());

async function showAlert() {
  await notifications.show(ALERT);
  return notifee.displayNotification.mock.lastCall[0];
}

const tap = (notification, event = FOREGROUND) =>
  emitNative(event, { type: EventType.PRESS, detail: { notification } });

test('iOS gets the text as it was written, with a sound', async () => {
  const shown = await showAlert();

  expect(shown).toMatchObject({ ...ALERT, ios: { sound: 'default' } });
});

test.each([
  ['open', FOREGROUND],
  ['in the background', BACKGROUND],
])('a tap with the app %s hands over its data', async (_, event) => {
  notifications.onOpen(listener);

  await tap(await showAlert(), event);

  expect(listener.mock.calls).toEqual([[ALERT.data]]);
});

test('the tap that started the app is heard', async () => {
  const notification = await showAlert();
  notifee.getInitialNotification.mockResolvedValue({ notification });

  notifications.onOpen(listener);
  await settle();

  expect(listener.mock.calls).toEqual([[ALERT.data]]);
});

test('a starting tap that also comes as an event is heard once', async () => {
  const notification = await showAlert();
  notifee.getInitialNotification.mockResolvedValue({ notification });

  notifications.onOpen(listener);
  await tap(notification);

  expect(listener).toHaveBeenCalledTimes(1);
});

test('a tap from before anyone listened waits for the first listener only', async () => {
  const laterListener = jest.fn();
  await tap(await showAlert(), BACKGROUND);

  notifications.onOpen(listener);
  notifications.onOpen(laterListener);

  expect(listener.mock.calls).toEqual([[ALERT.data]]);
  expect(laterListener).not.toHaveBeenCalled();
});

test('a later alert with the same id can be opened too', async () => {
  const now = jest.spyOn(Date, 'now').mockReturnValue(1_000);
  notifications.onOpen(listener);
  await tap(await showAlert());

  now.mockReturnValue(601_000);
  await tap(await showAlert());

  expect(listener).toHaveBeenCalledTimes(2);
});

test('swiping a notification away opens nothing', async () => {
  const detail = { notification: await showAlert() };
  notifications.onOpen(listener);

  await emitNative(FOREGROUND, { type: EventType.DISMISSED, detail });

  expect(listener).not.toHaveBeenCalled();
});

test('a listener that left hears nothing more', async () => {
  const unsubscribe = notifications.onOpen(listener);

  unsubscribe();
  await tap(await showAlert());

  expect(listener).not.toHaveBeenCalled();
});

test('clearing takes every notification away', async () => {
  await notifications.clear();

  expect(notifee.cancelAllNotifications).toHaveBeenCalled();
});
