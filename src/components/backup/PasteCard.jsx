import { StyleSheet, View } from 'react-native';
import { GAP } from '../../config/layout';
import ActionButton from '../common/ActionButton';
import Card from '../common/Card';
import FormField from '../common/FormField';
import MutedText from '../common/MutedText';

export default function PasteCard({ control, onPaste, onSubmit }) {
  return (
    <Card title="Restore">
      <MutedText>
        Paste a whole backup message, from any phone or installation. You see
        what it will do before anything changes.
      </MutedText>
      <FormField
        control={control}
        name="text"
        label="Backup text"
        multiline
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        contentStyle={styles.text}
      />
      <View style={styles.buttons}>
        <ActionButton
          mode="contained-tonal"
          icon="content-paste"
          style={styles.button}
          onPress={onPaste}
        >
          Paste
        </ActionButton>
        <ActionButton style={styles.button} onPress={onSubmit}>
          Review
        </ActionButton>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  // Margins, so that scrolled text does not run under the label.
  text: {
    height: 80,
    marginVertical: GAP,
    paddingTop: 0,
    paddingBottom: 0,
    fontSize: 13,
  },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP },
  button: { flexGrow: 1 },
});
