import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { valueLabel } from '../../utils/formatValue';
import MutedText from '../common/MutedText';
import NumberText from '../common/NumberText';

const FIGURES = { lowest: 'Lowest', mean: 'Mean', highest: 'Highest' };

export default function ChartFigures({ series, info, panel }) {
  const { colors } = useTheme();

  return (
    <View style={styles.figures}>
      {Object.entries(FIGURES).map(([figure, name]) => {
        const value = valueLabel(series[figure], info, panel);
        return (
          <View
            key={figure}
            accessible
            aria-label={`${name} ${value}`}
            style={[styles.figure, { backgroundColor: colors.raised }]}
          >
            <MutedText variant="bodySmall">{name}</MutedText>
            <NumberText variant="titleMedium">{value}</NumberText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  figure: {
    flexGrow: 1,
    alignItems: 'center',
    minWidth: '30%',
    paddingHorizontal: 6,
    paddingVertical: 8,
    borderRadius: 10,
  },
});
