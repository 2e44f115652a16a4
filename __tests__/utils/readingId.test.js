import fc from 'fast-check';
import {
  isListed,
  isLocation,
  splitReadingId,
} from '../../src/utils/readingId';

test('an id splits into its device and path', () => {
  expect(splitReadingId('battery/256/Dc/0/Voltage')).toEqual({
    deviceId: 'battery/256',
    service: 'battery',
    instance: 256,
    path: '/Dc/0/Voltage',
  });
});

test('an instance that is not a number stays text', () => {
  expect(splitReadingId('vecan/vecan0/Link/Soc').instance).toBe('vecan0');
});

test.each([
  'battery/256/Soc',
  'tank/20/Alarms/Low/State',
  'generator/0/ServiceCounter',
  'vebus/276/Alarms/BmsConnectionLost',
  'battery/512/Voltages/Cell1',
  'watermaker/3/Salinity',
])('%s is listed', id => {
  expect(isListed(id)).toBe(true);
});

test.each([
  ['a setting', 'settings/0/Settings/System/TimeZone'],
  ["a device's setting", 'battery/256/Settings/HasTemperature'],
  ["a tank alarm's threshold", 'tank/20/Alarms/High/Active'],
  ['the platform', 'platform/0/Device/Model'],
  ['the logger', 'logger/0/Buffer/Count'],
  ['a connection string', 'pvinverter/20/Mgmt/Connection'],
  ['an address', 'evcharger/40/IpAddress'],
  ['a network name', 'watermaker/3/Wifi/SSID'],
  ['a serial', 'system/0/Serial'],
  ['a bus counter', 'battery/256/VEDirect/TextParseError'],
  ['a heartbeat', 'heartbeat'],
  ['an id without a path', 'battery/256'],
  ['an empty segment', 'battery//Soc'],
  ['a single-level wildcard', 'battery/+/Soc'],
  ['a multi-level wildcard', 'battery/256/#'],
  ['an overlong id', `battery/256/${'A'.repeat(500)}`],
  ['a missing id', undefined],
])('%s is not listed', (_, id) => {
  expect(isListed(id)).toBe(false);
});

test.each([
  ['gps/0/Speed', true],
  ['gps/3/Position/Latitude', true],
  ['ais/1/Longitude', true],
  ['system/0/GpsSpeed', true],
  ['pvinverter/20/Position', false],
  ['battery/256/Soc', false],
])('whether %s is location is %s', (id, expected) => {
  expect(isLocation(id)).toBe(expected);
});

test('any id is its device followed by its path', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^\w+(\/[\w.-]+){2,}$/), id => {
      const { service, instance, path } = splitReadingId(id);

      expect(`${service}/${instance}${path}`).toBe(id);
    }),
  );
});

test('an id with a wildcard anywhere is not listed', () => {
  const id = 'battery/256/Dc/0/Voltage';

  fc.assert(
    fc.property(
      fc.nat(id.length),
      fc.constantFrom('+', '#'),
      (at, wildcard) => {
        expect(isListed(id.slice(0, at) + wildcard + id.slice(at))).toBe(false);
      },
    ),
  );
});
