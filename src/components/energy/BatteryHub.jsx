import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { batteryWords } from '../../utils/energy/flowWords';
import { gaugeFill } from '../../utils/gaugeScale';
import Card from '../common/Card';
import NumberText from '../common/NumberText';
import StateBadge from '../panels/StateBadge';
import { LARGEST_NUMBER_SCALE } from './looks';

const LARGEST_SCALE_IN_A_ROW = 1.3;
const CURRENT = {
  ground: 'hero',
  strong: 'onHero',
  muted: 'onHeroMuted',
};
const GREYED = {
  ground: 'outOfDateSurface',
  strong: 'outOfDate',
  muted: 'outOfDate',
};

/** The battery in the middle of the picture. */
export default function BatteryHub({ battery, now }) {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const isStacked = fontScale > LARGEST_SCALE_IN_A_ROW;
  const words = batteryWords(battery, now);
  const isCurrent = battery.presence === 'current';
  const look = isCurrent ? CURRENT : GREYED;
  const strong = { color: colors[look.strong] };
  const muted = { color: colors[look.muted] };
  const fill = { backgroundColor: muted.color };
  const filled = `${100 * gaugeFill(battery.charge ?? 0, 0, 100)}%`;

  return (
    <Card
      accessible
      aria-label={words.spoken}
      style={[styles.hub, { backgroundColor: colors[look.ground] }]}
    >
      <View style={!isStacked && styles.row}>
        <View>
          <Text variant="labelLarge" style={muted}>
            Battery
          </Text>
          <NumberText
            maxFontSizeMultiplier={LARGEST_NUMBER_SCALE}
            style={[styles.charge, strong]}
          >
            {words.charge}
          </NumberText>
        </View>
        <View style={!isStacked && styles.power}>
          <Text variant="labelLarge" style={muted}>
            {words.activity}
          </Text>
          <NumberText
            variant="headlineSmall"
            maxFontSizeMultiplier={LARGEST_NUMBER_SCALE}
            style={strong}
          >
            {words.power}
          </NumberText>
          <Text variant="bodySmall" style={[styles.volts, muted]}>
            {words.volts}
          </Text>
        </View>
      </View>
      {battery.charge !== null && (
        <View style={styles.bar}>
          <View style={[styles.track, fill]} />
          <View style={[styles.bar, fill, { width: filled }]} />
        </View>
      )}
      {(words.age !== null || !isCurrent) && (
        <View style={styles.row}>
          {!isCurrent && <StateBadge look={battery.presence} />}
          <Text variant="bodySmall" style={muted}>
            {words.age}
          </Text>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  hub: { paddingHorizontal: 20, paddingVertical: 18, borderRadius: 20 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  charge: { fontSize: 44, lineHeight: 52 },
  power: { flexGrow: 1, alignItems: 'flex-end' },
  volts: { fontVariant: ['tabular-nums'] },
  bar: { height: 10, borderRadius: 5, overflow: 'hidden' },
  track: { position: 'absolute', inset: 0, opacity: 0.22 },
});
