import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { Dialog, Portal, Text } from 'react-native-paper';
import { GAP } from '../../config/layout';
import { useSectionForm } from '../../hooks/useSectionForm';
import { MAX_NAME_LENGTH } from '../../utils/panelSchema';
import ActionButton from '../common/ActionButton';
import FormField from '../common/FormField';

/**
 * Renames `section`, or adds one when there is none. Render it while it is
 * open. `onSaved(sectionId)` comes once the dashboard has changed.
 */
export default function SectionNameDialog({ section, onSaved, onCancel }) {
  const { control, submit } = useSectionForm(section, onSaved);

  return (
    <Portal>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {/* The dialog covers its parent, padding included, so it needs this one. */}
        <View style={styles.fill}>
          <Dialog visible onDismiss={onCancel} style={styles.dialog}>
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              <Text role="heading" variant="titleLarge">
                {section ? 'Rename section' : 'New section'}
              </Text>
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
            </ScrollView>
          </Dialog>
        </View>
      </KeyboardAvoidingView>
    </Portal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  dialog: {
    alignSelf: 'center',
    width: '88%',
    maxWidth: 420,
    maxHeight: '90%',
  },
  content: { paddingHorizontal: 24, paddingBottom: 20, gap: GAP },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: 8,
  },
});
