import { useMemo } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import { createPanelSelector } from '../../store/selectors/panels';

/**
 * A panel's `condition`, `{presence, level, measuredAt}`, which a live value
 * seldom changes, and the `selectView` by which its parts follow the value.
 */
export function usePanelView(panel) {
  const selectView = useMemo(() => createPanelSelector(panel), [panel]);
  const condition = useSelector(
    state => selectView(state).condition,
    shallowEqual,
  );
  return { condition, selectView };
}
