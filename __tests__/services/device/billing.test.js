import { emitNative, native } from './nativeModules';
import { createBilling } from '../../../src/services/device/billing';

const store = native.StoreBilling;
const billing = createBilling();

test.each([
  ['getPrice', '59,00 kr'],
  ['buy', { outcome: 'purchased', purchaseToken: 'receipt' }],
  ['restore', { unlimited: true, purchaseToken: 'receipt' }],
  ['getEntitlement', { unlimited: true, purchaseToken: 'receipt' }],
])(
  "%s gives the store's answer about the one product",
  async (call, answer) => {
    store[call].mockResolvedValue(answer);

    expect(await billing[call]()).toEqual(answer);
    expect(store[call]).toHaveBeenCalledWith('unlimited_gauges');
  },
);

test('a store that cannot answer does not pass for "not bought"', async () => {
  store.getEntitlement.mockRejectedValue(new Error('Disconnected'));

  await expect(billing.getEntitlement()).rejects.toThrow('Disconnected');
});

test('a listener hears of changes until it leaves', async () => {
  const listener = jest.fn();
  const unsubscribe = billing.onChange(listener);

  await emitNative('entitlementChanged');
  unsubscribe();
  await emitNative('entitlementChanged');

  expect(listener).toHaveBeenCalledTimes(1);
});
