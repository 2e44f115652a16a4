import { LOGINS } from '../../dev/logins';
import { BOAT, CABIN, VAN } from '../../dev/portal';
import { openPreview, signIn } from '../../test/browser';

let preview;

beforeEach(async () => {
  preview = await openPreview();
});

afterEach(() => preview?.close());

const visibleText = () => preview.page.locator('#root').innerText();

test('an account with several installations lists them by name', async () => {
  const { page } = preview;

  await signIn(page, LOGINS.several);
  await page.getByText(CABIN.name).waitFor();

  expect(await visibleText()).toContain(VAN.name);
  expect(await visibleText()).toContain(BOAT.name);
});

test('an account with one installation goes live without an error', async () => {
  const { page, errors } = preview;

  await signIn(page, LOGINS.one);
  await page.getByText(/^live$/i).waitFor();

  expect(errors).toEqual([]);
});

test('a wrong token is rejected on the Connect screen', async () => {
  const { page } = preview;

  await signIn(page, { ...LOGINS.one, token: 'not-a-token' });
  await page.getByText('Token or e-mail rejected').waitFor();

  expect(await visibleText()).toContain('Test connection');
});

test('a reload keeps the sign-in', async () => {
  const { page } = preview;
  await signIn(page, LOGINS.one);
  await page.getByText('No panels yet').waitFor();

  await page.reload();
  await page.getByText('No panels yet').waitFor();

  expect(await visibleText()).toContain(VAN.name);
});
