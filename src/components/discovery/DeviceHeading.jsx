import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { CARD_RADIUS, GAP, GUTTER } from '../../config/layout';
import IconDisc from '../common/IconDisc';
import MutedText from '../common/MutedText';

/** The top of a device's card. */
export default function DeviceHeading({ device }) {
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="heading"
      style={[styles.heading, { backgroundColor: colors.surfaceVariant }]}
    >
      <IconDisc
        name={device.icon}
        color={colors.onPrimary}
        diameter={36}
        ground={colors.primary}
      />
      <View style={styles.words}>
        <Text
          variant="titleMedium"
          numberOfLines={2}
          maxFontSizeMultiplier={1.5}
          style={styles.name}
        >
          {device.name}
        </Text>
        <MutedText variant="bodySmall" maxFontSizeMultiplier={1.5}>
          {device.typeName} · instance {device.instance}
        </MutedText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: GUTTER,
    paddingVertical: 8,
    gap: GAP,
    borderTopLeftRadius: CARD_RADIUS,
    borderTopRightRadius: CARD_RADIUS,
  },
  words: { flex: 1 },
  name: { fontWeight: '700' },
});
