import { StyleSheet, View } from 'react-native';
import { useSectionForm } from '../../hooks/arrange/useSectionForm';
import { MAX_NAME_LENGTH } from '../../utils/panelSchema';
import ActionButton from '../common/ActionButton';
import FormField from '../common/FormField';
import Popup from '../common/Popup';

/**
 * Renames `section`, or adds one when there is none. Render it while it is
 * open. `onSaved(sectionId)` comes once the dashboard has changed.
 */
export default function SectionNameDialog({ section, onSaved, onCancel }) {
  const { control, submit } = useSectionForm(section, onSaved);

  return (
    <Popup
      title={section ? 'Rename section' : 'New section'}
      onDismiss={onCancel}
    >
      <FormField
        control={control}
        name="name"
        label="Section name"
        help={`Up to ${MAX_NAME_LENGTH} characters`}
        autoFocus
        enterKeyHint="done"
        submitBehavior="submit"
        onSubmitEditing={submit}
      />
      <View style={styles.buttons}>
        <ActionButton mode="text" onPress={onCancel}>
          Cancel
        </ActionButton>
        <ActionButton onPress={submit}>
          {section ? 'Rename' : 'Create'}
        </ActionButton>
      </View>
    </Popup>
  );
}

const styles = StyleSheet.create({
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: 8,
  },
});
