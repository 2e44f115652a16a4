import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';

/** The heading of a form, dialog, sheet or empty state. It is large already, so it grows less. */
export default function Title({ style, ...props }) {
  return (
    <Text
      role="heading"
      variant="titleLarge"
      maxFontSizeMultiplier={1.4}
      style={[styles.title, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  title: { fontWeight: '700' },
});
