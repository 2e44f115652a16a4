import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { GAP } from '../../config/layout';
import Glyph from '../common/Glyph';
import MutedText from '../common/MutedText';

export default function PlanHeading({ icon, title, children }) {
  const { colors } = useTheme();
  return (
    <View style={styles.heading}>
      <View style={[styles.disc, { backgroundColor: colors.primary }]}>
        <Glyph name={icon} size={26} color={colors.onPrimary} />
      </View>
      <View style={styles.words}>
        <Text role="heading" variant="titleMedium" style={styles.title}>
          {title}
        </Text>
        <MutedText>{children}</MutedText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', gap: GAP },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 48,
    height: 48,
    borderRadius: 24,
  },
  words: { flex: 1, justifyContent: 'center' },
  title: { fontWeight: '700' },
});
