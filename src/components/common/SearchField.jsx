import { StyleSheet, TextInput, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { CARD_RADIUS, GAP } from '../../config/layout';
import Glyph from './Glyph';
import Tappable from './Tappable';

const HEIGHT = 48;

/** Paper's search bar gives a screen reader two buttons that do nothing. */
export default function SearchField({ label, value, onChangeText }) {
  const { colors, dark } = useTheme();
  const fill = {
    backgroundColor: colors.surface,
    borderColor: colors.heroOutline,
  };

  return (
    <View style={[styles.bar, fill]}>
      <Glyph name="magnify" size={24} color={colors.onSurfaceVariant} />
      <TextInput
        role="searchbox"
        accessibilityLabel={label}
        placeholder={label}
        placeholderTextColor={colors.onSurfaceVariant}
        selectionColor={colors.accent}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        disableFullscreenUI
        enterKeyHint="search"
        keyboardAppearance={dark ? 'dark' : 'light'}
        maxLength={200}
        maxFontSizeMultiplier={1.5}
        style={[styles.input, { color: colors.onSurface }]}
      />
      {value ? (
        <Tappable
          aria-label="Clear search"
          onPress={() => onChangeText('')}
          style={styles.clear}
        >
          <Glyph name="close" size={24} color={colors.onSurfaceVariant} />
        </Tappable>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: GAP,
    borderWidth: 1,
    borderRadius: CARD_RADIUS,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: HEIGHT,
    paddingHorizontal: GAP,
    fontSize: 16,
  },
  clear: {
    alignItems: 'center',
    justifyContent: 'center',
    width: HEIGHT,
    height: HEIGHT,
  },
});
