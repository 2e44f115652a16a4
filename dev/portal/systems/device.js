import { round } from '../numbers';

export const STATE = { off: 0, bulk: 3, absorption: 4, float: 5, inverting: 9 };

/** Puts a prefix before each path. */
export const under = (prefix, paths) =>
  Object.fromEntries(
    Object.entries(paths).map(([path, value]) => [`${prefix}/${path}`, value]),
  );

/** A device's readings by id: its own paths, and those that all devices have. */
export const device = (service, { instance, product, name = '' }, paths) =>
  under(`${service}/${instance}`, {
    ProductName: product,
    CustomName: name,
    Connected: 1,
    DeviceInstance: instance,
    'Mgmt/ProcessName': `dbus-${service}`,
    ...paths,
  });

export const quietAlarms = (...names) =>
  Object.fromEntries(names.map(name => [`Alarms/${name}`, 0]));

/** A connection to the house battery that carries `wattsOf(moment)`. */
export const dcTerminal = wattsOf => ({
  'Dc/0/Voltage': ({ volts }) => volts,
  'Dc/0/Current': moment => round(wattsOf(moment) / moment.volts, 1),
});

export function chargeStage({ soc }) {
  if (soc < 90) {
    return STATE.bulk;
  }
  return soc < 99.5 ? STATE.absorption : STATE.float;
}

/** A value that swings around `middle`, where it rests in a still portal. */
export const swinging =
  (middle, swing, hours = 24) =>
  ({ elapsed }) =>
    round(middle + swing * Math.sin((2 * Math.PI * elapsed) / hours), 1);
