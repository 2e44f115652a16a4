import { LOGINS } from '../../dev/logins';
import { openPreview, signIn } from '../../test/browser';

let preview;

beforeEach(async () => {
  preview = await openPreview();
});

afterEach(() => preview?.close());

async function openEnergy(page) {
  await signIn(page, LOGINS.one);
  await page.getByRole('button', { name: 'More options' }).click();
  await page.getByRole('menuitem', { name: 'Energy' }).click();
  await page.getByLabel('Solar, 240 W').waitFor();
}

test('power moves along its wire by an animation that needs no script', async () => {
  const { page, errors } = preview;

  await openEnergy(page);

  const states = await page
    .getByTestId('spark')
    .first()
    .evaluate(spark => spark.getAnimations().map(each => each.playState));
  expect(states).toEqual(['running']);
  expect(errors).toEqual([]);
});

test('nothing moves when the phone asks for less motion', async () => {
  const { page } = preview;
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await page.reload();

  await openEnergy(page);

  expect(await page.getByTestId('spark').count()).toBe(0);
});
