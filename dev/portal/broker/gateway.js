import { SECOND, toSeconds } from '../numbers';
import { CURRENT_FIRMWARE, OLD_FIRMWARE } from './firmware';
import { createFilterSet } from './topics';

const SERIAL = 'system/0/Serial';
const AWAKE_FOR = 60 * SECOND;
const HEARTBEAT_EVERY = 3 * SECOND;

/** A reading that is gone gets an empty payload. */
const payloadOf = value =>
  value === undefined ? '' : JSON.stringify({ value });

/** A site's GX device, as the broker sees it. Asleep, it runs no timer. */
export function createGateway(site, { upload, now }) {
  let firmware = CURRENT_FIRMWARE;
  let keptAlive = null;
  let lastValues = new Map();
  let sleepTimer, heartbeatTimer, changeTimer;

  const isAwake = () => keptAlive !== null;

  function send(path, payload, retain = false) {
    if (!site.uploads.isSilenced()) {
      upload(`N/${site.portalId}/${path}`, payload, retain);
    }
  }

  const sendMarker = name => send(name, payloadOf(toSeconds(now())));

  function sendIfKeptAlive(id, value) {
    if (keptAlive?.matches(id)) {
      send(id, payloadOf(value), firmware.retainsValues);
    }
  }

  function sendValues(ids, sendOne = sendIfKeptAlive) {
    const read = site.liveReader();
    ids.forEach(id => {
      const value = read(id);
      if (lastValues.has(id)) {
        lastValues.set(id, value);
      }
      sendOne(id, value);
    });
  }

  function watchFromNow() {
    const read = site.liveReader();
    lastValues = new Map(site.movingIds().map(id => [id, read(id)]));
  }

  function sendChanges() {
    const read = site.liveReader();
    lastValues.forEach((last, id) => {
      const value = read(id);
      if (value !== last) {
        lastValues.set(id, value);
        sendIfKeptAlive(id, value);
      }
    });
  }

  function wake() {
    keptAlive = createFilterSet();
    if (firmware.sendsMarkers) {
      heartbeatTimer = setInterval(
        () => sendMarker('heartbeat'),
        HEARTBEAT_EVERY,
      );
    }
    if (site.changeInterval) {
      watchFromNow();
      changeTimer = setInterval(sendChanges, site.changeInterval);
    }
  }

  function switchOff() {
    clearTimeout(sleepTimer);
    clearInterval(heartbeatTimer);
    clearInterval(changeTimer);
    keptAlive = null;
  }

  function sleep() {
    if (firmware.retainsValues) {
      const expired = site.ids().filter(id => id !== SERIAL);
      expired.forEach(id => sendIfKeptAlive(id, undefined));
    }
    switchOff();
  }

  function keepAlive({ filters, republish }) {
    if (filters.length === 0) {
      return;
    }
    if (!isAwake()) {
      wake();
    }
    filters.forEach(keptAlive.add);
    clearTimeout(sleepTimer);
    sleepTimer = setTimeout(sleep, AWAKE_FOR);
    if (republish) {
      sendValues(site.ids());
    }
    if (republish && firmware.sendsMarkers) {
      sendMarker('full_publish_completed');
    }
  }

  send(SERIAL, payloadOf(site.portalId), true);

  return {
    isAwake,
    send,
    switchOff,
    /** Answers `R/<portal id>/<path>`. */
    handleRequest(path, payload) {
      if (site.uploads.isSilenced()) {
        return;
      }
      if (path === 'keepalive' || path === SERIAL) {
        keepAlive(
          firmware.readKeepalive({ path, payload, isAwake: isAwake() }),
        );
      }
      sendValues(site.idsAt(path), (id, value) => send(id, payloadOf(value)));
    },
    /** Sends readings that a control touched, and watches them from now on. */
    announce(ids) {
      ids.forEach(id => lastValues.set(id, undefined));
      sendValues(ids);
    },
    setOldFirmware(on) {
      sleep();
      firmware = on ? OLD_FIRMWARE : CURRENT_FIRMWARE;
    },
  };
}
