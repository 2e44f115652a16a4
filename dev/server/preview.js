import { readFile } from 'node:fs/promises';
import { stripVTControlCharacters } from 'node:util';
import { runServer } from 'metro';
import { HOST } from '../addresses';
import { createMetroConfig } from './metroConfig';

const HTML = 'text/html; charset=utf-8';
const SCRIPT = 'text/javascript; charset=utf-8';
const TEXT = 'text/plain; charset=utf-8';

const ICON_FONT =
  '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';

const file = (type, name) => ({
  type,
  read: () => readFile(require.resolve(name)),
});

const FILES = {
  '/controls': file(HTML, '../controls/index.html'),
  '/controls.js': file(SCRIPT, '../controls/controls.js'),
  '/canvaskit.js': file(SCRIPT, 'canvaskit-wasm/bin/full/canvaskit.js'),
  '/canvaskit.wasm': file(
    'application/wasm',
    'canvaskit-wasm/bin/full/canvaskit.wasm',
  ),
  '/icons.ttf': file('font/ttf', ICON_FONT),
};

const serveRoutes = routes => async (request, response, next) => {
  const route = routes[request.url.split('?')[0]];
  if (!route) {
    next();
    return;
  }
  try {
    const body = await route.read();
    response.writeHead(200, { 'Content-Type': route.type }).end(body);
  } catch (error) {
    response.writeHead(500, { 'Content-Type': TEXT }).end(error.message);
  }
};

/**
 * Serves the app to a browser. The page fetches `addresses` when it loads, so
 * they stay out of the bundle and of Metro's cache.
 */
export async function startPreview({ port, production, addresses }) {
  const bundlePath = `dev/browser/index.bundle?platform=web&dev=${!production}&minify=false`;
  const routes = {
    ...FILES,
    '/': { type: HTML, read: readAppPage },
    '/addresses.json': {
      type: 'application/json',
      read: () => JSON.stringify(addresses),
    },
  };
  const { httpServer } = await runServer(createMetroConfig(port), {
    host: HOST,
    unstable_extraMiddleware: [serveRoutes(routes)],
  });
  const url = `http://${HOST}:${httpServer.address().port}/`;

  async function build() {
    const reply = await fetch(url + bundlePath);
    if (!reply.ok) {
      const { message } = await reply.json();
      throw new Error(stripVTControlCharacters(message));
    }
    await reply.body.cancel();
  }

  // Building first turns a broken edit into a message instead of a blank page.
  async function readAppPage() {
    await build();
    const page = await readFile(
      require.resolve('../browser/index.html'),
      'utf8',
    );
    return page.replace('BUNDLE_PATH', bundlePath);
  }

  return { url, build };
}
