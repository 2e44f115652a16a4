import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useChartTouch } from '../../hooks/charts/useChartTouch';

/** Holds a chart's layers: one picture to a screen reader, and `onTouch(x)` to a finger. */
export default function ChartSurface({ label, onTouch, children }) {
  const gesture = useChartTouch(({ x }) => onTouch(x));
  return (
    <GestureDetector gesture={gesture}>
      <View accessible role="img" aria-label={label} collapsable={false}>
        {children}
      </View>
    </GestureDetector>
  );
}
