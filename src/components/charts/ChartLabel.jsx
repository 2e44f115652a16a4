import { StyleSheet } from 'react-native';
import { LABEL_HEIGHT } from '../../utils/chart/layout';
import MutedText from '../common/MutedText';
import { LARGEST_TEXT_SCALE } from './marks';

/** One line of small words beside a plot. */
export default function ChartLabel({ style, children }) {
  return (
    <MutedText
      numberOfLines={1}
      maxFontSizeMultiplier={LARGEST_TEXT_SCALE}
      style={[styles.label, style]}
    >
      {children}
    </MutedText>
  );
}

const styles = StyleSheet.create({
  label: {
    fontSize: 11,
    lineHeight: LABEL_HEIGHT,
    letterSpacing: 0,
    fontVariant: ['tabular-nums'],
  },
});
