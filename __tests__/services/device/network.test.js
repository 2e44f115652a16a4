import { emitNative, settle } from './nativeModules';
import { createNetwork } from '../../../src/services/device/network';

const report = isConnected =>
  emitNative('netInfo.networkStatusDidChange', { isConnected });

async function listen() {
  const listener = jest.fn();
  const unsubscribe = createNetwork().subscribe(listener);
  await settle();
  return { listener, unsubscribe };
}

afterEach(() => jest.restoreAllMocks());

test('a new listener hears the current state', async () => {
  const { listener } = await listen();

  expect(listener).toHaveBeenLastCalledWith(true);
});

test('a listener hears that the network is gone', async () => {
  const { listener } = await listen();

  await report(false);

  expect(listener).toHaveBeenLastCalledWith(false);
});

test('an unknown state is not offline', async () => {
  const { listener } = await listen();
  await report(false);

  await report(null);

  expect(listener).toHaveBeenLastCalledWith(true);
});

test('a listener that left hears nothing more', async () => {
  const { listener, unsubscribe } = await listen();

  unsubscribe();
  await report(false);

  expect(listener).not.toHaveBeenCalledWith(false);
});

test('calls no server to learn the state', async () => {
  const fetch = jest.spyOn(global, 'fetch').mockResolvedValue({ status: 204 });

  await listen();

  expect(fetch).not.toHaveBeenCalled();
});
