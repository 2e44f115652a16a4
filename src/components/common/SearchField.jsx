import { StyleSheet } from 'react-native';
import { Searchbar, useTheme } from 'react-native-paper';
import { CARD_RADIUS } from '../../config/layout';

export default function SearchField({ label, ...props }) {
  const { colors } = useTheme();
  return (
    <Searchbar
      placeholder={label}
      accessibilityLabel={label}
      clearAccessibilityLabel="Clear search"
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={200}
      maxFontSizeMultiplier={1.5}
      style={[styles.bar, { backgroundColor: colors.surface }]}
      inputStyle={styles.input}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  bar: { borderRadius: CARD_RADIUS },
  input: { minHeight: 48 },
});
