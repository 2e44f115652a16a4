import { useCallback } from 'react';
import { useDispatch } from 'react-redux';
import { editDashboard } from '../../store/slices/dashboards';
import { changeSection } from '../../utils/dashboardEdits';

/** Gives `toggle(section)`, which folds a section away or unfolds it. */
export function useSectionFold() {
  const dispatch = useDispatch();
  return useCallback(
    ({ id, collapsed }) =>
      dispatch(
        editDashboard(old => changeSection(old, id, { collapsed: !collapsed })),
      ),
    [dispatch],
  );
}
