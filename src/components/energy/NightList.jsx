import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { NIGHT_HOURS } from '../../utils/energy/nights';
import Card from '../common/Card';
import EmptyState from '../common/EmptyState';
import LoadFailure from '../common/LoadFailure';
import MutedText from '../common/MutedText';
import Placeholder from '../common/Placeholder';
import NightRow from './NightRow';
import OldReplyNotice from './OldReplyNotice';

/** The last seven nights in every state. `chargeNow` is null unless it is current. */
export default function NightList({ reply, chargeNow }) {
  const { colors } = useTheme();
  const { data: nights, isOld } = reply;
  const { start, dusk, end } = NIGHT_HOURS;
  const colour = isOld ? colors.outOfDate : colors.accent;

  if (reply.isLoading) {
    return <Placeholder rows={7} height={56} label="Loading nights" />;
  }
  if (!nights) {
    return <LoadFailure message={reply.error.message} onRetry={reply.retry} />;
  }
  if (nights.every(({ marks }) => marks.includes('empty'))) {
    return (
      <EmptyState
        icon="weather-night"
        title="No nights logged"
        message="The portal has no state of charge for the last seven nights. It needs a battery monitor, and a gateway that stays on overnight."
      />
    );
  }
  return (
    <>
      <OldReplyNotice reply={reply} />
      <Card title="Last seven nights">
        <View aria-hidden style={styles.legend}>
          <Key name="Evening → morning low" shape="span" colour={colour} />
          {chargeNow !== null && (
            <Key name="Charge now" shape="tick" colour={colors.onSurface} />
          )}
        </View>
        {nights.map(night => (
          <NightRow
            key={night.start}
            night={night}
            chargeNow={chargeNow}
            colour={colour}
          />
        ))}
      </Card>
      <MutedText variant="bodySmall" style={styles.method}>
        Evening is the highest charge from {start}:00 to {dusk}:00, and the low
        is the lowest from midnight to {end}:00, in the installation’s time.
        These are past nights, not a forecast.
      </MutedText>
    </>
  );
}

function Key({ name, shape, colour }) {
  return (
    <View style={styles.key}>
      <View style={[styles[shape], { backgroundColor: colour }]} />
      <MutedText variant="bodySmall" style={styles.keyName}>
        {name}
      </MutedText>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginTop: -6,
    columnGap: 16,
  },
  key: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: 6 },
  keyName: { flexShrink: 1 },
  span: { width: 16, height: 8, borderRadius: 4 },
  tick: { width: 2, height: 14 },
  method: { paddingHorizontal: 4 },
});
