import { COLOURS } from '../../config/panelColours';
import { roundTo } from '../rounding';
import {
  batteryClass,
  bestOfMonth,
  deviceBatteryClass,
  inverterWatts,
  mainsClass,
  roundUp,
  solarPeak,
  systemMainsClass,
} from './sizes';
import { isOneOfSeveralPhases } from './system';

/**
 * Each takes `{info, value, device, system}` and gives the fields of a panel in
 * the broker's unit.
 */

const HEADROOM = 1.25;
const TYPICAL_BATTERY_AMPS = 100;

// Per 12 V. Lead under load stays above the low limits, and lead that charges
// in the cold stays below the high ones. Lithium lies well inside both.
const BATTERY_VOLTS = {
  min: 10,
  max: 16,
  critLow: 11.4,
  warnLow: 11.8,
  warnHigh: 15.2,
  critHigh: 15.7,
};

const MAINS_VOLTS = {
  120: {
    min: 90,
    max: 150,
    critLow: 100,
    warnLow: 108,
    warnHigh: 132,
    critHigh: 140,
  },
  230: {
    min: 180,
    max: 280,
    critLow: 195,
    warnLow: 207,
    warnHigh: 253,
    critHigh: 265,
  },
};

/** A round top for a scale that holds both what is expected and what is seen. */
const topFor = (expected, value) =>
  roundUp(Math.max(expected, Math.abs(value ?? 0) * HEADROOM));

const aroundZero = top => ({ min: -top, max: top });

export const charge = () => ({
  kind: 'gaugeRing',
  min: 0,
  max: 100,
  warnLow: 30,
  critLow: 15,
});

export function batteryVoltage({ info, value, device, system }) {
  // A starter battery often has another voltage than the rest of the system.
  const isStarter = /Starter|\/Dc\/1\//.test(info.path);
  const nominal = isStarter
    ? batteryClass(value)
    : deviceBatteryClass(system, device.id);
  if (!nominal) {
    return { min: 0, max: topFor(60, value) };
  }
  const limits = Object.entries(BATTERY_VOLTS).map(([field, volts]) => [
    field,
    roundTo((volts * nominal) / 12, 1),
  ]);
  return {
    kind: isStarter ? 'value' : 'gaugeArc',
    ...Object.fromEntries(limits),
  };
}

function batteryWatts({ device, system }) {
  const volts = deviceBatteryClass(system, device.id) ?? 12;
  return {
    volts,
    watts: inverterWatts(system) || volts * TYPICAL_BATTERY_AMPS,
  };
}

export function batteryPower(context) {
  return {
    kind: 'gaugeBar',
    ...aroundZero(topFor(batteryWatts(context).watts, context.value)),
  };
}

export function batteryCurrent(context) {
  const { watts, volts } = batteryWatts(context);
  return {
    kind: 'gaugeBar',
    ...aroundZero(topFor(watts / volts, context.value)),
  };
}

export const consumed = ({ value }) => ({ min: -topFor(200, value), max: 0 });

export function solarPower({ value, device, system }) {
  const peak = solarPeak(system, device);
  const max =
    peak > 0 ? roundUp(Math.max(peak, value ?? 0)) : topFor(500, value);
  return { kind: 'gaugeArc', colour: COLOURS.Green, min: 0, max };
}

export const solarYield = ({ value, device, system }) => ({
  colour: COLOURS.Green,
  min: 0,
  max: topFor(bestOfMonth(system, device, 'Yield'), value),
});

export const sourcePower = ({ value }) => ({
  kind: 'gaugeArc',
  min: 0,
  max: topFor(500, value),
});

export const sourceCurrent = ({ value }) => ({
  kind: 'gaugeArc',
  min: 0,
  max: topFor(50, value),
});

export function acPower({ info, value, system }) {
  const top = topFor(inverterWatts(system) || 3000, value);
  // An idle meter reads a few watts either side of zero.
  const feedsBack = info.service === 'grid' || value < -top / 100;
  return {
    kind: isOneOfSeveralPhases(system, info.id) ? 'value' : 'gaugeArc',
    colour: COLOURS.Violet,
    min: feedsBack ? -top : 0,
    max: top,
  };
}

export const acSolarPower = context => ({
  ...acPower(context),
  colour: COLOURS.Green,
});

export function acVoltage({ value, system }) {
  if (mainsClass(value)) {
    return MAINS_VOLTS[mainsClass(value)];
  }
  // Unplugged or switched off, which is no reason to warn of a low voltage.
  const scale = MAINS_VOLTS[systemMainsClass(system)];
  return scale
    ? { ...scale, critLow: null, warnLow: null }
    : { min: 0, max: topFor(300, value) };
}

export const frequency = () => ({ min: 45, max: 65 });
