import { UNITS } from '../config/units';
import { defaultDecimals, toPanelUnit } from './units';

export const NO_VALUE = '–';

const MAX_TEXT_LENGTH = 80;
const MINUTE_SECONDS = 60;
const HOUR_SECONDS = 3600;
const DAY_SECONDS = 86400;

/** Fixed decimals and no grouping. Not Intl, which is slow on Hermes. */
export function formatNumber(number, decimals = 0) {
  if (!Number.isFinite(number)) {
    return NO_VALUE;
  }
  const text = number.toFixed(decimals);
  return number < 0 && Number(text) === 0 ? text.slice(1) : text;
}

function twoParts(large, largeUnit, small, smallUnit) {
  const first = `${Math.floor(large)} ${largeUnit}`;
  return small < 1 ? first : `${first} ${Math.floor(small)} ${smallUnit}`;
}

/** "4 d 6 h", "3 h 20 min", "45 min" or "30 s". */
export function durationLabel(seconds) {
  if (!Number.isFinite(seconds)) {
    return NO_VALUE;
  }
  const total = Math.round(seconds);
  if (total < 0) {
    return `-${durationLabel(-total)}`;
  }
  if (total >= DAY_SECONDS) {
    return twoParts(
      total / DAY_SECONDS,
      'd',
      (total % DAY_SECONDS) / HOUR_SECONDS,
      'h',
    );
  }
  if (total >= HOUR_SECONDS) {
    return twoParts(
      total / HOUR_SECONDS,
      'h',
      (total % HOUR_SECONDS) / MINUTE_SECONDS,
      'min',
    );
  }
  return total >= MINUTE_SECONDS
    ? `${Math.floor(total / MINUTE_SECONDS)} min`
    : `${total} s`;
}

const stateWord = (code, states) => states?.[code] ?? `Unknown (${code})`;

function flagWords(sum, states) {
  if (!Number.isSafeInteger(sum) || sum <= 0) {
    return stateWord(sum, states);
  }
  const words = [];
  for (let flag = 1; flag <= sum; flag *= 2) {
    if (Math.floor(sum / flag) % 2 === 1) {
      words.push(stateWord(flag, states));
    }
  }
  return words.join(', ');
}

function plainText(value) {
  if (typeof value === 'boolean') {
    return value ? 'Yes' : 'No';
  }
  const text = String(value).trim();
  const short =
    text.length > MAX_TEXT_LENGTH
      ? `${text.slice(0, MAX_TEXT_LENGTH - 1)}…`
      : text;
  return short.replace(/\s+/g, ' ');
}

function measurement(value, info, options) {
  const wanted = options?.unit ?? info.unit;
  // A unit that the value cannot be converted to would mislabel it.
  const fits = !info.quantity || UNITS.get(wanted)?.quantity === info.quantity;
  const unit = fits ? wanted : info.unit;
  const isWhole = info.format === 'any' && Number.isInteger(value);
  const decimals =
    options?.decimals ?? (isWhole ? 0 : defaultDecimals(info, unit));
  return { text: formatNumber(toPanelUnit(value, info, unit), decimals), unit };
}

/** Whether a value, which may be any JSON, is one that this reading can show. */
export function isUsable(value, info) {
  const takesText = info.format === 'text' || info.format === 'any';
  if (typeof value === 'string') {
    return takesText && value.trim() !== '';
  }
  if (typeof value === 'boolean') {
    return takesText || info.format === 'state';
  }
  return Number.isFinite(value);
}

const unitless = text => ({ text, unit: '' });

/**
 * `{text, unit}` for a value in the broker's unit. `options` is a panel, or
 * its `{unit, decimals}`; what is left out comes from the reading.
 */
export function formatValue(value, info, options) {
  if (!isUsable(value, info)) {
    return unitless(NO_VALUE);
  }
  switch (info.format) {
    case 'duration':
      return unitless(durationLabel(value));
    case 'state':
      return unitless(stateWord(Number(value), info.states));
    case 'flags':
      return unitless(flagWords(value, info.states));
    case 'coordinate':
      return { text: formatNumber(value, info.decimals), unit: info.unit };
    case 'text':
      return unitless(plainText(value));
    default:
      return typeof value === 'number'
        ? measurement(value, info, options)
        : unitless(plainText(value));
  }
}

/** The same as one string: "28 %". */
export function valueLabel(value, info, options) {
  const { text, unit } = formatValue(value, info, options);
  return unit ? `${text} ${unit}` : text;
}
