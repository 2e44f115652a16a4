import { wrap } from '../numbers';

// A clock is local hours since the epoch. A schedule `{every, from, hours}`
// starts at hour `from` of each cycle of `every` hours.

const hoursInto = ({ every, from }, clock) => wrap(clock - from, every);

export const isOn = (schedule, clock) =>
  schedule !== undefined && hoursInto(schedule, clock) < schedule.hours;

export const hoursRunning = (schedule, clock) =>
  isOn(schedule, clock) ? hoursInto(schedule, clock) : 0;

export const runsBefore = ({ every, from }, clock) =>
  Math.floor((clock - from) / every);

export const totalHours = (schedule, clock) =>
  runsBefore(schedule, clock) * schedule.hours +
  Math.min(hoursInto(schedule, clock), schedule.hours);
