import { HOUR } from '../../config/constants';
import { clamp, sum } from '../arithmetic';
import { within } from './calendar';

/**
 * The days of a forecast that are not over, as `{name, kWh, bars}`. `kWh` is
 * what is still to come, and a bar's `share` is of the best hour of all days.
 */
export function forecastAhead(days, now) {
  const ahead = days.filter(({ end, hours }) => end > now && hours.length > 0);
  const energies = ahead.flatMap(({ hours }) => hours.map(({ kWh }) => kWh));
  const best = Math.max(...energies);
  const shareLeft = at => clamp((at + HOUR - now) / HOUR, 0, 1);

  return ahead.map(day => ({
    name: day.start <= now ? 'Rest of today' : 'Tomorrow',
    kWh: sum(day.hours.map(({ at, kWh }) => kWh * shareLeft(at))),
    bars: barsOf(day, best, now),
  }));
}

function barsOf({ start, end, hours }, best, now) {
  return Array.from({ length: Math.ceil((end - start) / HOUR) }, (_, index) => {
    const at = start + index * HOUR;
    const [hour] = within(hours, { start: at, end: at + HOUR });
    const share = hour?.kWh > 0 ? hour.kWh / best : 0;
    return { at, share, isPast: at + HOUR <= now };
  });
}
