import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import Glyph from './Glyph';

/** A sentence after an icon. `ink` is the icon's colour by its name in the theme. */
export default function IconLine({ icon, ink = 'secondary', children }) {
  const { colors } = useTheme();
  return (
    <View style={styles.line}>
      <Glyph name={icon} color={colors[ink]} />
      <Text variant="bodyMedium" style={styles.words}>
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: 10 },
  words: { flex: 1 },
});
