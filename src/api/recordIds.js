import { integerOf, textOf } from './fields';

// Attributes that the portal files elsewhere than the broker, or nowhere.
const PLACE_BY_CODE = new Map([
  ['Agl', ['vebus', '/Alarms/GridLost']],
  ['gaNG', ['generator', '/Alarms/NoGeneratorAtAcIn']],
  ['la', ['gps', '/Altitude']],
  ['tst', ['temperature', '/TemperatureType']],
  ['tscn', ['temperature', '/CustomName']],
  ['Bcn', ['battery', '/CustomName']],
  ['Sccn', ['solarcharger', '/CustomName']],
  ['tcn', ['tank', '/CustomName']],
  ['vcn', ['vebus', '/CustomName']],
]);

// A counter's growth per upload (dYU) can share the path of the counter (YU).
const DELTA_CODE = /^d[A-Z]/;

/** The reading that a portal record holds, or null when it holds none. */
export function readingIdOf(row) {
  const [service, path] = PLACE_BY_CODE.get(row.code) ?? [
    textOf(row.dbusServiceType),
    textOf(row.dbusPath),
  ];
  const instance = integerOf(row.instance);
  const hasPlace = service && instance !== null && path?.startsWith('/');
  if (!hasPlace || DELTA_CODE.test(row.code)) {
    return null;
  }
  return `${service === 'bms' ? 'battery' : service}/${instance}${path}`;
}
