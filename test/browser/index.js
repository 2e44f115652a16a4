import { createSimulatedPortal } from '../../dev/portal';
import { startServers } from '../../dev/portal/servers';
import { launchChromium } from './chromium';

function previewAddress({ portalUrl, brokerUrl }, fontScale) {
  if (!process.env.PREVIEW_URL) {
    throw new Error(
      'Set PREVIEW_URL to the address that `npm run dev` prints.',
    );
  }
  const query = new URLSearchParams({ portalUrl, brokerUrl });
  if (fontScale) {
    query.set('fontScale', fontScale);
  }
  return new URL(`?${query}`, process.env.PREVIEW_URL).href;
}

async function openPage(page, address) {
  const reply = await page.goto(address);
  if (!reply.ok()) {
    throw new Error(`The preview did not build: ${await reply.text()}`);
  }
}

/**
 * A fresh install of the app in Chromium, with a simulated portal of its own.
 * Its values hold still. `errors` collects the page's uncaught exceptions.
 */
export async function openPreview({
  width = 390,
  height = 844,
  colorScheme = 'light',
  fontScale,
  portalOptions,
} = {}) {
  const portal = createSimulatedPortal({ moving: false, ...portalOptions });
  const servers = await startServers(portal);
  let browser;

  async function close() {
    await browser?.close();
    await servers.close();
  }

  try {
    browser = await launchChromium();
    const page = await browser.newPage({
      viewport: { width, height },
      colorScheme,
      permissions: ['clipboard-read', 'clipboard-write'],
    });
    const errors = [];
    page.on('pageerror', error => errors.push(error.message));
    await openPage(page, previewAddress(servers, fontScale));
    return { page, portal, errors, close };
  } catch (error) {
    await close();
    throw error;
  }
}

/** Fills in the Connect screen and taps its button. */
export async function signIn(page, { email, token }) {
  await page.getByLabel('E-mail', { exact: true }).fill(email);
  await page.getByLabel('Access token', { exact: true }).fill(token);
  await page.getByRole('button', { name: 'Test connection' }).click();
}
