import { floorTo, SECOND } from './numbers';

/** When a gateway last logged to the portal, and which pins it had by then. */
export function createUploads({ interval, pins, now }) {
  let silenced = false;
  let held = null;
  let extraUploadAt = 0;
  let reportedAt = 0;

  function latest() {
    if (held) {
      return held;
    }
    reportedAt = Math.max(floorTo(now(), interval), extraUploadAt);
    return { at: reportedAt, pins };
  }

  function holdAt(at) {
    held = { at, pins: new Map(latest().pins) };
  }

  // REST counts whole seconds, so an upload takes the next one: a client then
  // sees it as newer than anything that it has heard.
  function uploadNow() {
    if (!silenced) {
      held = null;
      extraUploadAt = Math.max(floorTo(now(), SECOND), reportedAt) + SECOND;
    }
  }

  return {
    latest,
    holdAt,
    uploadNow,
    isSilenced: () => silenced,
    silence(on) {
      silenced = on;
      if (on) {
        holdAt(latest().at);
      } else {
        uploadNow();
      }
    },
  };
}
