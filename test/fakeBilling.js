import { createListeners } from '../dev/standIns/listeners';

export const PRICE = '€9.99';
export const PURCHASE_TOKEN = 'fake-purchase-token-7f3a';

const ANSWERS = ['purchased', 'cancelled', 'pending', 'failed'];

/**
 * An app store that sells the one upgrade. `record` holds three flags: `owned`
 * by the store account, `onPhone` once this install knows it, and `pending`.
 */
export function createFakeBilling(record = new Map()) {
  const listeners = createListeners();
  let nextAnswer = 'purchased';
  let reachable = true;

  function requireReachable() {
    if (!reachable) {
      throw new Error('The store cannot be reached');
    }
  }

  function grant() {
    record.delete('pending');
    record.set('owned', true);
    record.set('onPhone', true);
  }

  async function getEntitlement() {
    requireReachable();
    const unlimited = record.has('owned') && record.has('onPhone');
    return { unlimited, purchaseToken: unlimited ? PURCHASE_TOKEN : null };
  }

  return {
    async getPrice() {
      requireReachable();
      return PRICE;
    },
    async buy() {
      requireReachable();
      const outcome = nextAnswer;
      nextAnswer = 'purchased';
      switch (outcome) {
        case 'purchased':
          grant();
          return { outcome, purchaseToken: PURCHASE_TOKEN };
        case 'pending':
          record.set('pending', true);
          return { outcome };
        case 'cancelled':
          return { outcome };
        default:
          throw new Error('The payment was declined');
      }
    },
    async restore() {
      requireReachable();
      record.set('onPhone', true);
      return getEntitlement();
    },
    getEntitlement,
    onChange: listeners.add,

    // Controls
    answerNext(answer) {
      if (!ANSWERS.includes(answer)) {
        throw new Error(`The store answers one of: ${ANSWERS.join(', ')}`);
      }
      nextAnswer = answer;
    },
    approvePending() {
      if (!record.has('pending')) {
        throw new Error('No purchase is pending');
      }
      grant();
      listeners.emit();
    },
    refund() {
      record.delete('owned');
      listeners.emit();
    },
    setReachable(isReachable) {
      reachable = isReachable;
    },
    reinstall() {
      record.delete('onPhone');
    },
  };
}
