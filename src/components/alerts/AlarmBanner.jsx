import { useNavigation } from '@react-navigation/native';
import {
  useActiveAlarms,
  useHasOpenAlarm,
} from '../../hooks/alerts/useActiveAlarms';
import { useNow } from '../../hooks/useNow';
import Tappable from '../common/Tappable';
import AlarmCard from './AlarmCard';

/** The installation's most urgent alarm, leading to the rest. */
export default function AlarmBanner() {
  return useHasOpenAlarm() ? <MostUrgentAlarm /> : null;
}

function MostUrgentAlarm() {
  const navigation = useNavigation();
  const now = useNow();
  const [alarm, ...others] = useActiveAlarms(now);

  return alarm ? (
    <Tappable
      testID="alarm-banner"
      onPress={() => navigation.navigate('Alerts')}
    >
      <AlarmCard alarm={alarm} now={now} otherCount={others.length} leadsOn />
    </Tappable>
  ) : null;
}
