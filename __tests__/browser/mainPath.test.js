import { LOGINS } from '../../dev/logins';
import { VAN } from '../../dev/portal';
import { openPreview, signIn } from '../../test/browser';

let preview;

beforeEach(async () => {
  preview = await openPreview();
});

afterEach(() => preview?.close());

const button = (name, scope = preview.page) =>
  scope.getByRole('button', { name, exact: true });

const panelSaying = name => preview.page.getByTestId('panel').and(button(name));

test('an owner signs in, picks, discovers, adds a gauge and watches it move', async () => {
  const { page, portal, errors } = preview;
  await signIn(page, LOGINS.several);
  await page.getByText(VAN.name).click();
  await button('Add from discovery').click();
  await page.getByLabel('Search readings').fill('house state of charge');
  await button(/^Add/, page.getByTestId('reading-row').first()).click();
  await page.getByRole('radio', { name: 'Arc', exact: true }).click();
  await button('Save').click();
  await panelSaying('House charge, 82 %').waitFor();
  const gauge = await page
    .getByTestId('panel')
    .locator('canvas')
    .elementHandle();
  const before = await gauge.evaluate(canvas => canvas.toDataURL());

  portal.setValue(VAN.siteId, 'battery/256/Soc', 55);

  await panelSaying('House charge, 55 %').waitFor();
  await page.waitForFunction(
    ([canvas, old]) => canvas.toDataURL() !== old,
    [gauge, before],
  );
  expect(await page.getByTestId('status-pill').innerText()).toContain('Live');
  expect(errors).toEqual([]);
});

describe('a suggested dashboard on a 320 pt phone', () => {
  beforeEach(async () => {
    await preview.page.setViewportSize({ width: 320, height: 640 });
    await signIn(preview.page, LOGINS.one);
    await button('Suggest a dashboard').click();
    await panelSaying('House charge, 82 %').waitFor();
  });

  test('shows a long number whole', async () => {
    preview.portal.setValue(VAN.siteId, 'battery/256/Dc/0/Power', -12345);

    const hidden = await preview.page
      .getByText('-12345 W')
      .evaluate(text => text.scrollWidth - text.clientWidth);

    expect(hidden).toBe(0);
  });

  test('scrolls its last row clear of Add panel', async () => {
    const { page } = preview;
    const list = page.getByTestId('panel-list');
    const last = panelSaying(/^Inside, /);
    const scrollToEnd = () =>
      list.evaluate(view => {
        view.scrollTop = view.scrollHeight;
      });

    // The list learns its full height only as its last rows are drawn.
    await scrollToEnd();
    await last.waitFor();
    await scrollToEnd();

    const panel = await last.boundingBox();
    const add = await button('Add panel').boundingBox();
    expect(panel.y + panel.height).toBeLessThan(add.y);
  });
});
