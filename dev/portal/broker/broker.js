import { record } from '../records';
import { createGateway } from './gateway';
import { CLIENT_MASK, sizeOf } from './packetSizes';
import { createFilterSet, matchesFilter } from './topics';

const NOT_AUTHORIZED = 5;

const refusal = (message, code) => Object.assign(new Error(message), { code });

/** The portal's broker: it joins clients to the gateways of their account. */
export function createBroker({ sites, accounts, faults, now }) {
  const sessions = new Set();
  // Sessions that were dropped without their client being told.
  const unnoticed = [];
  const retained = new Map();
  const published = [];
  const traffic = { down: 0, up: 0, gatewayUpload: 0 };
  const gateways = new Map(
    sites.map(site => [site, createGateway(site, { upload, now })]),
  );
  let stopped = false;

  function deliver(session, topic, payload, retain) {
    traffic.down += sizeOf.publish(topic, payload);
    session.onMessage(topic, payload, retain);
  }

  function upload(topic, payload, retain) {
    traffic.gatewayUpload += sizeOf.publish(topic, payload);
    if (retain && payload === '') {
      retained.delete(topic);
    } else if (retain) {
      retained.set(topic, payload);
    }
    sessions.forEach(session => {
      if (session.filters.matches(topic)) {
        deliver(session, topic, payload, false);
      }
    });
  }

  function count(sent, answered = 0) {
    traffic.up += sent + CLIENT_MASK;
    traffic.down += answered;
  }

  function clearRecords() {
    published.length = 0;
    Object.assign(traffic, { down: 0, up: 0, gatewayUpload: 0 });
  }

  const siteNamedIn = (topic, { account }) =>
    account.sites.find(site => site.portalId === topic.split('/')[1]);

  function dropSockets({ silently = false } = {}) {
    unnoticed.push(...sessions);
    sessions.clear();
    if (!silently) {
      unnoticed.splice(0).forEach(session => session.onClose());
    }
  }

  // The gateways left their serial numbers here before anyone was counting.
  clearRecords();

  return {
    /** Gives a session, or throws what MQTT.js would report. */
    open({ clientId = '', username = '', password = '' }, listeners) {
      if (stopped || faults.goOffline || faults.blockBroker) {
        throw refusal('connect ECONNREFUSED', 'ECONNREFUSED');
      }
      count(
        sizeOf.connect([clientId, username, password]),
        sizeOf.acknowledgement(),
      );
      const account = accounts.find(
        ({ email, token }) =>
          email === username.toLowerCase() && password === `Token ${token}`,
      );
      if (!account || faults.rejectTokens) {
        throw refusal('Connection refused: Not authorized', NOT_AUTHORIZED);
      }
      const session = { ...listeners, account, filters: createFilterSet() };
      sessions.add(session);
      return session;
    },
    isOpen: session => sessions.has(session),
    close: session => sessions.delete(session),

    /** Gives the filters it granted: those naming a site of the account. */
    subscribe(session, filters) {
      count(sizeOf.subscribe(filters), sizeOf.acknowledgement(filters.length));
      const granted = filters.filter(filter => siteNamedIn(filter, session));
      granted.forEach(session.filters.add);
      retained.forEach((payload, topic) => {
        if (granted.some(filter => matchesFilter(filter, topic))) {
          deliver(session, topic, payload, true);
        }
      });
      return granted;
    },
    unsubscribe(session, filters) {
      count(sizeOf.unsubscribe(filters), sizeOf.acknowledgement());
      filters.forEach(session.filters.remove);
    },
    publish(session, topic, payload) {
      count(sizeOf.publish(topic, payload));
      record(published, { topic, payload });
      const [action, , ...path] = topic.split('/');
      const site = siteNamedIn(topic, session);
      if (action === 'R' && site) {
        gateways.get(site).handleRequest(path.join('/'), payload);
      }
    },

    published,
    traffic,
    clearRecords,
    dropSockets,
    gatewayOf: site => gateways.get(site),
    subscriptions: () => [...sessions].flatMap(({ filters }) => filters.list()),
    openConnections: () => sessions.size,
    stop() {
      stopped = true;
      dropSockets({ silently: true });
      gateways.forEach(gateway => gateway.switchOff());
    },
  };
}
