import { native } from './nativeModules';
import { createKeystore } from '../../../src/services/device/keystore';

const keychain = native.RNKeychainManager;
const keystore = createKeystore();

test('keeps each secret under its own name', async () => {
  await keystore.set('token', 'first');
  await keystore.set('purchase', 'second');

  expect(await keystore.get('token')).toBe('first');
  expect(await keystore.get('purchase')).toBe('second');
});

test('a removed secret reads as null', async () => {
  await keystore.set('token', 'secret');

  await keystore.remove('token');

  expect(await keystore.get('token')).toBeNull();
});

test('a secret stays on this phone and is readable behind the lock screen', async () => {
  await keystore.set('token', 'secret');

  const [options] = keychain.setGenericPasswordForOptions.mock.lastCall;
  expect(options).toMatchObject({
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

test('a locked keystore rejects, and does not pass for an empty one', async () => {
  keychain.getGenericPasswordForOptions.mockRejectedValue(new Error('Locked'));

  await expect(keystore.get('token')).rejects.toThrow('Locked');
});

test('a save that the keystore declines rejects', async () => {
  keychain.setGenericPasswordForOptions.mockResolvedValue(false);

  await expect(keystore.set('token', 'secret')).rejects.toThrow('did not save');
});
