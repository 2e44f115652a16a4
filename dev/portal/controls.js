/** What tests and the preview can do to the portal. Sites go by `siteId`. */
export function createControls({ siteOf, faults, api, broker }) {
  const gatewayOf = siteId => broker.gatewayOf(siteOf(siteId));

  const cutBrokerWith =
    fault =>
    (on = true) => {
      faults[fault] = on;
      if (on) {
        broker.dropSockets();
      }
    };

  return {
    /** Pins a reading, new or not. Unless silenced, it is uploaded at once. */
    setValue(siteId, readingId, value) {
      siteOf(siteId).pin(readingId, value);
      gatewayOf(siteId).announce([readingId]);
    },
    releaseValue(siteId, readingId) {
      siteOf(siteId).release(readingId);
      gatewayOf(siteId).announce([readingId]);
    },
    /** Sends any payload, even while the gateway sleeps. */
    sendRaw(siteId, readingId, payloadText) {
      gatewayOf(siteId).send(readingId, payloadText);
    },

    removeDevice(siteId, deviceId) {
      gatewayOf(siteId).announce(siteOf(siteId).removeDevice(deviceId));
    },
    restoreDevice(siteId, deviceId) {
      gatewayOf(siteId).announce(siteOf(siteId).restoreDevice(deviceId));
    },
    renumberDevice(siteId, deviceId, newInstance) {
      gatewayOf(siteId).announce(
        siteOf(siteId).renumberDevice(deviceId, newInstance),
      );
    },

    /** Cuts the installation's own link: sockets stay open, and hear nothing. */
    silenceGateway: (siteId, on = true) => siteOf(siteId).uploads.silence(on),
    /** Holds until a control changes a value, or a silence ends. */
    setLastUpload: (siteId, time) => siteOf(siteId).uploads.holdAt(time),
    setOldFirmware: (siteId, on = true) => gatewayOf(siteId).setOldFirmware(on),

    /** Adds to the portal's alarm log only. `started` is in milliseconds. */
    raiseAlarm: (siteId, alarm) => siteOf(siteId).alarmLog.raise(alarm),
    clearAlarm: (siteId, id) => siteOf(siteId).alarmLog.clear(id),

    /** 401 from REST, and no new broker login. Open sockets stay open. */
    rejectTokens(on = true) {
      faults.rejectTokens = on;
    },
    /** REST never answers. The broker is unaffected. */
    timeOut(on = true) {
      faults.timeOut = on;
    },
    goOffline: cutBrokerWith('goOffline'),
    blockBroker: cutBrokerWith('blockBroker'),
    dropSockets: broker.dropSockets,
    answerNext: api.answerNext,
    resetAnswers: api.resetAnswers,
  };
}
