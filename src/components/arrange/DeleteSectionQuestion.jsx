import { countOf } from '../../utils/countOf';
import Question from '../common/Question';

/** Asks what becomes of a section's panels. Without an `heir` they cannot move. */
export default function DeleteSectionQuestion({
  section,
  panelCount,
  heir,
  onDelete,
  onCancel,
}) {
  const size = countOf(panelCount, 'panel');
  const move = heir && {
    label: `Move to “${heir.name}”`,
    onPress: () => onDelete({ withPanels: false }),
  };
  const deleteToo = {
    label: panelCount === 1 ? 'Delete it too' : 'Delete them too',
    destructive: true,
    onPress: () => onDelete({ withPanels: true }),
  };

  return (
    <Question
      title={`Delete “${section.name}”?`}
      message={
        heir
          ? `It holds ${size}, which can move to “${heir.name}” or be deleted too.`
          : `It holds ${size}, and there is no other section to move to.`
      }
      answers={heir ? [move, deleteToo] : [deleteToo]}
      onCancel={onCancel}
    />
  );
}
