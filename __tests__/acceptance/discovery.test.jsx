import { openDiscovery, rowLabels } from '../../test/discovery';
import { type } from '../../test/openApp';

test('4: typing "tank" lists only tank readings', async () => {
  await openDiscovery();

  await type('Search readings', 'tank');

  expect(rowLabels()).toContain('Tank: Fresh water, Level');
  expect(rowLabels().filter(label => !label.startsWith('Tank:'))).toEqual([]);
});
