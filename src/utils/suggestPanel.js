import { infoOf } from './catalog';
import { splitReadingId } from './readingId';
import { roundTo } from './rounding';
import { suggestLabel } from './suggest/labels';
import { suggestScale } from './suggest/scale';
import { LIMIT_FIELDS, PLAIN_LIMITS, thresholdErrors } from './thresholds';
import { defaultDecimals, defaultUnit, toPanelUnit } from './units';

// Long enough for a tank to stop sloshing.
const TANK_HOLD_SECONDS = 30;

const FAULT_WORDS = [
  'Fault',
  'Error',
  'Alarm',
  'Open circuit',
  'Short circuit',
  'Wired in reverse',
];

/** The range and thresholds in the panel's unit, as a person would type them. */
function limitsIn(unit, scale, info) {
  const span =
    toPanelUnit(scale.max, info, unit) - toPanelUnit(scale.min, info, unit);
  const decimals = span >= 30 ? 0 : 1;
  const convert = limit =>
    unit === info.unit
      ? limit
      : roundTo(toPanelUnit(limit, info, unit), decimals);
  const limits = Object.fromEntries(
    LIMIT_FIELDS.map(field => [
      field,
      Number.isFinite(scale[field]) ? convert(scale[field]) : null,
    ]),
  );
  // A nonsense value, such as a capacity of a spoonful, leaves no usable scale.
  return Object.keys(thresholdErrors(limits)).length > 0
    ? PLAIN_LIMITS
    : limits;
}

function alertStatesOf({ format, states, isAlarm }) {
  if (format !== 'state') {
    return [];
  }
  return Object.keys(states)
    .map(Number)
    .filter(code =>
      isAlarm ? code !== 0 : FAULT_WORDS.includes(states[code]),
    );
}

/**
 * A fitting panel for a reading, without `id` and `sectionId`. `system` is
 * `{devices, readings, values}`, and any value may be missing.
 */
export function suggestPanel(readingId, system, unitSettings) {
  const info = infoOf(system, readingId);
  const { deviceId, service, instance } = splitReadingId(readingId);
  const device = system.devices[deviceId] ?? {
    id: deviceId,
    service,
    instance,
  };
  const scale = suggestScale(info, device, system);
  const unit = defaultUnit(info, unitSettings);
  const isCount =
    info.format === 'any' && Number.isInteger(system.values[readingId]);
  return {
    readingId,
    deviceId,
    kind: scale.kind,
    label: suggestLabel(info, device, system),
    unit,
    decimals:
      isCount || info.format === 'coordinate' ? 0 : defaultDecimals(info, unit),
    colour: scale.colour,
    ...limitsIn(unit, scale, info),
    alertStates: alertStatesOf(info),
    holdSeconds: service === 'tank' ? TANK_HOLD_SECONDS : 0,
    alertEnabled: false,
    favourite: false,
  };
}
