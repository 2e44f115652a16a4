import { createServer } from 'node:http';
import { Aedes } from 'aedes';
import { createWebSocketStream, WebSocketServer } from 'ws';
import { listen } from './listen';

const ignore = () => {};

/**
 * Aedes only speaks the protocol. Behind each of its clients stands one of the
 * simulated portal's own, which decides on logins, filters and messages.
 */
async function createRelay(portal) {
  const upstreams = new WeakMap();

  const aedes = await Aedes.createBroker({
    authenticate(client, username, password, done) {
      const login = {
        clientId: client.id,
        username,
        password: password?.toString(),
      };
      const upstream = portal
        .connect(null, login)
        .on('error', () => done(null, false))
        .on('connect', () => {
          upstream.on('close', () => client.close());
          done(null, true);
        })
        .on('message', (topic, payload, { retain }) =>
          client.publish({ topic, payload: String(payload), retain }, ignore),
        );
      upstreams.set(client, upstream);
      client.conn.on('close', () => upstream.end());
    },
    authorizeSubscribe(client, subscription, done) {
      upstreams
        .get(client)
        .subscribe(subscription.topic, error =>
          done(null, error ? null : subscription),
        );
    },
    authorizePublish(client, { topic, payload }, done) {
      upstreams.get(client).publish(topic, String(payload));
      done(null);
    },
  });
  aedes.on('unsubscribe', (filters, client) => {
    if (!client.closed) {
      upstreams.get(client).unsubscribe(filters);
    }
  });
  return aedes;
}

export async function startBrokerServer(portal, port) {
  const server = createServer((_request, response) =>
    response.writeHead(426).end(),
  );
  const { host, close } = await listen(server, port);
  const aedes = await createRelay(portal);

  const sockets = new WebSocketServer({
    server,
    path: '/mqtt',
    verifyClient() {
      const { blockBroker, goOffline } = portal.state();
      return !blockBroker && !goOffline;
    },
  });
  sockets.on('connection', (socket, request) =>
    aedes.handle(createWebSocketStream(socket), request),
  );

  return {
    host,
    async close() {
      await new Promise(resolve => aedes.close(resolve));
      await close();
    },
  };
}
