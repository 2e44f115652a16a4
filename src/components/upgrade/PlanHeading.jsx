import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { GAP } from '../../config/layout';
import IconDisc from '../common/IconDisc';
import MutedText from '../common/MutedText';

export default function PlanHeading({ icon, title, children }) {
  const { colors } = useTheme();
  return (
    <View style={styles.block}>
      <View style={styles.heading}>
        <IconDisc
          name={icon}
          size={22}
          color={colors.onPrimary}
          diameter={40}
          ground={colors.primary}
        />
        <Text
          role="heading"
          variant="titleMedium"
          maxFontSizeMultiplier={1.75}
          style={[styles.title, { color: colors.primary }]}
        >
          {title}
        </Text>
      </View>
      <MutedText>{children}</MutedText>
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: 8 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: GAP },
  title: { flex: 1, fontWeight: '700' },
});
