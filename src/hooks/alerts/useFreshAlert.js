import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { SECOND } from '../../config/constants';
import { selectIsRejected } from '../../store/slices/connection';
import { isWorse } from '../../utils/thresholds';
import { useIsAppActive } from '../useIsAppActive';
import { useRuntime } from '../useRuntime';

const SHOWN_FOR = 8 * SECOND;

/**
 * The notice of the worst alert that fired in the open app a moment ago, else
 * null. A rejected token has a banner of its own.
 */
export function useFreshAlert() {
  const { notifier } = useRuntime();
  const isActive = useIsAppActive();
  const isRejected = useSelector(selectIsRejected);
  const [notice, setNotice] = useState(null);

  useEffect(() => {
    if (isActive) {
      return notifier.subscribe(next =>
        setNotice(shown => (isWorse(shown?.level, next.level) ? shown : next)),
      );
    }
    setNotice(null);
  }, [notifier, isActive]);

  useEffect(() => {
    if (notice) {
      const timer = setTimeout(() => setNotice(null), SHOWN_FOR);
      return () => clearTimeout(timer);
    }
  }, [notice]);

  return { notice: isRejected ? null : notice, dismiss: () => setNotice(null) };
}
