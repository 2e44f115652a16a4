import { formatNumber, NO_VALUE } from '../formatValue';

/** "0.64 kWh", "≈ 12.3 kWh", "240 kWh" or a dash. */
export function energyLabel({ kWh, isEstimate }) {
  if (kWh === null) {
    return NO_VALUE;
  }
  const decimals = [9.995, 99.95].filter(limit => kWh < limit).length;
  return `${isEstimate ? '≈ ' : ''}${formatNumber(kWh, decimals)} kWh`;
}

export function dayTitle({ weekday, date, isOver }) {
  return `${weekday} ${date}${isOver ? '' : ', so far'}`;
}

function spokenEnergy({ kWh, isEstimate }) {
  const about = isEstimate ? 'about ' : '';
  return kWh === null ? 'no data' : about + energyLabel({ kWh });
}

export function spokenDay(day) {
  const [solar, use] = [spokenEnergy(day.solar), spokenEnergy(day.use)];
  return `${dayTitle(day)}: solar ${solar}, use ${use}`;
}

/** Says how many of the days a total covers. */
export function coverageNote({ dayCount }, days) {
  if (dayCount === 0) {
    return 'No data';
  }
  return dayCount === days.length
    ? `Last ${dayCount} days`
    : `${dayCount} of ${days.length} days have data`;
}
