import { createAlarmLog } from './alarmLog';
import { SECOND } from './numbers';
import { createUploads } from './uploads';

const isMoving = source => typeof source === 'function';
const read = (source, moment) => (isMoving(source) ? source(moment) : source);
const idsIn = (readings, prefix) =>
  [...readings.keys()].filter(id => id.startsWith(`${prefix}/`));

/**
 * One installation while the portal runs: its readings, and what the controls
 * did to them. Device changes return the ids of the readings they touched.
 *
 * An installation is `{siteId, portalId, name, timezone, loggingInterval,
 * readings, momentAt(time), stillMoment}`. Each entry of `readings` is a value
 * or a function of a moment; what a moment holds is the installation's affair.
 */
export function createSite(installation, { moving, speed, now }) {
  const { readings, momentAt, stillMoment, pastAlarms, ...facts } =
    installation;
  const startedAt = now();
  const sources = new Map(Object.entries(readings));
  const unplugged = new Map();
  const pins = new Map();
  const uploads = createUploads({ interval: facts.loggingInterval, pins, now });

  const momentFor = time =>
    moving ? momentAt(startedAt + (time - startedAt) * speed) : stillMoment;

  const readerOf = (moment, pinned) => id =>
    pinned.has(id) && sources.has(id)
      ? pinned.get(id)
      : read(sources.get(id), moment);

  const liveReader = () => readerOf(momentFor(now()), pins);

  function move(from, to, deviceId, newDeviceId = deviceId) {
    const touched = new Set();
    idsIn(from, deviceId).forEach(id => {
      const newId = newDeviceId + id.slice(deviceId.length);
      const source = from.get(id);
      from.delete(id);
      to.set(newId, source);
      touched.add(id).add(newId);
    });
    uploads.uploadNow();
    return [...touched];
  }

  return {
    ...facts,
    uploads,
    alarmLog: createAlarmLog({ pastAlarms, now }),
    /** How often values change, or null when they don't. */
    changeInterval: moving ? SECOND / speed : null,

    ids: () => [...sources.keys()],
    idsAt: path => (sources.has(path) ? [path] : idsIn(sources, path)),
    movingIds: () =>
      [...sources.keys()].filter(id => isMoving(sources.get(id))),

    // A reader takes a reading's id, and gives undefined if there is no such.
    liveReader,
    liveValue: id => liveReader()(id),
    loggedReader: upload => readerOf(momentFor(upload.at), upload.pins),
    historyReader(time) {
      const moment = momentAt(time);
      return id => read(sources.get(id), moment);
    },

    pin(id, value) {
      if (!sources.has(id)) {
        sources.set(id, unplugged.get(id) ?? null);
      }
      pins.set(id, value);
      uploads.uploadNow();
    },
    release(id) {
      pins.delete(id);
      uploads.uploadNow();
    },
    removeDevice: deviceId => move(sources, unplugged, deviceId),
    restoreDevice: deviceId => move(unplugged, sources, deviceId),
    renumberDevice(deviceId, instance) {
      const newDeviceId = `${deviceId.split('/')[0]}/${instance}`;
      if (sources.has(`${deviceId}/DeviceInstance`)) {
        sources.set(`${deviceId}/DeviceInstance`, instance);
      }
      move(pins, pins, deviceId, newDeviceId);
      return move(sources, sources, deviceId, newDeviceId);
    },
  };
}
