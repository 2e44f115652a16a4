import { SECOND } from '../../config/constants';
import { createBatcher } from './batcher';
import { scanBroker } from './brokerScan';
import { followGateway } from './followGateway';

const FIRST_MESSAGE_WITHIN = 4 * SECOND;
const LONGEST_RECONNECT_WAIT = 30 * SECOND;

/**
 * One installation's live values, over one connection at a time, reconnecting
 * until it is closed. The listener hears `onBatch({at, samples})`,
 * `onUnanswered(ids)`, `onLost('silent' | 'down')` and `onTraffic(bytes)`.
 */
export function startLiveFeed({ broker, login, dataSaver }, listener) {
  let readingIds = [];
  let connection = null;
  let gateway = null;
  let failures = 0;
  let reconnectTimer = null;
  let wantedScan = null;
  let runningScan = null;

  const firstMessageTimer = setTimeout(
    () => listener.onLost(gateway ? 'silent' : 'down'),
    FIRST_MESSAGE_WITHIN,
  );

  const batcher = createBatcher(batch => {
    clearTimeout(firstMessageTimer);
    failures = 0;
    listener.onBatch(batch);
  });

  function afterPendingValues(report) {
    return detail => {
      batcher.flush();
      report(detail);
    };
  }
  const reportLost = afterPendingValues(listener.onLost);

  function openConnection() {
    connection = broker.connect(login, {
      onOpen: follow,
      onMessage(message) {
        runningScan?.receive(message);
        gateway?.receive(message);
      },
      onClose: reconnectLater,
      onTraffic: listener.onTraffic,
    });
  }

  function follow() {
    gateway = followGateway(
      connection,
      { readingIds, dataSaver },
      {
        onHeard: batcher.add,
        onUnanswered: afterPendingValues(listener.onUnanswered),
        onSilent: () => reportLost('silent'),
      },
    );
    startWantedScan();
  }

  function reconnectLater() {
    forgetConnection();
    const wait = Math.min(SECOND * 2 ** failures, LONGEST_RECONNECT_WAIT);
    failures += 1;
    reconnectTimer = setTimeout(openConnection, wait);
    reportLost('down');
  }

  function forgetConnection() {
    clearTimeout(firstMessageTimer);
    gateway?.close();
    abandonScan();
    gateway = null;
    connection = null;
  }

  function startWantedScan() {
    if (wantedScan && gateway) {
      const { deviceIds } = wantedScan;
      runningScan = scanBroker(
        connection,
        { dataSaver, deviceIds, ...gateway.state() },
        endScan,
      );
    }
  }

  function abandonScan() {
    runningScan?.abandon();
    endScan(null);
  }

  function endScan(result) {
    wantedScan?.resolve(result);
    wantedScan = null;
    runningScan = null;
  }

  /** Resolves to what `scanBroker` found, or to null with the broker down. */
  async function scan(deviceIds) {
    if (!connection) {
      return null;
    }
    abandonScan();
    return new Promise(resolve => {
      wantedScan = { deviceIds, resolve };
      startWantedScan();
    });
  }

  function watch(ids) {
    batcher.flush();
    readingIds = ids;
    gateway?.watch(ids);
  }

  function close() {
    clearTimeout(reconnectTimer);
    batcher.discard();
    connection?.close();
    forgetConnection();
  }

  if (login.installation.portalId) {
    openConnection();
  }
  return { watch, scan, close };
}
