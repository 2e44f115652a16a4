import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { selectStatus } from '../../store/selectors/status';
import { useRuntime } from '../useRuntime';

/** A list's refresh props. A pull asks for everything again, and spins until that settles. */
export function usePullToReconnect() {
  const { watcher } = useRuntime();
  const [isPulled, setPulled] = useState(false);
  const refreshing = useSelector(
    state => isPulled && selectStatus(state) === 'connecting',
  );

  useEffect(() => {
    if (isPulled && !refreshing) {
      setPulled(false);
    }
  }, [isPulled, refreshing]);

  function askAgain() {
    watcher.restart();
    setPulled(true);
  }

  return { refreshing, onRefresh: askAgain };
}
