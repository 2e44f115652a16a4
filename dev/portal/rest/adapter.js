import axios, { AxiosError, AxiosHeaders, CanceledError } from 'axios';

/** Waits for a late reply, unless the request times out or is aborted first. */
function waitFor(delayMs, config) {
  const timeout = config.timeout || Infinity;
  return new Promise((resolve, reject) => {
    const wait = Math.min(delayMs, timeout);
    const timer = Number.isFinite(wait) ? setTimeout(finish, wait) : undefined;
    config.signal?.addEventListener('abort', abort);

    function abort() {
      clearTimeout(timer);
      reject(new CanceledError(undefined, config));
    }

    function finish() {
      config.signal?.removeEventListener('abort', abort);
      if (delayMs < timeout) {
        resolve();
      } else {
        const message = `timeout of ${timeout}ms exceeded`;
        reject(new AxiosError(message, AxiosError.ECONNABORTED, config, {}));
      }
    }
  });
}

/** An axios adapter that fails in the same words as the phone's own. */
export function createAdapter(api) {
  return async config => {
    const reply = api.respond({
      method: config.method.toUpperCase(),
      url: axios.getUri(config),
      authorization: AxiosHeaders.from(config.headers).get('X-Authorization'),
    });
    if (!reply) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config, {});
    }
    if (reply.delayMs > 0) {
      await waitFor(reply.delayMs, config);
    }

    const { status, headers, text } = reply;
    const response = { status, headers, data: text, config, request: {} };
    if (config.validateStatus && !config.validateStatus(status)) {
      throw new AxiosError(
        `Request failed with status code ${status}`,
        status < 500 ? AxiosError.ERR_BAD_REQUEST : AxiosError.ERR_BAD_RESPONSE,
        config,
        response.request,
        response,
      );
    }
    return response;
  };
}
