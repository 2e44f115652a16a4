import { useController } from 'react-hook-form';
import { StyleSheet, TextInput as NativeInput, View } from 'react-native';
import { HelperText, TextInput, useTheme } from 'react-native-paper';
import { useAnnouncement } from '../../hooks/useAnnouncement';

// Paper cuts the top off a floating label that grows more. What is typed has room.
const MAX_LABEL_SCALE = 1.25;
const renderInput = props => (
  <NativeInput {...props} maxFontSizeMultiplier={1.75} />
);

/** An outlined input bound to a form, with its error or `help` below it. */
export default function FormField({
  control,
  name,
  label,
  help,
  style,
  ...props
}) {
  const { dark } = useTheme();
  const { field, fieldState } = useController({ control, name });
  const error = fieldState.error?.message;
  useAnnouncement(error);

  return (
    <View style={style}>
      <TextInput
        ref={field.ref}
        mode="outlined"
        label={label}
        accessibilityLabel={label}
        accessibilityHint={error ?? help}
        value={field.value}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        error={Boolean(error)}
        keyboardAppearance={dark ? 'dark' : 'light'}
        maxFontSizeMultiplier={MAX_LABEL_SCALE}
        render={renderInput}
        outlineStyle={styles.outline}
        {...props}
      />
      {error || help ? (
        <HelperText
          type={error ? 'error' : 'info'}
          accessibilityLiveRegion="polite"
          maxFontSizeMultiplier={2}
        >
          {error ?? help}
        </HelperText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  outline: { borderRadius: 10 },
});
