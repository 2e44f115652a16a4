import { createStandIns } from '../../../dev/standIns';

test('a tap before any listener is delivered once, to the first', () => {
  const { notifications } = createStandIns();
  const listener = jest.fn();
  notifications.tap({ data: { panelId: 'house' } });

  notifications.onOpen(listener)();
  notifications.onOpen(listener);

  expect(listener.mock.calls).toEqual([[{ panelId: 'house' }]]);
});

test('a storage failure waits for its key and happens once', async () => {
  const { storage } = createStandIns();
  storage.failNextRead('dash');

  const reads = await Promise.allSettled(
    ['settings', 'dashboards', 'dashboards'].map(storage.getItem),
  );

  expect(reads.map(read => read.status)).toEqual([
    'fulfilled',
    'rejected',
    'fulfilled',
  ]);
});

test('after a reinstall a purchase is unknown until it is restored', async () => {
  const { billing } = createStandIns();
  await billing.buy();

  billing.reinstall();

  expect(await billing.getEntitlement()).toMatchObject({ unlimited: false });
  expect(await billing.restore()).toMatchObject({ unlimited: true });
});

test('a refunded purchase cannot be restored', async () => {
  const { billing } = createStandIns();
  await billing.buy();

  billing.refund();

  expect(await billing.restore()).toEqual({
    unlimited: false,
    purchaseToken: null,
  });
});
