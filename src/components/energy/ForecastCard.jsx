import { StyleSheet, View } from 'react-native';
import { useSolarForecast } from '../../hooks/energy/useEnergyHistory';
import { forecastAhead } from '../../utils/energy/forecast';
import Card from '../common/Card';
import MutedText from '../common/MutedText';
import Notice from '../common/Notice';
import Placeholder from '../common/Placeholder';
import ForecastDay from './ForecastDay';
import OldReplyNotice from './OldReplyNotice';

/** The portal's solar forecast, or a line saying that it has none. */
export default function ForecastCard() {
  const reply = useSolarForecast();

  if (reply.isLoading) {
    return <Placeholder height={170} label="Loading forecast" />;
  }
  if (!reply.data) {
    return (
      <Notice action="Load forecast" onAction={reply.retry}>
        The solar forecast did not load.
      </Notice>
    );
  }
  const days = forecastAhead(reply.data, reply.now);
  if (days.length === 0 && !reply.isOld) {
    return (
      <MutedText variant="bodySmall" style={styles.none}>
        The portal has no solar forecast for this installation.
      </MutedText>
    );
  }
  return (
    <Card title="Solar forecast">
      <OldReplyNotice reply={reply} />
      <View style={styles.days}>
        {days.map(day => (
          <ForecastDay key={day.name} day={day} isGreyed={reply.isOld} />
        ))}
      </View>
      <MutedText variant="bodySmall">
        The portal’s own estimate, hour by hour. Shade or a full battery gives
        less.
      </MutedText>
    </Card>
  );
}

const styles = StyleSheet.create({
  none: { textAlign: 'center' },
  days: { flexDirection: 'row', flexWrap: 'wrap', gap: 16 },
});
