import { chance, drift, sum, wrap } from '../numbers';
import { isOn } from './schedule';

const SUNRISE = 6.5;
const DAYLIGHT_HOURS = 12.5;
const FLICKERS_PER_HOUR = 900;
/** Charging slows over the last percents, as absorption does. */
const TAPER_PERCENT = 12;
const MAX_CHARGE_RATE = 0.3;

/** The share of full sunshine: some days are dull, and clouds pass. */
function sunAt(seed, clock) {
  const angle = (Math.PI * (wrap(clock, 24) - SUNRISE)) / DAYLIGHT_HOURS;
  const weather = 0.3 + 0.65 * chance(seed, Math.floor(clock / 24));
  const clouds = 0.25 * drift(seed + 1, clock * 2);
  const flicker = 0.04 * drift(seed + 2, clock * FLICKERS_PER_HOUR);
  return Math.max(0, Math.sin(angle)) ** 1.5 * weather * (1 - clouds - flicker);
}

function loadAt({ base, extras }, seed, clock) {
  const habit = 0.7 + 0.6 * chance(seed, Math.floor(clock / 24));
  const running = extras.filter(extra => isOn(extra, clock));
  const watts = base + habit * sum(running.map(extra => extra.watts));
  const flicker = 0.9 + 0.2 * drift(seed + 1, clock * FLICKERS_PER_HOUR);
  return Math.round(watts * flicker);
}

export const capacityOf = ({ volts, amphours }) => volts * amphours;

/** Positive while charging. Nothing is lost, so the flows add up exactly. */
export const batteryPowerOf = flows =>
  flows.solar + flows.alternator + flows.acIn - flows.dcLoad - flows.acLoad;

/** Watts at one time. Each source in turn covers what is still wanted. */
export function flowsAt(plant, clock, soc) {
  const { seed, solarWatts, engine, acInput } = plant;
  const available = source => (isOn(source, clock) ? source.watts : 0);
  const sun = sunAt(seed, clock);
  const dcLoad = loadAt(plant.dcLoads, seed + 3, clock);
  const acLoad = loadAt(plant.acLoads, seed + 5, clock);
  const room = Math.min(1, (100 - soc) / TAPER_PERCENT);
  const accepted = Math.round(capacityOf(plant) * MAX_CHARGE_RATE * room);

  const wanted = dcLoad + acLoad + accepted;
  const solar = Math.min(Math.round(solarWatts * sun), wanted);
  const alternator = Math.min(available(engine), wanted - solar);
  const acIn = Math.min(available(acInput), wanted - solar - alternator);
  return { sun, solar, alternator, acIn, dcLoad, acLoad };
}
