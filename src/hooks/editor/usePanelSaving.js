import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useDispatch } from 'react-redux';
import { editDashboard } from '../../store/slices/dashboards';
import { saveFields, saveFieldsForFree } from '../../utils/panelPlacement';
import { useServices } from '../useRuntime';

/**
 * Saves a list of panels' fields as one change. When the gauge limit refuses
 * it, the change `isWaiting` for the Upgrade sheet's answer.
 */
export function usePanelSaving(onSaved) {
  const dispatch = useDispatch();
  const { haptics } = useServices();
  const [waiting, setWaiting] = useState(null);

  function saveWith(saveOne, edits) {
    Keyboard.dismiss();
    const isSaved = dispatch(
      editDashboard(dashboard => edits.reduce(saveOne, dashboard)),
    );
    setWaiting(isSaved ? null : edits);
    if (isSaved) {
      haptics.success();
      onSaved();
    }
  }

  function settle(answer) {
    if (answer === 'unlocked') {
      saveWith(saveFields, waiting);
    } else if (answer === 'free') {
      saveWith(saveFieldsForFree, waiting);
    } else {
      setWaiting(null);
    }
  }

  return {
    save: edits => saveWith(saveFields, edits),
    isWaiting: waiting !== null,
    settle,
  };
}
