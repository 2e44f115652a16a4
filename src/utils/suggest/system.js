import { infoOf } from '../catalog';
import { isUsable } from '../formatValue';

/**
 * Questions about a `system`, which is what discovery found:
 * `{devices: {[id]: Device}, readings: {[id]: {attribute}}, values: {[id]: value}}`.
 */

export const INVERTERS = ['vebus', 'multi', 'inverter'];

const PHASE = /\/L[123]\//;

export const hasValue = (system, id) =>
  id in system.readings && isUsable(system.values[id], infoOf(system, id));

export const numberAt = (system, id) =>
  Number.isFinite(system.values[id]) ? system.values[id] : null;

/** Whether a reading is of one phase of a supply that has more. */
export const isOneOfSeveralPhases = (system, id) =>
  PHASE.test(id) && numberAt(system, id.replace(PHASE, '/L2/')) !== null;

const byInstance = (a, b) => a.instance - b.instance || 0;

/** The devices of these services, in the order given and then by instance. */
export function devicesOf(system, ...services) {
  const devices = Object.values(system.devices);
  return services.flatMap(service =>
    devices.filter(device => device.service === service).sort(byInstance),
  );
}
