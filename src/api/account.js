import { sum } from '../utils/arithmetic';
import { endpoints } from './endpoints';
import { integerOf, rowsOf, textOf, timeOf } from './fields';
import { PortalError } from './PortalError';

const BROKER_COUNT = 128;

export async function fetchUser(get) {
  const { body } = await get(endpoints.currentUser);
  const userId = integerOf(body.user?.id);
  const email = textOf(body.user?.email);
  if (userId === null || email === null) {
    throw new PortalError('unreadable');
  }
  return { userId, email };
}

export async function fetchInstallations(get, userId) {
  const { body, clockLag } = await get(endpoints.installations(userId), {
    extended: 1,
  });
  return rowsOf(body.records)
    .map(row => toInstallation(row, userId, clockLag))
    .filter(installation => installation.siteId !== null);
}

function toInstallation(row, userId, clockLag) {
  const siteId = integerOf(row.idSite);
  const portalId = portalIdOf(row);
  return {
    id: `${userId}-${siteId}`,
    userId,
    siteId,
    portalId,
    name: textOf(row.name) ?? `Installation ${siteId}`,
    timeZone: textOf(row.timezone),
    lastSeen: timeOf(row.last_timestamp, clockLag),
    brokerUrl: portalId && `wss://${brokerHostOf(row, portalId)}/mqtt`,
  };
}

// A swapped gateway's id is followed by a note, which topics lack.
function portalIdOf(row) {
  return textOf(row.identifier)?.match(/^([\w-]+)( |$)/)?.[1] ?? null;
}

function brokerHostOf(row, portalId) {
  const named = textOf(row.mqtt_webhost)?.match(
    /^(?:wss:\/\/)?([\w.:-]+)(\/|$)/,
  );
  if (named) {
    return named[1];
  }
  const codes = [...portalId.toLowerCase()].map(letter => letter.charCodeAt(0));
  return `webmqtt${sum(codes) % BROKER_COUNT}.victronenergy.com`;
}
