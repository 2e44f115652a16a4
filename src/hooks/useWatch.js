import { useEffect, useId } from 'react';
import { useDispatch } from 'react-redux';
import { watchEnded, watchSet } from '../store/slices/session';

/** Keeps these readings current for as long as the component is mounted. */
export function useWatch(readingIds) {
  const dispatch = useDispatch();
  const askerId = useId();
  const listed = JSON.stringify(readingIds);

  useEffect(() => {
    dispatch(watchSet({ askerId, readingIds: JSON.parse(listed) }));
  }, [dispatch, askerId, listed]);

  useEffect(() => () => dispatch(watchEnded(askerId)), [dispatch, askerId]);
}
