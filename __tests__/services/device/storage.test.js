import { native } from './nativeModules';
import { createStorage } from '../../../src/services/device/storage';

test('reads back the text that it saved', async () => {
  const storage = createStorage();

  await storage.setItem('settings', '{"theme":"dark"}');

  expect(await storage.getItem('settings')).toBe('{"theme":"dark"}');
});

test('opens the database that installed apps have their data in', async () => {
  await createStorage().getAllKeys();

  expect(native.RNAsyncStorage.getKeys).toHaveBeenCalledWith('driftwatt');
});
