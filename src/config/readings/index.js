import { battery } from './battery';
import { alternator, charger, dcdc } from './chargers';
import { dcgenset, generator, genset, motordrive, pump } from './engines';
import { inverter, multi, vebus } from './inverters';
import { acload, dcMeter, evcharger, grid, pvinverter } from './meters';
import {
  digitalinput,
  gps,
  meteo,
  switchBank,
  tank,
  temperature,
} from './sensors';
import { solarcharger } from './solar';
import { system } from './system';

const IN_DISPLAY_ORDER = [
  ['battery', 'Battery', 'battery-high', battery],
  ['solarcharger', 'Solar charger', 'solar-power-variant', solarcharger],
  ['pvinverter', 'PV inverter', 'solar-power-variant', pvinverter],
  ['alternator', 'Alternator', 'engine', alternator],
  ['dcdc', 'DC-DC charger', 'current-dc', dcdc],
  ['charger', 'Charger', 'battery-charging', charger],
  ['dcsource', 'DC source', 'wind-turbine', dcMeter],
  ['fuelcell', 'Fuel cell', 'fuel-cell', dcMeter],
  ['vebus', 'Inverter/charger', 'sine-wave', vebus],
  ['multi', 'Multi RS', 'sine-wave', multi],
  ['acsystem', 'AC system', 'sine-wave', multi],
  ['inverter', 'Inverter', 'current-ac', inverter],
  ['tank', 'Tank', 'water', tank],
  ['temperature', 'Temperature', 'thermometer', temperature],
  ['system', 'System', 'home-lightning-bolt', system],
  ['grid', 'Grid meter', 'transmission-tower', grid],
  ['genset', 'Generator', 'generator-portable', genset],
  ['dcgenset', 'DC generator', 'generator-portable', dcgenset],
  ['generator', 'Generator control', 'generator-portable', generator],
  ['motordrive', 'Motor', 'fan', motordrive],
  ['dcload', 'DC load', 'current-dc', dcMeter],
  ['dcsystem', 'DC system', 'current-dc', dcMeter],
  ['acload', 'AC load', 'power-plug', acload],
  ['heatpump', 'Heat pump', 'heat-pump', acload],
  ['evcharger', 'EV charger', 'ev-station', evcharger],
  ['digitalinput', 'Digital input', 'electric-switch', digitalinput],
  ['switch', 'Switch', 'toggle-switch', switchBank],
  ['pump', 'Pump', 'pump', pump],
  ['pulsemeter', 'Pulse meter', 'counter', {}],
  ['meteo', 'Weather sensor', 'weather-partly-cloudy', meteo],
  ['gps', 'GPS', 'crosshairs-gps', gps],
];

/** Known services: `{label, icon, rank, readings: {[path]: row}}`. */
export const SERVICES = new Map(
  IN_DISPLAY_ORDER.map(([service, label, icon, readings], rank) => [
    service,
    { label, icon, rank, readings },
  ]),
);
