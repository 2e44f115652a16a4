import { useServices } from './useRuntime';

const UNREADABLE =
  'The clipboard could not be read. Hold your finger in the field and choose Paste.';

/** Gives `paste()`, which ends in `onText(text)` or in `onProblem(message)`. */
export function usePaste(onText, onProblem) {
  const { clipboard } = useServices();
  return () => clipboard.read().then(onText, () => onProblem(UNREADABLE));
}
