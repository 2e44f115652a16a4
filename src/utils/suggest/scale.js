import { DAY, SECOND } from '../../config/constants';
import { COLOURS, DEFAULT_PANEL_COLOUR } from '../../config/panelColours';
import { isLocation } from '../readingId';
import * as electrical from './electricalScales';
import { sensorTemperature, tankLevel, tankVolume } from './sensorScales';
import { roundUp } from './sizes';
import { numberAt } from './system';

/** Matched against the service and path of a number; the first match is used. */
const SCALES = [
  [/\/Soc$/, electrical.charge],
  [/\/Dc\/(\d|Battery)\/Voltage$|\/StarterVoltage$/, electrical.batteryVoltage],
  [
    /^(battery|vebus|multi|system)\/Dc\/(0|Battery)\/Power$/,
    electrical.batteryPower,
  ],
  [
    /^(battery|vebus|multi|system)\/Dc\/(0|Battery)\/Current$/,
    electrical.batteryCurrent,
  ],
  [/\/ConsumedAmphours$/, electrical.consumed],
  [/\/(Yield|Pv)\/Power$|\/Pv\/\d\/P$/, electrical.solarPower],
  [/\/Daily\/\d+\/Yield$/, electrical.solarYield],
  [
    /^(alternator|dcdc|charger|dcsource|fuelcell|dcgenset)\/Dc\/0\/Power$/,
    electrical.sourcePower,
  ],
  [
    /^(alternator|dcdc|charger|dcsource|fuelcell|dcgenset|solarcharger)\/Dc\/0\/Current$/,
    electrical.sourceCurrent,
  ],
  [/^(pvinverter\/Ac|system\/Ac\/PvOn).*\/Power$/, electrical.acSolarPower],
  [/\/Ac\/(.*\/)?(P|Power)$/, electrical.acPower],
  [/\/Ac\/(.*\/)?(V|Voltage)$/, electrical.acVoltage],
  [/\/Ac\/(.*\/)?(F|Frequency)$/, electrical.frequency],
  [/^tank\/Level$/, tankLevel],
  [/^tank\/Remaining$/, tankVolume],
  [/^temperature\/Temperature$/, sensorTemperature],
];

const SERVICE_COLOURS = [
  [COLOURS.Green, ['solarcharger', 'pvinverter']],
  [
    COLOURS.Teal,
    ['alternator', 'dcdc', 'charger', 'dcsource', 'fuelcell', 'temperature'],
  ],
  [COLOURS.Violet, ['vebus', 'multi', 'inverter', 'grid', 'genset', 'acload']],
  [COLOURS.Sky, ['tank']],
];

function plainRange({ info, value }) {
  const size = Math.abs(value ?? 0) * 2;
  if (info.format === 'coordinate') {
    return { min: -180, max: 180 };
  }
  if (info.states) {
    return { min: 0, max: 100 };
  }
  switch (info.unit) {
    case '%':
      return { min: 0, max: 100 };
    case '°':
      return { min: 0, max: 360 };
    case '°C':
      return value > 45
        ? { min: 0, max: roundUp(value * 1.25) }
        : { min: -10, max: 50 };
    case 'm/s':
      return { min: 0, max: 40 };
    case 'm':
      return { min: 0, max: 3000 };
    case 'm³':
      return { min: 0, max: roundUp(size * 1000 || 200) / 1000 };
    case 's':
      return { min: 0, max: (2 * DAY) / SECOND };
    default: {
      const top = roundUp(size || 100);
      return { min: value < 0 ? -top : 0, max: top };
    }
  }
}

/** A reading's kind, colour, range and any thresholds, in the broker's unit. */
export function suggestScale(info, device, system) {
  // A panel is stored and shared, so its range must not give a position away.
  const value = isLocation(info.id) ? null : numberAt(system, info.id);
  const context = { info, value, device, system };
  const subject = info.service + info.path;
  const scaleOf =
    info.format === 'number'
      ? SCALES.find(([pattern]) => pattern.test(subject))?.[1]
      : null;
  const colour = SERVICE_COLOURS.find(([, services]) =>
    services.includes(info.service),
  )?.[0];
  return {
    kind: 'value',
    colour: colour ?? DEFAULT_PANEL_COLOUR,
    ...plainRange(context),
    ...scaleOf?.(context),
  };
}
