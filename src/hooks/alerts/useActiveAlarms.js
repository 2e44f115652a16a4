import { shallowEqual, useSelector } from 'react-redux';
import {
  selectAlarmStanding,
  selectOpenAlarms,
} from '../../store/alerts/selectors';
import { isWorse } from '../../utils/thresholds';

const mostUrgentFirst = (a, b) =>
  b.isConfirmed - a.isConfirmed ||
  isWorse(b.level, a.level) - isWorse(a.level, b.level) ||
  b.changedAt - a.changedAt;

/** The installation's own alarms: `[{key, level, title, detail, changedAt, isConfirmed}]`. */
export function useActiveAlarms(now) {
  const alarms = useSelector(selectOpenAlarms);
  const standings = useSelector(
    state => alarms.map(alarm => selectAlarmStanding(state, alarm, now)),
    shallowEqual,
  );
  return alarms
    .map((alarm, index) => ({
      ...alarm,
      isConfirmed: standings[index] === 'confirmed',
    }))
    .filter((alarm, index) => standings[index] !== 'gone')
    .sort(mostUrgentFirst);
}

export function useHasOpenAlarm() {
  return useSelector(state => selectOpenAlarms(state).length > 0);
}
