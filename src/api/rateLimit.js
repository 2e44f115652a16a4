import { retryAfter } from 'axios-retry';
import { MINUTE, SECOND } from '../config/constants';
import { PortalError } from './PortalError';

const USUAL_WAIT = 10 * SECOND;
const LONGEST_WAIT = MINUTE;

/**
 * Holds every request of an axios instance back until a 429 is over. One that
 * would have to wait long is 'busy' at once, and is not sent.
 */
export function obeyRateLimit(http) {
  let pause = { start: 0, end: 0 };

  // A pause that lies ahead began before the phone's clock was set back.
  function timeLeft() {
    const now = Date.now();
    return now < pause.start ? 0 : pause.end - now;
  }

  http.interceptors.request.use(async config => {
    const wait = timeLeft();
    if (wait > LONGEST_WAIT) {
      throw new PortalError('busy');
    }
    if (wait > 0 && !config.signal?.aborted) {
      await sleep(wait, config.signal);
    }
    return config;
  });

  http.interceptors.response.use(null, error => {
    if (error.response?.status === 429) {
      const wait = Math.max(retryAfter(error) || USUAL_WAIT, timeLeft());
      pause = { start: Date.now(), end: Date.now() + wait };
    }
    throw error;
  });
}

function sleep(duration, signal) {
  return new Promise(resolve => {
    const timer = setTimeout(wake, duration);
    signal?.addEventListener('abort', wake);

    function wake() {
      clearTimeout(timer);
      signal?.removeEventListener('abort', wake);
      resolve();
    }
  });
}
