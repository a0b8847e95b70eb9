import {existsSync} from 'node:fs';
import path from 'node:path';

export function findChromium(): string {
  // The headless shell needs a third less CPU time than the whole browser.
  const names = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'];
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const candidates = names.flatMap(name =>
    directories.map(directory => path.join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath) {
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.');
  }
  return executablePath;
}
