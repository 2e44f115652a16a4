import { spawn } from 'node:child_process';
import { createInterface } from 'node:readline';

function readAddress(server) {
  return new Promise((resolve, reject) => {
    createInterface({ input: server.stdout }).on('line', line => {
      const address = line.match(/^Preview +(\S+)/)?.[1];
      if (address) {
        resolve(address);
      }
    });
    server.on('exit', () => reject(new Error('The preview did not start.')));
  });
}

/**
 * Jest's global setup for browser tests: one `npm run dev` for the whole run,
 * unless PREVIEW_URL names a running one.
 */
export default async function startPreview() {
  if (!process.env.PREVIEW_URL) {
    const server = spawn(
      process.execPath,
      [require.resolve('../../dev/serve')],
      {
        env: { ...process.env, PORT: '0', NODE_ENV: 'development' },
        stdio: ['ignore', 'pipe', 'inherit'],
      },
    );
    process.on('exit', () => server.kill());
    process.env.PREVIEW_URL = await readAddress(server);
    // The server ends with Jest, and must not keep Jest from ending.
    server.unref();
    server.stdout.unref();
  }

  // The page answers once the app is built, so no test's timeout pays for that.
  const page = await fetch(process.env.PREVIEW_URL);
  const text = await page.text();
  if (!page.ok) {
    throw new Error(`The preview did not build: ${text}`);
  }
}
