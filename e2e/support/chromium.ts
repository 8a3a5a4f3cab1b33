import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const candidates = (process.env.PATH ?? '')
  .split(delimiter)
  .flatMap((folder) =>
    ['chromium', 'chromium-browser', 'google-chrome'].map((name) => join(folder, name)),
  );

/** `CHROMIUM`, or the one on the PATH, or else Playwright's own. */
export const launchOptions = {
  executablePath: process.env.CHROMIUM ?? candidates.find(existsSync),
};
