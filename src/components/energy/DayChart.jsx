import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useCardWidth } from '../../hooks/layout/useCardWidth';
import { useTextScale } from '../../hooks/layout/useTextScale';
import { barLayout, dayAt } from '../../utils/energy/barLayout';
import { isPartial } from '../../utils/energy/days';
import { gapNote } from '../../utils/energy/dayWords';
import AxisLabels from '../charts/AxisLabels';
import ChartSurface from '../charts/ChartSurface';
import { LARGEST_TEXT_SCALE } from '../charts/marks';
import IconLine from '../common/IconLine';
import MutedText from '../common/MutedText';
import DayBars from './DayBars';
import DayReadout from './DayReadout';

const HEIGHT = 200;

/** A pair of bars for each day. A tap, a drag or the arrows choose the day to read. */
export default function DayChart({ days, isGreyed }) {
  const { colors } = useTheme();
  const width = useCardWidth();
  const textScale = useTextScale(LARGEST_TEXT_SCALE);
  const layout = useMemo(
    () => barLayout(days, { width, height: HEIGHT, textScale }),
    [days, width, textScale],
  );

  const [chosen, setChosen] = useState(days.length - 1);
  const highlight = {
    left: layout.slot(chosen),
    width: layout.slot.bandwidth(),
    height: layout.plot.bottom + 5,
    backgroundColor: colors.surfaceVariant,
    borderColor: colors.primary,
  };

  return (
    <>
      <DayReadout
        day={days[chosen]}
        isGreyed={isGreyed}
        onEarlier={chosen > 0 ? () => setChosen(chosen - 1) : null}
        onLater={chosen < days.length - 1 ? () => setChosen(chosen + 1) : null}
      />
      <ChartSurface
        label={`Bars of solar yield and use for ${days.length} days`}
        onTouch={x => setChosen(dayAt(layout, x))}
      >
        <View style={[styles.highlight, highlight]} />
        <DayBars layout={layout} isGreyed={isGreyed} />
        <AxisLabels layout={layout} />
      </ChartSurface>
      {isPartial(days[chosen]) && (
        <IconLine icon="alert" ink="warning">
          {gapNote(days[chosen])}
        </IconLine>
      )}
      {days.some(isPartial) && (
        <MutedText variant="bodySmall">
          Faint bars mark a day that was logged only in part.
        </MutedText>
      )}
      {layout.blanks.length > 0 && (
        <MutedText variant="bodySmall">
          A cross marks a day without data.
        </MutedText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  highlight: {
    position: 'absolute',
    borderTopLeftRadius: 6,
    borderTopRightRadius: 6,
    borderBottomWidth: 3,
  },
});
