import { emitNative, native, settle } from './nativeModules';
import { AppRegistry } from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';

import { createBackground } from '../../../src/services/device/background';

const os = native.RNBackgroundFetch;
const background = createBackground();

/** Registers a task, and gives the function that Android would call. */
function registerHeadless(task) {
  const register = jest.spyOn(AppRegistry, 'registerHeadlessTask');
  register.mockImplementation(() => {});
  background.registerHeadless(task);
  const [, provideTask] = register.mock.lastCall;
  return provideTask();
}

test('asks for windows with a network, also after a close or a restart', async () => {
  const started = await background.start(jest.fn());

  expect(started).toBe(true);
  expect(os.configure.mock.lastCall[0]).toMatchObject({
    requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
    stopOnTerminate: false,
    startOnBoot: true,
    enableHeadless: true,
  });
});

test('says so when iOS denies background refresh', async () => {
  os.configure.mockRejectedValue(new Error('1'));

  expect(await background.start(jest.fn())).toBe(false);
});

test('says so when Android restricts background activity', async () => {
  os.status.mockResolvedValue(BackgroundFetch.STATUS_DENIED);

  expect(await background.start(jest.fn())).toBe(false);
});

test('a window is finished only once its task has ended', async () => {
  let endTask;
  await background.start(() => new Promise(resolve => (endTask = resolve)));
  await emitNative('fetch', { taskId: 'window', timeout: false });
  expect(os.finish).not.toHaveBeenCalled();

  endTask();
  await settle();

  expect(os.finish).toHaveBeenCalledWith('window');
});

test('a window that runs out is finished though its task hangs', async () => {
  await background.start(() => new Promise(() => {}));
  await emitNative('fetch', { taskId: 'window', timeout: false });

  await emitNative('fetch', { taskId: 'window', timeout: true });

  expect(os.finish).toHaveBeenCalledWith('window');
});

test('a headless task that fails still finishes its window', async () => {
  const run = registerHeadless(() => Promise.reject(new Error('No route')));

  await expect(run({ taskId: 'window' })).rejects.toThrow('No route');

  expect(os.finish).toHaveBeenCalledWith('window');
});

test('a headless timeout finishes the window without a second run', async () => {
  const task = jest.fn();
  const run = registerHeadless(task);

  await run({ taskId: 'window', timeout: true });

  expect(task).not.toHaveBeenCalled();
  expect(os.finish).toHaveBeenCalledWith('window');
});

test('stopping cancels the schedule', async () => {
  await background.stop();

  expect(os.stop).toHaveBeenCalled();
});
