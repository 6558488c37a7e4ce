import {existsSync} from 'node:fs';
import path from 'node:path';

const onPath = (process.env.PATH ?? '')
  .split(path.delimiter)
  .flatMap(folder =>
    ['chromium-headless-shell', 'chromium', 'chromium-browser'].map(name =>
      path.join(folder, name),
    ),
  );

/** With no Chromium on PATH, Playwright starts the one that it installed. */
export const chromiumLaunch = {
  executablePath: onPath.find(existsSync),
  args: [
    '--disable-background-networking',
    '--disable-component-update',
    '--disable-quic',
    '--enable-unsafe-swiftshader',
  ],
};
