import { useTheme } from 'react-native-paper';
import { formatAge, formatClock } from '../../utils/formatTime';
import Card from '../common/Card';
import MutedText from '../common/MutedText';
import Notice from '../common/Notice';
import Placeholder from '../common/Placeholder';
import Conditions from './Conditions';

/** The `weather` of `useSky` at a `place`, which is missing without any position. */
export default function WeatherCard({ place, weather, units, now }) {
  const { colors } = useTheme();
  const { report, isOld, hasFailed, retry } = weather;

  if (!place) {
    return <Notice>The weather shows once either position is known.</Notice>;
  }
  return (
    <Card
      title={
        place.id === 'phone'
          ? 'Weather where you are'
          : `Weather at ${place.title}`
      }
      style={isOld && { backgroundColor: colors.outOfDateSurface }}
    >
      {report && (
        <>
          <Conditions report={report} units={units} isOld={isOld} />
          <MutedText>
            {isOld ? 'Out of date: reported' : 'Reported'} at{' '}
            {formatClock(report.at)}, {formatAge(report.at, now)}
          </MutedText>
        </>
      )}
      {!report && !hasFailed && (
        <Placeholder height={112} label="Loading the weather" />
      )}
      {hasFailed && (
        <Notice tone="warning" action="Try again" onAction={retry}>
          The latest weather could not be loaded.
        </Notice>
      )}
    </Card>
  );
}
