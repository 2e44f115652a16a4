import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

/**
 * Holds back every way of leaving a screen while it `hasChanges`, until the
 * owner has answered. `finish()` returns to the Dashboard without asking.
 */
export function useLeaveGuard(hasChanges) {
  const navigation = useNavigation();
  const [heldAction, setHeldAction] = useState(null);
  const [isFinished, setIsFinished] = useState(false);

  usePreventRemove(hasChanges && !isFinished, ({ data }) => {
    Keyboard.dismiss();
    setHeldAction(data.action);
  });

  // The guard lifts with a render, so leaving has to wait for one.
  useEffect(() => {
    if (isFinished) {
      navigation.popTo('Dashboard');
    }
  }, [isFinished, navigation]);

  function leave() {
    setHeldAction(null);
    navigation.dispatch(heldAction);
  }

  return {
    isAsking: heldAction !== null,
    stay: () => setHeldAction(null),
    leave,
    finish: () => setIsFinished(true),
  };
}
