import { NativeEventEmitter, NativeModules } from 'react-native';

const PRODUCT_ID = 'unlimited_gauges';

/**
 * The one-time upgrade, through our own StoreBilling module in android/ and
 * ios/. Every call rejects when the store can't answer, so a failure never
 * reads as "not bought".
 */
export function createBilling() {
  const { StoreBilling } = NativeModules;
  const events = new NativeEventEmitter(StoreBilling);

  return {
    /** The price as the store writes it, such as "€4.99". */
    getPrice: () => StoreBilling.getPrice(PRODUCT_ID),

    /** `{outcome: 'purchased', purchaseToken}`, or 'cancelled' or 'pending'. */
    buy: () => StoreBilling.buy(PRODUCT_ID),

    /** `{unlimited, purchaseToken}`, without ever prompting the owner. */
    getEntitlement: () => StoreBilling.getEntitlement(PRODUCT_ID),

    /** As `getEntitlement`, but the store may ask the owner to sign in. */
    restore: () => StoreBilling.restore(PRODUCT_ID),

    /** Hears when to ask again, as after a late approval or a refund. */
    onChange(listener) {
      const subscription = events.addListener('entitlementChanged', () =>
        listener(),
      );
      return () => subscription.remove();
    },
  };
}
