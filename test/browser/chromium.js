import { existsSync } from 'node:fs';
import path from 'node:path';
import { chromium } from 'playwright-core';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const FLAGS = [
  '--disable-gpu',
  '--disable-quic',
  '--no-first-run',
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
];

function findOnPath() {
  const folders = process.env.PATH.split(path.delimiter);
  return NAMES.flatMap(name =>
    folders.map(folder => path.join(folder, name)),
  ).find(existsSync);
}

export function launchChromium() {
  const executablePath = process.env.CHROMIUM_PATH || findOnPath();
  if (!executablePath) {
    throw new Error(
      'Browser tests need Chromium. Put it on PATH, or set CHROMIUM_PATH.',
    );
  }
  return chromium.launch({ executablePath, args: FLAGS });
}
