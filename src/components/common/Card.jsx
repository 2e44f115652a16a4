import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { CARD_RADIUS, CARD_SHADOW, GAP, GUTTER } from '../../config/layout';

export default function Card({ title, style, children, ...props }) {
  const { colors } = useTheme();
  return (
    <View
      style={[styles.card, { backgroundColor: colors.surface }, style]}
      {...props}
    >
      {title ? (
        <Text
          role="heading"
          variant="titleMedium"
          style={[styles.title, { color: colors.primary }]}
        >
          {title}
        </Text>
      ) : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    borderRadius: CARD_RADIUS,
    padding: GUTTER,
    gap: GAP,
    boxShadow: CARD_SHADOW,
  },
  title: { fontWeight: '700' },
});
