import { startBrokerServer } from './loopback/brokerServer';
import { startHttpServer } from './loopback/httpServer';

/**
 * Serves a simulated portal on 127.0.0.1, for the real axios and MQTT.js.
 * Node only. Port 0 takes any free port.
 *
 * `GET <controlUrl>` gives the portal's state, and `POST <controlUrl>/<name>`
 * calls a control with the JSON array in its body as arguments.
 */
export async function startServers(
  portal,
  { httpPort = 0, brokerPort = 0 } = {},
) {
  const http = await startHttpServer(portal, httpPort);
  const broker = await startBrokerServer(portal, brokerPort).catch(
    async error => {
      await http.close();
      throw error;
    },
  );
  return {
    portalUrl: `http://${http.host}/v2`,
    controlUrl: `http://${http.host}/control`,
    brokerUrl: `ws://${broker.host}/mqtt`,
    async close() {
      portal.stop();
      await Promise.all([http.close(), broker.close()]);
    },
  };
}
