export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const PORTAL_URL = 'https://vrmapi.victronenergy.com/v2';
export const TOKEN_PAGE_URL = 'https://vrm.victronenergy.com/access-tokens';

export const POLL_SECONDS_CHOICES = [10, 30, 60];

/** Discovery refuses an installation with more readings than this. */
export const MAX_READINGS = 50_000;
