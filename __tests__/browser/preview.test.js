import { openPreview } from '../../test/browser';

let preview;

afterEach(() => preview?.close());

async function buttonTextSize(options) {
  const { page, close } = await openPreview(options);
  return page
    .getByText('Test connection')
    .evaluate(label => parseFloat(getComputedStyle(label).fontSize))
    .finally(close);
}

test('fontScale enlarges text', async () => {
  const normal = await buttonTextSize();

  const large = await buttonTextSize({ fontScale: 1.5 });

  expect(large).toBe(normal * 1.5);
});

test('a click on the toast opens its notification', async () => {
  preview = await openPreview();
  const { page } = preview;
  await page.getByText('Test connection').waitFor();
  await page.evaluate(() => {
    const { notifications } = window.standIns;
    notifications.onOpen(data => {
      window.opened = data;
    });
    notifications.show({
      id: '1',
      title: 'House charge',
      body: '28 %',
      data: { panelId: 'house' },
    });
  });

  await page.getByRole('button', { name: 'Open notification' }).click();

  expect(await page.evaluate(() => window.opened)).toEqual({
    panelId: 'house',
  });
});
