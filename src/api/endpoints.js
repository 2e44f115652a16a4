const site = siteId => `/installations/${siteId}`;

/** Every portal path that the app reads. Ids are checked to be integers on arrival. */
export const endpoints = {
  currentUser: '/users/me',
  installations: userId => `/users/${userId}/installations`,
  overview: siteId => `${site(siteId)}/system-overview`,
  diagnostics: siteId => `${site(siteId)}/diagnostics`,
  widget: (siteId, name) => `${site(siteId)}/widgets/${name}`,
  stats: siteId => `${site(siteId)}/stats`,
  alarmLog: siteId => `${site(siteId)}/alarm-log`,
};
