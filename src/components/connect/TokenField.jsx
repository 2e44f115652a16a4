import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton, TextInput } from 'react-native-paper';
import { TOUCH_TARGET } from '../../config/layout';
import FormField from '../common/FormField';

/** The masked token, with ways to paste it and to check it. */
export default function TokenField({ control, onPaste, onSubmit }) {
  const [isShown, setShown] = useState(false);

  return (
    <View style={styles.row}>
      <FormField
        control={control}
        name="token"
        label="Access token"
        secureTextEntry={!isShown}
        autoComplete="off"
        autoCapitalize="none"
        autoCorrect={false}
        spellCheck={false}
        enterKeyHint="go"
        onSubmitEditing={onSubmit}
        style={styles.field}
        right={
          <TextInput.Icon
            icon={isShown ? 'eye-off-outline' : 'eye-outline'}
            accessibilityLabel={isShown ? 'Hide token' : 'Show token'}
            forceTextInputFocus={false}
            onPress={() => setShown(!isShown)}
            style={styles.reveal}
          />
        }
      />
      <IconButton
        mode="contained-tonal"
        selected
        icon="content-paste"
        accessibilityLabel="Paste"
        onPress={onPaste}
        style={styles.paste}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 8 },
  field: { flex: 1 },
  reveal: { width: TOUCH_TARGET, height: TOUCH_TARGET },
  // Level with the field's outline, which starts below its label.
  paste: { width: 50, height: 50, margin: 0, marginTop: 6, borderRadius: 10 },
});
