import axios from 'axios';
import { LOGINS } from '../../../dev/logins';
import { VAN } from '../../../dev/portal';

export const NOON = Date.UTC(2027, 0, 7, 11, 0, 0);
export const QUIETLY = '{"keepalive-options":["suppress-republish"]}';

export const pass = (seconds = 0) =>
  jest.advanceTimersByTimeAsync(seconds * 1000);

export const httpClient = (portal, { token } = LOGINS.several) =>
  axios.create({
    adapter: portal.adapter,
    baseURL: 'http://127.0.0.1/v2',
    timeout: 10_000,
    headers: { 'X-Authorization': `Token ${token}` },
  });

/** The body of one of a site's endpoints. */
export async function fetchSite(portal, { siteId }, endpoint, params) {
  const path = `/installations/${siteId}/${endpoint}`;
  return (await httpClient(portal).get(path, { params })).data;
}

/** A subscribed client. `take` gives the `{path, text, retain}` heard since. */
export async function listenTo(
  portal,
  { site = VAN, filter = '#', login = LOGINS.several } = {},
) {
  const prefix = `N/${site.portalId}/`;
  const messages = [];
  const events = [];
  const client = portal.connect('ws://127.0.0.1', {
    username: login.email,
    password: `Token ${login.token}`,
  });
  ['connect', 'error', 'close'].forEach(name =>
    client.on(name, () => events.push(name)),
  );
  client.on('message', (topic, payload, { retain }) =>
    messages.push({
      path: topic.slice(prefix.length),
      text: payload.toString(),
      retain,
    }),
  );
  client.subscribe([prefix + filter], error => error && events.push('refused'));
  await pass();
  return {
    events,
    take: () => messages.splice(0),
    /** Sends a request, and gives just what answered it. */
    async ask(path, payload = '') {
      messages.length = 0;
      client.publish(`R/${site.portalId}/${path}`, payload);
      await pass();
      return messages.splice(0);
    },
  };
}

export const pathsOf = messages => messages.map(({ path }) => path);
