import { FLUID_TYPES, INPUT_TYPES, TEMPERATURE_TYPES } from './states';
import {
  celsius,
  coordinate,
  count,
  cubicMetres,
  degrees,
  each,
  metresPerSecond,
  number,
  onOff,
  percent,
  range,
  state,
  text,
  volts,
  yesNo,
} from './types';

const SENSOR_STATES = {
  0: 'OK',
  1: 'Open circuit',
  2: 'Short circuit',
  3: 'Wired in reverse',
  4: 'Unknown',
};

const inputState = state({
  0: 'Low',
  1: 'High',
  2: 'Off',
  3: 'On',
  4: 'No',
  5: 'Yes',
  6: 'Open',
  7: 'Closed',
  8: 'OK',
  9: 'Alarm',
  10: 'Running',
  11: 'Stopped',
});

export const tank = {
  '/Level': percent('Level', 1),
  '/Remaining': cubicMetres('Remaining', 2),
  '/Capacity': cubicMetres('Capacity', 3),
  '/FluidType': state(FLUID_TYPES)('Fluid'),
  '/Status': state({ ...SENSOR_STATES, 5: 'Error' })('Sensor status'),
  '/Temperature': celsius('Temperature'),
  '/BatteryVoltage': volts('Sensor battery'),
};

export const temperature = {
  '/Temperature': celsius('Temperature', 1),
  '/Humidity': percent('Humidity', 2),
  '/Pressure': number('hPa', 0, 'pressure')('Air pressure', 3),
  '/BatteryVoltage': volts('Sensor battery'),
  '/TemperatureType': state(TEMPERATURE_TYPES)('Sensor type'),
  '/Status': state({ ...SENSOR_STATES, 5: 'Battery low' })('Sensor status'),
  ...each(['X', 'Y', 'Z'], axis => ({
    [`/Accel${axis}`]: number('g', 2)(`Acceleration ${axis}`),
  })),
};

export const gps = {
  '/Speed': metresPerSecond('Speed', 1),
  '/Course': degrees('Course', 2),
  '/Position/Latitude': coordinate('Latitude', 3),
  '/Position/Longitude': coordinate('Longitude', 4),
  '/Altitude': number('m', 0, 'length')('Altitude', 5),
  '/Fix': yesNo('Position fix'),
  '/NrOfSatellites': count('Satellites'),
};

export const meteo = {
  '/Irradiance': number('W/m²', 0)('Irradiance', 1),
  '/WindSpeed': metresPerSecond('Wind speed', 2),
  '/WindDirection': degrees('Wind direction', 3),
  '/ExternalTemperature': celsius('Outside temperature', 4),
  '/CellTemperature': celsius('Cell temperature', 5),
};

export const digitalinput = {
  '/State': inputState('State', 1),
  '/Count': count('Count', 2),
  '/InputState': onOff('Signal'),
  '/Type': state(INPUT_TYPES)('Input type'),
};

const outputStatus = state({
  0: 'Off',
  1: 'Powered',
  2: 'Tripped',
  4: 'Too hot',
  8: 'Fault',
  9: 'On',
  16: 'Short circuit',
  32: 'Disabled',
});

const output = (root, name) => ({
  [`${root}/State`]: onOff(name, 1),
  [`${root}/Dimming`]: percent(`${name} dimming`, 2),
  [`${root}/Status`]: outputStatus(`${name} status`),
  [`${root}/Name`]: text(`${name} name`),
});

export const switchBank = {
  '/State': state({ 256: 'Connected' })('State'),
  ...each(range(1, 8), n => ({
    ...output(`/SwitchableOutput/output_${n}`, `Output ${n}`),
    ...output(`/SwitchableOutput/${n - 1}`, `Channel ${n}`),
  })),
};
