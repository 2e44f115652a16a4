import fc from 'fast-check';
import { describeAlarm, isAlarmReading } from '../../src/utils/deviceAlarms';

test.each([
  'battery/1/Alarms/LowVoltage',
  'vebus/1/Alarms/L1/Ripple',
  'tank/1/Alarms/High/State',
  'digitalinput/1/Alarm',
  'system/0/Dvcc/Alarms/MultipleBatteries',
  'system/0/Dc/Battery/Alarms/CircuitBreakerTripped',
  'solarcharger/1/ErrorCode',
  'vebus/1/VebusError',
  'generator/0/Error',
])('%s is an alarm', id => {
  expect(isAlarmReading(id)).toBe(true);
});

test.each([
  'tank/1/Alarms/High/Active',
  'tank/1/Alarms/Low/Enable',
  'battery/1/History/LowVoltageAlarms',
  'solarcharger/1/History/Daily/0/LastError1',
  'settings/0/Alarms/Audible',
  'battery/1/Soc',
])('%s is not an alarm', id => {
  expect(isAlarmReading(id)).toBe(false);
  expect(describeAlarm(id, 2)).toBeNull();
});

test.each([
  ['battery/1/Alarms/LowSoc', 1, 'warning', 'Low state of charge'],
  ['battery/1/Alarms/LowVoltage', 2, 'critical', 'Low voltage'],
  ['tank/1/Alarms/High/State', 2, 'critical', 'High level'],
  ['solarcharger/1/ErrorCode', 17, 'critical', 'Charger too hot (error 17)'],
  ['battery/1/ErrorCode', 17, 'critical', 'Hardware fault (error 17)'],
  ['solarcharger/1/ErrorCode', 999, 'critical', 'Error 999'],
])('%s at %d is a %s "%s"', (id, value, level, text) => {
  expect(describeAlarm(id, value)).toEqual({ level, text });
});

test.each([0, null, undefined, 'Alarm', NaN, -1])(
  '%p raises no alarm',
  value => {
    expect(describeAlarm('battery/1/Alarms/LowVoltage', value)).toBeNull();
  },
);

test('any error code is critical, and is told by its number', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 300 }), code => {
      expect(describeAlarm('solarcharger/1/ErrorCode', code)).toEqual({
        level: 'critical',
        text: expect.stringContaining(String(code)),
      });
    }),
  );
});
