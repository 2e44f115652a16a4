import { DateTime } from 'luxon';
import { sum, toSeconds } from '../numbers';
import { extendedReadings } from './extended';

const accessLevelOf = account => (account.monitorOnly ? 0 : 1);

export function currentUser(account) {
  const { id, name, email } = account;
  return {
    success: true,
    user: {
      id,
      name,
      email,
      country: 'Norway',
      idAccessToken: id + 5000,
      accessLevel: accessLevelOf(account),
    },
  };
}

const plainFields = (site, account) => ({
  idSite: site.siteId,
  accessLevel: accessLevelOf(account),
  owner: !account.monitorOnly,
  is_admin: !account.monitorOnly,
  name: site.name,
  identifier: site.portalId,
  idUser: account.id,
  timezone: site.timezone,
  phonenumber: null,
  notes: null,
  realtimeUpdates: true,
  hasMains: site.hasMains ? 1 : 0,
  hasGenerator: site.hasGenerator ? 1 : 0,
  alarmMonitoring: 1,
  shared: false,
});

function extendedFields(site, account, time) {
  const local = DateTime.fromMillis(time, { zone: site.timezone });
  const host = sum([...site.portalId].map(char => char.charCodeAt(0))) % 128;
  const alarms = site.alarmLog.entries.filter(each => each.cleared === null);
  return {
    last_timestamp: toSeconds(site.uploads.latest().at),
    mqtt_host: `mqtt${host}.victronenergy.com`,
    mqtt_webhost: `webmqtt${host}.victronenergy.com`,
    current_time: local.toFormat('HH:mm'),
    timezone_offset: local.offset * 60,
    alarm: alarms.length > 0,
    num_alarms: alarms.length,
    current_alarms: alarms.map(alarm => alarm.description),
    view_permissions: {
      diagnostics: !account.monitorOnly,
      update_settings: !account.monitorOnly,
      exact_location: true,
      twoway: true,
    },
    tags: false,
    images: false,
    last_location_timestamp: false,
    extended: extendedReadings(site),
  };
}

export function installationList({ account, params, time }) {
  const records = account.sites
    .filter(site => !params.idSite || site.siteId === Number(params.idSite))
    .map(site => ({
      ...plainFields(site, account),
      ...(params.extended === '1' && extendedFields(site, account, time)),
    }));
  return { success: true, records };
}
