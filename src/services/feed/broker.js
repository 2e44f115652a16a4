import mqtt from 'mqtt';
import { v4 as uuid } from 'uuid';
import { SECOND } from '../../config/constants';
import { SERIAL } from './filters';
import { decodePayload } from './payload';

const WITHOUT_REPUBLISH = '{"keepalive-options":["suppress-republish"]}';
const FRAMING_BYTES = 8;

/**
 * The app's only way to the broker. A connection offers no general publish:
 * every topic that it can build starts with `R/`, which only reads.
 */
export function createBroker({ connect: openSocket = mqtt.connect, url } = {}) {
  function connect({ installation, email, token }, listener) {
    const { portalId } = installation;
    const prefix = `N/${portalId}/`;
    const topicsOf = filters => filters.map(filter => prefix + filter);

    const client = openSocket(url ?? installation.brokerUrl, {
      username: email,
      password: `Token ${token}`,
      clientId: uuid().replaceAll('-', '').slice(0, 23),
      connectTimeout: 10 * SECOND,
      keepalive: 30,
      reconnectPeriod: 0,
      resubscribe: false,
    });
    let isClosed = false;

    function close() {
      isClosed = true;
      client.end(true);
      // Android ignores the closing of a socket that is still connecting.
      const socket = client.stream?.socket;
      socket?.addEventListener('open', () => socket.close());
    }

    function fail() {
      if (!isClosed) {
        close();
        listener.onClose();
      }
    }

    function request(path, payload = '') {
      const topic = `R/${portalId}/${path}`;
      listener.onTraffic(topic.length + payload.length + FRAMING_BYTES);
      client.publish(topic, payload);
    }

    client.on('connect', () => isClosed || listener.onOpen());
    client.on('error', fail);
    client.on('close', fail);
    client.on('message', (topic, payload, { retain }) => {
      listener.onTraffic(topic.length + payload.length + FRAMING_BYTES);
      const id = topic.slice(prefix.length);
      if (!isClosed && topic.startsWith(prefix)) {
        listener.onMessage({
          id,
          value: decodePayload(payload),
          isGone: payload.length === 0,
          isRetained: retain,
        });
      }
    });

    return {
      subscribe(filters, onSubscribed) {
        client.subscribe(topicsOf(filters), error => {
          if (error) {
            fail();
          } else if (!isClosed) {
            onSubscribed();
          }
        });
      },
      unsubscribe: filters => client.unsubscribe(topicsOf(filters)),
      /** Wakes the gateway, which then sends every value once. */
      requestEverything: () => request('keepalive'),
      /** Firmware before 3.20 takes these options, on the keepalive topic, for a filter that matches nothing. */
      keepalive: () => request(SERIAL, WITHOUT_REPUBLISH),
      /** Asks for one reading or device, and leaves the gateway asleep. */
      read: id => request(id),
      close,
    };
  }

  return { connect };
}
