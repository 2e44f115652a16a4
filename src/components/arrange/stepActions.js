import { stepsFrom } from '../../utils/arrangement';

/** The props with which a screen reader sorts an item that others drag. */
export function stepActions(index, count, onPlace) {
  const steps = stepsFrom(index, count);
  return {
    accessibilityActions: steps.map(({ name, label }) => ({ name, label })),
    onAccessibilityAction({ nativeEvent: { actionName } }) {
      const step = steps.find(({ name }) => name === actionName);
      if (step) {
        onPlace(step.to);
      }
    },
  };
}
