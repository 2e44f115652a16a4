import Choices from '../common/Choices';
import FieldGroup from '../common/FieldGroup';

export default function LabelledChoices({ label, description, ...choices }) {
  return (
    <FieldGroup caption={label} help={description}>
      <Choices label={label} {...choices} />
    </FieldGroup>
  );
}
