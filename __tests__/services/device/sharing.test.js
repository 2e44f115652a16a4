import { Linking, Share } from 'react-native';

import { createSharing } from '../../../src/services/device/sharing';

test('text goes to the share sheet under its title', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});

  await createSharing().shareText({ title: 'Backup', text: '{"panels":[]}' });

  expect(share).toHaveBeenCalledWith(
    { title: 'Backup', message: '{"panels":[]}' },
    { subject: 'Backup', dialogTitle: 'Backup' },
  );
});

test('a link is handed to the phone', async () => {
  await createSharing().openLink('https://example.com/help');

  expect(Linking.openURL).toHaveBeenCalledWith('https://example.com/help');
});

test('a link that nothing can open rejects', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('No browser'));

  const opening = createSharing().openLink('https://example.com/help');

  await expect(opening).rejects.toThrow('No browser');
});
