import { StyleSheet } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { useSelector } from 'react-redux';
import { useNow } from '../../hooks/useNow';
import { selectMeasuredAt, selectStatus } from '../../store/selectors/status';
import { lastUpdateText } from '../../utils/statusWords';

// While Live the time moves with every heartbeat, and the words do not.
const selectShownTime = state =>
  selectStatus(state) === 'live' ? null : selectMeasuredAt(state);

export default function LastUpdate() {
  const { colors } = useTheme();
  const status = useSelector(selectStatus);
  const measuredAt = useSelector(selectShownTime);
  const now = useNow();

  return (
    <Text
      variant="bodySmall"
      maxFontSizeMultiplier={1.3}
      style={[styles.text, { color: colors.onHeroMuted }]}
    >
      {lastUpdateText(status, measuredAt, now)}
    </Text>
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
});
