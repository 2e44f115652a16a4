import { DateTime } from 'luxon';

const MAX_LOG_ENTRIES = 1000;

/**
 * A report as the log keeps it. It holds its own words, so it still reads right
 * once its panel is gone. `readingId` marks an alarm heard from the device.
 */
export function toEntry(report, { at, state, isUnread }) {
  const { source, title, panelId = null, readingId = null } = report;
  const { value = null, detail = null } = report.tellsPosition ? {} : report;
  return {
    at,
    state,
    source,
    title,
    value,
    detail,
    panelId,
    readingId,
    isUnread,
  };
}

/**
 * The log, newest first, with more entries. What happens `now` goes on top even
 * if the clock was set back. What the portal reports late goes by its time.
 */
export function withEntries(entries, added, now) {
  const log = [...entries];
  for (const entry of added) {
    const place =
      entry.at < now ? log.findIndex(({ at }) => at <= entry.at) : 0;
    log.splice(place === -1 ? log.length : place, 0, entry);
  }
  return log.slice(0, MAX_LOG_ENTRIES);
}

/** An entry made within a hold time becomes unread once its panel notifies. */
export function withPanelUnread(entries, panelId) {
  const newest = entries.find(entry => entry.panelId === panelId);
  return entries.map(entry =>
    entry === newest ? { ...entry, isUnread: true } : entry,
  );
}

/** `filter` is 'all', a state or a source. */
export function filterEntries(entries, filter) {
  return entries.filter(({ state, source }) =>
    ['all', state, source].includes(filter),
  );
}

/** A list's rows: `{key, day}` before each day's `{key, entry}` rows. */
export function groupByDay(entries) {
  const rows = [];
  let day = null;
  for (const entry of entries) {
    if (!day || entry.at < day.start || entry.at > day.end) {
      day = dayAround(entry.at);
      rows.push({ key: `day-${entry.id}`, day: day.start });
    }
    rows.push({ key: `entry-${entry.id}`, entry });
  }
  return rows;
}

/** "Today", "Yesterday", or the date with its weekday. */
export function dayTitle(at, now) {
  const day = DateTime.fromMillis(at);
  const today = DateTime.fromMillis(now);
  if (day.hasSame(today, 'day')) {
    return 'Today';
  }
  return day.hasSame(today.minus({ days: 1 }), 'day')
    ? 'Yesterday'
    : day.toLocaleString(DateTime.DATE_MED_WITH_WEEKDAY);
}

function dayAround(at) {
  const time = DateTime.fromMillis(at);
  return {
    start: time.startOf('day').toMillis(),
    end: time.endOf('day').toMillis(),
  };
}
