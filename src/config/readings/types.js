/**
 * The kinds of row in the table of readings. Each is called as
 * `volts(name, rank)`. Give a rank only to readings that owners care about,
 * lowest first: the rest fold away in Discovery.
 */

const row =
  fields =>
  (name, rank = null) => ({
    name,
    rank,
    quantity: null,
    unit: '',
    decimals: 0,
    isAlarm: false,
    ...fields,
  });

export const number = (unit, decimals, quantity = null) =>
  row({ format: 'number', unit, decimals, quantity });

export const state = states => row({ format: 'state', states });

/** `states` names each bit, and 0 for none. */
export const flags = states => row({ format: 'flags', states });

/** Holds a code, not a severity. */
export const errorCode = words =>
  row({ format: 'state', states: { 0: 'No error', ...words }, isAlarm: true });

export const alarm = row({
  format: 'state',
  states: { 0: 'OK', 1: 'Warning', 2: 'Alarm' },
  isAlarm: true,
});

export const seconds = row({
  format: 'duration',
  quantity: 'duration',
  unit: 's',
});
export const coordinate = row({ format: 'coordinate', unit: '°', decimals: 5 });
export const text = row({ format: 'text' });
export const anything = row({ format: 'any', decimals: 2 });

export const volts = number('V', 2, 'voltage');
export const cellVolts = number('V', 3, 'voltage');
export const pvVolts = number('V', 1, 'voltage');
export const acVolts = number('V', 0, 'voltage');
export const amps = number('A', 1, 'current');
export const watts = number('W', 0, 'power');
export const kilowattHours = number('kWh', 2, 'energy');
export const celsius = number('°C', 1, 'temperature');
export const cubicMetres = number('m³', 3, 'volume');
export const metresPerSecond = number('m/s', 1, 'speed');
export const percent = number('%', 0);
export const ampHours = number('Ah', 1);
export const voltAmps = number('VA', 0);
export const hertz = number('Hz', 1);
export const rpm = number('rpm', 0);
export const degrees = number('°', 0);
export const minutes = number('min', 0);
export const count = number('', 0);

export const yesNo = state({ 0: 'No', 1: 'Yes' });
export const onOff = state({ 0: 'Off', 1: 'On' });
export const relay = state({ 0: 'Open', 1: 'Closed' });

/** Joins the rows that `rowsOf` makes for each item. */
export const each = (items, rowsOf) => Object.assign({}, ...items.map(rowsOf));

export const PHASES = ['L1', 'L2', 'L3'];

export const eachPhase = rowsOf => each(PHASES, rowsOf);

export const range = (first, last) =>
  Array.from({ length: last - first + 1 }, (_, index) => first + index);

/** The same word for a run of codes. */
export const codes = (first, last, word) =>
  each(range(first, last), code => ({ [code]: word }));
