import Choices from './Choices';
import FieldGroup from './FieldGroup';

/** `Choices` under their label, with `help` below. */
export default function LabelledChoices({ label, help, ...choices }) {
  return (
    <FieldGroup caption={label} help={help}>
      <Choices label={label} {...choices} />
    </FieldGroup>
  );
}
