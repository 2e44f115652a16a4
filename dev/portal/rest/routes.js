import { alarmLog } from './alarms';
import { diagnostics } from './diagnostics';
import { graph } from './graph';
import { currentUser, installationList } from './installations';
import { systemOverview } from './overview';
import { BadQuery } from './query';
import { stats } from './stats';
import { summaryWidget } from './summaryWidget';

const failure = (status, code, errors) => ({
  status,
  body: { success: false, errors, error_code: code },
});

const BAD_TOKEN = failure(401, 'invalid_token', 'This token opens nothing.');
const FORBIDDEN = failure(403, 'forbidden', 'This user lacks the rights.');
const NOT_FOUND = failure(404, null, 'No such endpoint.');
const ONLY_GET = failure(405, null, 'The simulated portal only answers GET.');

const SITE_ROUTES = new Map([
  ['alarm-log', alarmLog],
  ['diagnostics', diagnostics],
  ['stats', stats],
  ['system-overview', systemOverview],
  ['widgets/BatterySummary', summaryWidget('battery')],
  ['widgets/Graph', graph],
  ['widgets/SolarChargerSummary', summaryWidget('solarcharger')],
]);

function routeSite(siteId, endpoint, { account, params, time }) {
  const site = account.sites.find(each => each.siteId === siteId);
  if (!site || (account.monitorOnly && endpoint === 'diagnostics')) {
    return FORBIDDEN;
  }
  try {
    return { body: SITE_ROUTES.get(endpoint)(site, params, time) };
  } catch (error) {
    if (error instanceof BadQuery) {
      return failure(400, null, error.message);
    }
    throw error;
  }
}

/** Gives `{status, body}` for `{method, path, params, account, time}`. */
export function route(request) {
  const { method, path, account } = request;
  if (method !== 'GET') {
    return ONLY_GET;
  }
  if (!account) {
    return BAD_TOKEN;
  }
  if (path === '/users/me') {
    return { body: currentUser(account) };
  }

  const [, collection, id, ...rest] = path.split('/');
  const endpoint = rest.join('/');
  if (collection === 'users' && endpoint === 'installations') {
    return Number(id) === account.id
      ? { body: installationList(request) }
      : FORBIDDEN;
  }
  if (collection === 'installations' && SITE_ROUTES.has(endpoint)) {
    return routeSite(Number(id), endpoint, request);
  }
  return NOT_FOUND;
}
