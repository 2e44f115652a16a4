import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { listen } from './listen';

const CONTROL_PATH = /^\/control\/?([^?]*)/;

const CORS_HEADERS = {
  'access-control-allow-origin': '*',
  'access-control-allow-headers': 'X-Authorization, Content-Type',
  'access-control-expose-headers': 'Date, Retry-After',
  'access-control-max-age': '600',
};

function sendJson(response, status, body) {
  response
    .writeHead(status, { ...CORS_HEADERS, 'content-type': 'application/json' })
    .end(JSON.stringify(body));
}

async function callControl(portal, name, request, response) {
  if (request.method !== 'POST' || !portal.controlNames.includes(name)) {
    const names = portal.controlNames.join(', ');
    sendJson(response, 404, { error: `POST to one of: ${names}` });
    return;
  }
  try {
    const args = JSON.parse((await text(request)) || '[]');
    if (!Array.isArray(args)) {
      throw new Error('The body must be a JSON array of arguments');
    }
    sendJson(response, 200, { result: portal[name](...args) ?? null });
  } catch (error) {
    sendJson(response, 400, { error: error.message });
  }
}

function callApi(portal, { method, url, headers }, response) {
  const authorization = headers['x-authorization'];
  const reply = portal.respond({ method, url, authorization });
  if (!reply) {
    response.destroy();
  } else if (Number.isFinite(reply.delayMs)) {
    const timer = setTimeout(() => {
      response.writeHead(reply.status, { ...CORS_HEADERS, ...reply.headers });
      response.end(reply.text);
    }, reply.delayMs);
    response.on('close', () => clearTimeout(timer));
  }
}

export function startHttpServer(portal, port) {
  const server = createServer((request, response) => {
    const [, control] = request.url.match(CONTROL_PATH) ?? [];
    if (request.method === 'OPTIONS') {
      response.writeHead(204, CORS_HEADERS).end();
    } else if (control === undefined) {
      callApi(portal, request, response);
    } else if (control === '') {
      sendJson(response, 200, portal.state());
    } else {
      callControl(portal, control, request, response);
    }
  });
  return listen(server, port);
}
