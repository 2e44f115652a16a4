import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import MutedText from '../common/MutedText';
import { BAND_OPACITY, LARGEST_TEXT_SCALE, LIMIT_LOOKS } from './marks';

/** Names the band, and each kind of limit that the chart shows. */
export default function ChartLegend({ colour, limits }) {
  const { colors } = useTheme();
  const looks = Object.entries(LIMIT_LOOKS)
    .filter(([level]) => limits.some(limit => limit.level === level))
    .map(([, look]) => look);

  return (
    <View aria-hidden style={styles.legend}>
      <Entry name="Low to high">
        <View style={[styles.band, { backgroundColor: colour }]} />
      </Entry>
      {looks.map(({ name, ink, dashes: [width, marginRight] }) => (
        <Entry key={name} name={name}>
          {[0, 1, 2].map(dash => (
            <View
              key={dash}
              style={[
                styles.dash,
                { width, marginRight, backgroundColor: colors[ink] },
              ]}
            />
          ))}
        </Entry>
      ))}
    </View>
  );
}

function Entry({ name, children }) {
  return (
    <View style={styles.entry}>
      <View style={styles.sample}>{children}</View>
      <MutedText variant="bodySmall" maxFontSizeMultiplier={LARGEST_TEXT_SCALE}>
        {name}
      </MutedText>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    marginTop: 10,
    columnGap: 12,
    rowGap: 2,
  },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  sample: { flexDirection: 'row', width: 18, overflow: 'hidden' },
  band: { flex: 1, height: 10, borderRadius: 2, opacity: BAND_OPACITY },
  dash: { height: 2 },
});
