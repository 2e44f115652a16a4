import Notice from '../common/Notice';

const OUTCOMES = {
  cancelled: {
    tone: 'info',
    text: 'The purchase was cancelled. Nothing has changed.',
  },
  pending: {
    tone: 'warning',
    text: 'The purchase is pending. Your gauges unlock once the store approves it.',
  },
  buyFailed: {
    tone: 'critical',
    text: 'The purchase failed. Check your connection and payment method, then try again.',
  },
  notFound: {
    tone: 'warning',
    text: 'Nothing to restore: this store account has not bought the upgrade.',
  },
  restoreFailed: {
    tone: 'critical',
    text: 'The store could not check your purchases. Try again in a moment.',
  },
};

const OUTCOMES_ONCE_UNLOCKED = {
  restored: { tone: 'good', text: 'Your purchase is restored.' },
  restoreFailed: OUTCOMES.restoreFailed,
};

/** How the last Buy or Restore ended, for as long as that is still true. */
export default function PurchaseNotice({ outcome, isUnlimited }) {
  const notice = (isUnlimited ? OUTCOMES_ONCE_UNLOCKED : OUTCOMES)[outcome];
  return notice ? <Notice tone={notice.tone}>{notice.text}</Notice> : null;
}
