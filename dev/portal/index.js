import { createAccounts } from './accounts';
import { createBroker } from './broker/broker';
import { connectClient } from './broker/client';
import { createControls } from './controls';
import { createAdapter } from './rest/adapter';
import { createApi } from './rest/api';
import { createSite } from './site';
import { BOAT } from './systems/boat';
import { CABIN } from './systems/cabin';
import { VAN } from './systems/van';

export { BOAT, CABIN, VAN };
export { largeInstallation } from './systems/large';
export { installationFromRecording } from './systems/recording';

/**
 * The portal's REST API, its broker and a gateway per installation, in memory.
 *
 * `moving: false` holds every reading at the still value in its system's file;
 * history moves all the same. `speed: 10` makes values change ten times as
 * often, and leaves heartbeats and keepalives at their real pace.
 */
export function createSimulatedPortal({
  moving = true,
  speed = 1,
  now = () => Date.now(),
  installations = [VAN, BOAT, CABIN],
} = {}) {
  const faults = {
    rejectTokens: false,
    timeOut: false,
    goOffline: false,
    blockBroker: false,
  };
  const sites = installations.map(installation =>
    createSite(installation, { moving, speed, now }),
  );
  const accounts = createAccounts(sites);
  const api = createApi({ accounts, faults, now });
  const broker = createBroker({ sites, accounts, faults, now });

  function siteOf(siteId) {
    const site = sites.find(each => each.siteId === Number(siteId));
    if (!site) {
      throw new Error(`The simulated portal has no site ${siteId}`);
    }
    return site;
  }

  const controls = createControls({ siteOf, faults, api, broker });

  return {
    adapter: createAdapter(api),
    connect: (_url, options) => connectClient(broker, options),
    respond: api.respond,

    ...controls,
    controlNames: Object.keys(controls),
    stop: broker.stop,

    requests: api.requests,
    published: broker.published,
    /** Bytes so far: `{down, up, gatewayUpload}`. */
    traffic: broker.traffic,
    clearRecords() {
      api.requests.length = 0;
      broker.clearRecords();
    },
    subscriptions: broker.subscriptions,
    openConnections: broker.openConnections,
    isAwake: siteId => broker.gatewayOf(siteOf(siteId)).isAwake(),
    valueOf: (siteId, readingId) => siteOf(siteId).liveValue(readingId),
    state: () => ({
      installations: sites.map(site => ({
        siteId: site.siteId,
        name: site.name,
        silenced: site.uploads.isSilenced(),
      })),
      ...faults,
    }),
  };
}
