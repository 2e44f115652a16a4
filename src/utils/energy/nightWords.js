import { countOf } from '../countOf';
import { NO_VALUE } from '../formatValue';
import { chargeLabel } from './flowWords';
import { changeOf } from './nights';

/** The word and icon of each mark that a night can have. */
export const NIGHT_MARKS = {
  shore: { word: 'Shore power', icon: 'power-plug' },
  generator: { word: 'Generator', icon: 'generator-portable' },
  charged: { word: 'Charged', icon: 'battery-charging' },
  full: { word: 'Stayed full', icon: 'battery' },
  gap: { word: 'Gap in data', icon: 'alert', isDoubt: true },
  empty: { word: 'No data', icon: 'alert', isDoubt: true },
  unfinished: { word: 'So far', icon: 'clock-outline' },
};

/** "85 % → 60 %", or one dash with both ends missing. */
export function chargesLabel({ evening, low }) {
  return evening === null && low === null
    ? NO_VALUE
    : `${chargeLabel(evening)} → ${chargeLabel(low)}`;
}

/** "Down 14 points", "Up 3 points", "No change", or null with an end missing. */
export function changeLabel(night) {
  const change = changeOf(night);
  if (change === null) {
    return null;
  }
  return change === 0
    ? 'No change'
    : `${change < 0 ? 'Down' : 'Up'} ${countOf(Math.abs(change), 'point')}`;
}

/** `unaidedDrops` as a figure's `{value, unit, note}`. */
export function dropWords({ least, most, count }) {
  return {
    value: least === most ? `${most}` : `${least}–${most}`,
    unit: most === 1 ? 'point' : 'points',
    note: `${countOf(count, 'night')} on battery`,
  };
}

export function spokenNight(night) {
  const charge = percent =>
    percent === null ? 'unknown' : chargeLabel(percent);
  return [
    `Night of ${night.weekday} ${night.date}`,
    `evening ${charge(night.evening)}`,
    `morning low ${charge(night.low)}`,
    changeLabel(night)?.toLowerCase(),
    ...night.marks.map(mark => NIGHT_MARKS[mark].word.toLowerCase()),
  ]
    .filter(Boolean)
    .join(', ');
}
