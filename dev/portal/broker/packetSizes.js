import { sum } from '../numbers';
import { byteLength } from '../records';

// Sizes of MQTT 3.1.1 packets at QoS 0, each in a WebSocket frame of its own.
// Pings, TCP and TLS are not counted.

const PACKET_ID = 2;
const CONNECT_HEADER = 10;

/** Added to every frame that a client sends. */
export const CLIENT_MASK = 4;

const field = text => 2 + byteLength(text);

function framed(body) {
  const lengthBytes = 1 + [2 ** 7, 2 ** 14].filter(at => body >= at).length;
  const packet = 1 + lengthBytes + body;
  if (packet < 126) {
    return packet + 2;
  }
  return packet + (packet < 2 ** 16 ? 4 : 10);
}

export const sizeOf = {
  connect: texts => framed(CONNECT_HEADER + sum(texts.map(field))),
  publish: (topic, payload) => framed(field(topic) + byteLength(payload)),
  subscribe: filters =>
    framed(PACKET_ID + sum(filters.map(field)) + filters.length),
  unsubscribe: filters => framed(PACKET_ID + sum(filters.map(field))),
  acknowledgement: (returnCodes = 0) => framed(PACKET_ID + returnCodes),
};
