import path from 'node:path';
import { parseArgs } from 'node:util';
import { DEFAULT_PORTS } from '../addresses';

const ANY_FREE_PORT = 0;

function readPorts(text) {
  if (!text) {
    return DEFAULT_PORTS;
  }
  if (!/^\d+$/.test(text) || Number(text) > 65535) {
    throw new Error(`PORT must be a number up to 65535, not "${text}".`);
  }
  return {
    preview: Number(text),
    portal: ANY_FREE_PORT,
    broker: ANY_FREE_PORT,
  };
}

function readAddress(env, name, scheme) {
  const address = env[name]?.trim() || undefined;
  if (address && !new RegExp(`^${scheme}s?://.`).test(address)) {
    throw new Error(`${name} must start with ${scheme}:// or ${scheme}s://.`);
  }
  return address;
}

/** What the command line and the environment ask of `npm run dev`. */
export function readOptions(args, env) {
  const { replay } = parseArgs({
    args,
    options: { replay: { type: 'string' } },
  }).values;
  const portalUrl = readAddress(env, 'PORTAL_URL', 'http');
  const brokerUrl = readAddress(env, 'BROKER_URL', 'ws');
  const simulated = !(portalUrl && brokerUrl);
  if (replay && !simulated) {
    throw new Error(
      '--replay needs the simulated portal. Unset PORTAL_URL and BROKER_URL.',
    );
  }

  return {
    ports: readPorts(env.PORT?.trim()),
    portalUrl,
    brokerUrl,
    simulated,
    // npm runs scripts from the project's root; INIT_CWD is where it was typed.
    replayFile: replay && path.resolve(env.INIT_CWD ?? '', replay),
    production: env.NODE_ENV === 'production',
  };
}
