import { useCallback, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { editDashboard, selectDashboard } from '../../store/slices/dashboards';
import { useServices } from '../useRuntime';

/**
 * The dashboard, and `arrange(edit, outcome)`, which saves an edit at once and
 * says its `outcome` to a screen reader. `undo` is null with nothing to take back.
 */
export function useArranging() {
  const dispatch = useDispatch();
  const { haptics } = useServices();
  const dashboard = useSelector(selectDashboard);
  const [changes, setChanges] = useState([]);

  const arrange = useCallback(
    (edit, outcome) => {
      function editAndRemember(before) {
        const after = edit(before);
        setChanges(earlier => [{ before, after, outcome }, ...earlier]);
        return after;
      }
      dispatch(editDashboard(editAndRemember));
      haptics.tap();
      AccessibilityInfo.announceForAccessibility(outcome);
    },
    [dispatch, haptics],
  );

  // Undoing must not also take back what another screen has changed since.
  const latest = changes[0]?.after === dashboard ? changes[0] : null;

  function undo() {
    dispatch(editDashboard(() => latest.before));
    setChanges(changes.slice(1));
    haptics.tap();
    AccessibilityInfo.announceForAccessibility('Undone');
  }

  return { dashboard, arrange, outcome: latest?.outcome, undo: latest && undo };
}
