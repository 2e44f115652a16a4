import { DAY, floorTo, MINUTE } from './numbers';

const FIRST_ID = 70001;

/** The alarms that the portal keeps for a site. Times are in milliseconds. */
export function createAlarmLog({ pastAlarms = [], now }) {
  const entries = [];

  function raise({ started = now(), cleared = null, ...alarm }) {
    const id = FIRST_ID + entries.length;
    entries.push({ ...alarm, id, started, cleared });
    return id;
  }

  function clear(id) {
    const entry = entries.find(each => each.id === id);
    if (!entry) {
      throw new Error(`The alarm log has no entry ${id}`);
    }
    entry.cleared = now();
  }

  pastAlarms.forEach(({ daysAgo, minutes, ...alarm }) => {
    const started = floorTo(now(), DAY) - daysAgo * DAY;
    raise({ ...alarm, started, cleared: started + minutes * MINUTE });
  });

  return { entries, raise, clear };
}
