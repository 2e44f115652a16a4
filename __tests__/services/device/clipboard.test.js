import { native } from './nativeModules';
import { createClipboard } from '../../../src/services/device/clipboard';

test('reads the copied text as it is', async () => {
  native.RNCClipboard.getString.mockResolvedValue(' copied\n');

  expect(await createClipboard().read()).toBe(' copied\n');
});
