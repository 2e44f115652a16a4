import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { GAP } from '../../config/layout';
import Glyph from './Glyph';

/** Says why there is nothing to show. Its children are what to do next. */
export default function EmptyState({ icon, title, message, children }) {
  const { colors } = useTheme();
  return (
    <View style={styles.block}>
      <View style={[styles.disc, { backgroundColor: colors.surface }]}>
        <Glyph name={icon} size={40} color={colors.secondary} />
      </View>
      <Text role="heading" variant="titleLarge" style={styles.title}>
        {title}
      </Text>
      <Text
        variant="bodyMedium"
        style={[styles.message, { color: colors.onSurfaceVariant }]}
      >
        {message}
      </Text>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  block: {
    alignItems: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 340,
    paddingVertical: 32,
    gap: GAP,
  },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 84,
    height: 84,
    borderRadius: 42,
  },
  title: { fontWeight: '700', textAlign: 'center' },
  message: { textAlign: 'center' },
  actions: { alignSelf: 'stretch', marginTop: 8, gap: GAP },
});
