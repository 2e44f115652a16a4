import { groupBy } from '../groupBy';

/*
 * Which device here each device of a backup stands for. `links` maps the
 * backup's device ids to ids here, and no two lead to the same device.
 */

const TYPED_SERVICES = ['tank', 'temperature', 'digitalinput'];

/** What makes two devices of one type a pair, the surest sign first. */
const SIGNS = [
  ({ id, customName, productName }) => [id, customName, productName].join('\n'),
  ({ customName }) => customName?.toLowerCase(),
  ({ productName }) => productName,
  () => 'the only one left',
];

/** Null for a tank or sensor that does not say what it measures. */
function typeOf({ service, kind }) {
  if (!TYPED_SERVICES.includes(service)) {
    return service;
  }
  return Number.isInteger(kind) ? `${service}/${kind}` : null;
}

/**
 * `{links, toConfirm}`: the suggested links, and `[{device, candidates}]` for
 * each device whose link is the owner's to confirm. On the backup's own
 * installation those are only the devices that have gone or changed type.
 */
export function matchDevices(backup, { siteId, devices }) {
  const isKept = device =>
    backup.siteId === siteId && isUnchanged(device, devices[device.id]);
  const links = new Map(
    backup.devices.filter(isKept).map(({ id }) => [id, id]),
  );
  const open = backup.devices.filter(({ id }) => !links.has(id));
  const free = Object.values(devices).filter(({ id }) => !links.has(id));
  SIGNS.forEach(sign => addPairs(links, open, free, sign));

  const freeByType = groupKeyed(free, typeOf);
  const toConfirm = open.map(device => ({
    device,
    candidates: freeByType.get(typeOf(device)) ?? [],
  }));
  return { links, toConfirm };
}

/** Links a device to `targetId`, or to nothing. One that had it trades places. */
export function changeLink(links, { deviceId, targetId }) {
  const traded = [...links].map(([id, target]) => [
    id,
    target === targetId ? links.get(deviceId) : target,
  ]);
  const changed = new Map(traded).set(deviceId, targetId);
  return new Map([...changed].filter(([, target]) => target));
}

function isUnchanged(device, here) {
  if (!here) {
    return false;
  }
  const [was, is] = [typeOf(device), typeOf(here)];
  return was === is || was === null || is === null;
}

// A sign that fits several devices on either side pairs none of them.
function addPairs(links, open, free, sign) {
  const keyOf = device =>
    typeOf(device) && sign(device) && `${typeOf(device)} ${sign(device)}`;
  const taken = new Set(links.values());
  const unlinked = open.filter(({ id }) => !links.has(id));
  const untaken = free.filter(({ id }) => !taken.has(id));
  const targetsByKey = groupKeyed(untaken, keyOf);
  for (const [key, sources] of groupKeyed(unlinked, keyOf)) {
    const targets = targetsByKey.get(key);
    if (sources.length === 1 && targets?.length === 1) {
      links.set(sources[0].id, targets[0].id);
    }
  }
}

// Devices without a key are left out.
function groupKeyed(devices, keyOf) {
  return groupBy(devices.filter(keyOf), keyOf);
}
