import { LOGINS } from '../../dev/logins';
import { largeInstallation } from '../../dev/portal';
import { openPreview, signIn } from '../../test/browser';

let preview;

afterEach(() => preview.close());

test('3,000 readings can be searched while the list scrolls', async () => {
  const installations = [largeInstallation({ readings: 3000 })];
  preview = await openPreview({ portalOptions: { installations } });
  const { page, errors } = preview;
  await signIn(page, LOGINS.one);
  await page.getByRole('button', { name: 'Add panel' }).click();
  await page.mouse.move(200, 500);

  for (const query of [
    '',
    'zzz',
    '',
    'battery soc',
    '',
    'tank',
    'tank level',
  ]) {
    await page.mouse.wheel(0, 2500);
    await page.getByLabel('Search readings').fill(query);
  }

  await page
    .getByLabel(/^Tank: .*, Level$/)
    .first()
    .waitFor();
  expect(errors).toEqual([]);
});
