import { readFile } from 'node:fs/promises';
import { LOGINS } from '../logins';
import { createSimulatedPortal, installationFromRecording } from '../portal';
import { startServers } from '../portal/servers';
import { readOptions } from './options';
import { startPreview } from './preview';

async function readRecording(file) {
  try {
    return installationFromRecording(await readFile(file, 'utf8'));
  } catch (error) {
    throw new Error(`Cannot replay ${file}: ${error.message}`);
  }
}

async function startSimulator({ ports, replayFile }) {
  const portal = createSimulatedPortal({
    moving: true,
    installations: replayFile ? [await readRecording(replayFile)] : undefined,
  });
  return startServers(portal, {
    httpPort: ports.portal,
    brokerPort: ports.broker,
  });
}

function printAddresses(url, { portalUrl, brokerUrl, controlUrl }) {
  console.log(`\nPreview   ${url}`);
  console.log(`Portal    ${portalUrl}`);
  console.log(`Broker    ${brokerUrl}`);
  if (controlUrl) {
    console.log(`Controls  ${url}controls\n\nTest logins`);
    console.table(LOGINS, ['email', 'token']);
  }
}

/** Starts the simulated portal and the preview, and builds the first bundle. */
export async function startDevelopment(args, env) {
  const options = readOptions(args, env);
  const simulator = options.simulated ? await startSimulator(options) : {};
  const addresses = {
    portalUrl: options.portalUrl ?? simulator.portalUrl,
    brokerUrl: options.brokerUrl ?? simulator.brokerUrl,
    controlUrl: simulator.controlUrl,
  };
  const preview = await startPreview({
    port: options.ports.preview,
    production: options.production,
    addresses,
  });
  printAddresses(preview.url, addresses);

  console.log('\nBuilding the app. The first build takes about a minute.');
  // The server stays up after a failed build: the next edit may mend it.
  await preview.build().then(
    () => console.log('Ready. Reload the page to see an edit.'),
    error => console.error(error.message),
  );
}
