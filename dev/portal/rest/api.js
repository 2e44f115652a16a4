import { byteLength, record } from '../records';
import { route } from './routes';

const NO_ANSWER = { status: 504, body: '', delayMs: Infinity };

/** `/v2/a?x=1&ids[]=2` has the path `/a` and params `{x: '1', ids: ['2']}`. */
function parseUrl(url) {
  const { pathname, search, searchParams } = new URL(url, 'http://127.0.0.1');
  const params = {};
  searchParams.forEach((value, key) => {
    if (key.endsWith('[]')) {
      params[key.slice(0, -2)] = searchParams.getAll(key);
    } else {
      params[key] = value;
    }
  });
  return { path: pathname.replace(/^\/v2/, ''), search, params };
}

function toReply({ status = 200, body = '', headers = {}, delayMs = 0 }, time) {
  const isText = typeof body === 'string';
  const named = Object.entries(headers).map(([name, value]) => [
    name.toLowerCase(),
    String(value),
  ]);
  return {
    status,
    delayMs,
    text: isText ? body : JSON.stringify(body),
    headers: {
      'content-type': isText ? 'text/html' : 'application/json',
      date: new Date(time).toUTCString(),
      ...Object.fromEntries(named),
    },
  };
}

/** The REST API with its faults and scripted answers, apart from transport. */
export function createApi({ accounts, faults, now }) {
  const requests = [];
  let scripts = [];

  function takeScript(target) {
    const script = scripts.find(
      ({ pathPart, times }) => times > 0 && target.includes(pathPart),
    );
    if (!script) {
      return {};
    }
    script.times -= 1;
    return script.answer;
  }

  function answerTo({ authorization, search, ...request }) {
    if (faults.timeOut) {
      return NO_ANSWER;
    }
    const scripted = takeScript(request.path + search);
    if (scripted.status !== undefined || scripted.body !== undefined) {
      return scripted;
    }
    const account = faults.rejectTokens
      ? undefined
      : accounts.find(({ token }) => authorization === `Token ${token}`);
    return { ...scripted, ...route({ ...request, account, time: now() }) };
  }

  return {
    requests,
    /** Gives `{status, headers, text, delayMs}`, or null when unreachable. */
    respond({ method, url, authorization }) {
      const { path, search, params } = parseUrl(url);
      const request = { method, path, search, params, authorization };
      const reply = faults.goOffline ? null : toReply(answerTo(request), now());
      const bytes = byteLength(reply?.text ?? '');
      record(requests, { method, path, params, bytes });
      return reply;
    },
    /**
     * Scripts the next requests whose path or query holds `pathPart`. An answer
     * with neither `status` nor `body` is the real one, made when it is asked.
     */
    answerNext(pathPart, answer, times = 1) {
      // JSON carries Infinity as null.
      scripts.push({ pathPart, answer, times: times ?? Infinity });
    },
    resetAnswers() {
      scripts = [];
    },
  };
}
