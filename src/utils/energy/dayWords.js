import { countOf } from '../countOf';
import { formatNumber, NO_VALUE } from '../formatValue';
import { isPartial } from './days';

/** "0.64 kWh", "≈ 12.3 kWh", "240 kWh" or a dash. */
export function energyLabel({ kWh, isEstimate }) {
  if (kWh === null) {
    return NO_VALUE;
  }
  const decimals = [9.995, 99.95].filter(limit => kWh < limit).length;
  return `${isEstimate ? '≈ ' : ''}${formatNumber(kWh, decimals)} kWh`;
}

export function dayTitle(day) {
  const name = `${day.weekday} ${day.date}`;
  if (!day.isOver) {
    return `${name}, so far`;
  }
  return isPartial(day) ? `${name}, in part` : name;
}

export function gapNote({ missingHours }) {
  return `The portal has no log for ${countOf(missingHours, 'hour')} of this day, so its figures may be too low.`;
}

function spokenEnergy({ kWh, isEstimate }) {
  const about = isEstimate ? 'about ' : '';
  return kWh === null ? 'no data' : about + energyLabel({ kWh });
}

export function spokenDay(day) {
  const [solar, use] = [spokenEnergy(day.solar), spokenEnergy(day.use)];
  const figures = `${dayTitle(day)}: solar ${solar}, use ${use}`;
  return isPartial(day) ? `${figures}. ${gapNote(day)}` : figures;
}

/** Says how many of the days a total covers. */
export function coverageNote({ dayCount, partialCount }, days) {
  if (dayCount === 0) {
    return 'No data';
  }
  const covered =
    dayCount === days.length
      ? `Last ${dayCount} days`
      : `${dayCount} of ${days.length} days have data`;
  return partialCount > 0
    ? `${covered}, ${partialCount} only in part`
    : covered;
}
