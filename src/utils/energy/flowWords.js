import { formatValueAge } from '../formatTime';
import { formatNumber, NO_VALUE } from '../formatValue';
import { LOOKS } from '../panelWords';

// Meters at rest wander around zero by a watt or two.
const IDLE_WATTS = 3;
const UNPLUGGABLE = ['shore', 'generator'];
const MISSING_WORDS = {
  unavailable: LOOKS.unavailable.word,
  waiting: LOOKS.waiting.word,
};

/** 1 while power goes a part's usual way, -1 while it goes back, else 0. */
export function directionOf(watts) {
  return Math.abs(watts) >= IDLE_WATTS ? Math.sign(watts) : 0;
}

/** "240 W", "3.83 kW" or a dash. Words and arrows give the direction. */
function powerLabel(watts) {
  if (watts === null) {
    return NO_VALUE;
  }
  const size = Math.round(Math.abs(watts));
  return size < 1000
    ? `${size} W`
    : `${formatNumber(size / 1000, size < 9995 ? 2 : 1)} kW`;
}

export function chargeLabel(percent) {
  return percent === null ? NO_VALUE : `${formatNumber(percent)} %`;
}

const spoken = (...phrases) => phrases.filter(Boolean).join(', ');

const ageOf = ({ measuredAt }, now) =>
  measuredAt === null ? null : formatValueAge(measuredAt, now);

const doubtOf = ({ presence }) =>
  presence === 'outOfDate' ? 'out of date' : null;

function noteOf({ id, value, presence, isNone, isEstimate }, isLoad) {
  if (value === null) {
    const isUnplugged = isNone && UNPLUGGABLE.includes(id);
    return MISSING_WORDS[presence] ?? (isUnplugged ? 'Not in use' : 'No value');
  }
  if (directionOf(value) < 0) {
    const taking = id === 'shore' ? 'Exporting' : 'Drawing';
    return isLoad ? 'Feeding in' : taking;
  }
  return isEstimate ? 'Estimated' : null;
}

/** A source or load in words: `{power, note, doubt, age, spoken}`. */
export function partWords(part, { isLoad, now }) {
  const power = powerLabel(part.value);
  const note = noteOf(part, isLoad);
  const isKnown = part.value !== null;
  const age = isKnown || part.isNone ? ageOf(part, now) : null;
  return {
    power,
    note,
    doubt: doubtOf(part) && LOOKS.outOfDate.word,
    age,
    spoken: spoken(
      part.label,
      isKnown && power,
      note?.toLowerCase(),
      age,
      doubtOf(part),
    ),
  };
}

const ACTIVITIES = { 1: 'Charging', 0: 'Idle', [-1]: 'Discharging' };

/** The battery in words: `{charge, activity, power, volts, age, spoken}`. */
export function batteryWords(battery, now) {
  const charge = chargeLabel(battery.charge);
  const hasPower = battery.watts !== null;
  const activity = hasPower ? ACTIVITIES[directionOf(battery.watts)] : null;
  const power = hasPower ? powerLabel(battery.watts) : null;
  const volts =
    battery.volts === null ? null : `${formatNumber(battery.volts, 2)} V`;
  const age = ageOf(battery, now);
  return {
    charge,
    activity,
    power,
    volts,
    age,
    spoken: spoken(
      'Battery',
      battery.charge === null ? 'charge unknown' : charge,
      hasPower && `${activity.toLowerCase()} ${power}`,
      volts,
      age,
      doubtOf(battery),
    ),
  };
}

/** What qualifies the charge now: its age, or why there is none. */
export function chargeNote(charge, now) {
  if (charge.value === null) {
    return MISSING_WORDS[charge.presence] ?? 'No value';
  }
  const doubt = doubtOf(charge) && LOOKS.outOfDate.word;
  return spoken(doubt, ageOf(charge, now)) || 'Up to date';
}
