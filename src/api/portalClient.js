import axios from 'axios';
import axiosRetry, { exponentialDelay } from 'axios-retry';
import { PORTAL_URL, SECOND } from '../config/constants';
import { PortalError } from './PortalError';
import { obeyRateLimit } from './rateLimit';

const TIMEOUT = 10 * SECOND;
const BACKOFF_STEP = 500;

const KIND_BY_STATUS = {
  401: 'rejected',
  403: 'refused',
  404: 'refused',
  429: 'busy',
};
const TIMEOUT_CODES = ['ECONNABORTED', 'ETIMEDOUT'];
const RETRIED_KINDS = ['timeout', 'failed', 'busy'];

/**
 * The app's only way to the portal. It can only GET, and it is the one layer
 * that retries.
 */
export function createPortalClient({ baseURL = PORTAL_URL, adapter } = {}) {
  const http = axios.create({
    baseURL,
    adapter,
    timeout: TIMEOUT,
    responseType: 'text',
    // React Native would keep the portal's cookies on disk, past a sign-out.
    withCredentials: false,
  });

  // First, so that it sees a 429 before the retry, which it then holds back.
  obeyRateLimit(http);
  axiosRetry(http, {
    retries: 2,
    shouldResetTimeout: true,
    retryCondition: error =>
      !axios.isCancel(error) && RETRIED_KINDS.includes(kindOf(error)),
    retryDelay: (attempt, error) =>
      kindOf(error) === 'busy'
        ? 0
        : exponentialDelay(attempt, undefined, BACKOFF_STEP),
  });

  /**
   * Resolves to `{body, bytes, clockLag}`, where `clockLag` is how many
   * milliseconds the phone's clock is behind the portal's, or ahead if negative.
   */
  async function get(path, { token, params, signal }) {
    const headers = { 'X-Authorization': `Token ${token}` };
    const askedAt = Date.now();
    const reply = await http
      .get(path, { headers, params, signal })
      .catch(error => {
        throw new PortalError(kindOf(error));
      });

    return {
      body: parseBody(reply.data),
      bytes: reply.data.length,
      clockLag: clockLagOf(Date.parse(reply.headers.date), askedAt),
    };
  }

  return { get };
}

// The reply was made between asking and now, and its date is cut to the second.
// A date outside that span shows by how much, at least, the clocks differ.
function clockLagOf(repliedAt, askedAt) {
  const behind = Math.max(0, repliedAt - Date.now());
  const ahead = Math.max(0, askedAt - (repliedAt + SECOND));
  return behind - ahead || 0;
}

function kindOf(error) {
  if (error instanceof PortalError) {
    return error.kind;
  }
  if (error.response) {
    return KIND_BY_STATUS[error.response.status] ?? 'failed';
  }
  return isTimeout(error) ? 'timeout' : 'offline';
}

// On Android a timeout comes as a network error, with OkHttp's word as the reply.
function isTimeout({ code, request }) {
  return TIMEOUT_CODES.includes(code) || request?.responseText === 'timeout';
}

function parseBody(text) {
  try {
    return JSON.parse(text) ?? {};
  } catch {
    throw new PortalError('unreadable');
  }
}
