import ActionButton from '../common/ActionButton';
import FootBar from '../layout/FootBar';

/** The screen's main action, with Undo beside it. */
export default function UndoBar({ onUndo, ...props }) {
  return (
    <FootBar {...props}>
      <ActionButton mode="text" icon="undo" disabled={!onUndo} onPress={onUndo}>
        Undo
      </ActionButton>
    </FootBar>
  );
}
