import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { HelperText, TextInput } from 'react-native-paper';

/** An outlined input bound to a form, with its error or `help` below it. */
export default function FormField({
  control,
  name,
  label,
  help,
  style,
  ...props
}) {
  const { field, fieldState } = useController({ control, name });
  const error = fieldState.error?.message;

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
        outlineStyle={styles.outline}
        {...props}
      />
      {error || help ? (
        <HelperText
          type={error ? 'error' : 'info'}
          aria-live="polite"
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
