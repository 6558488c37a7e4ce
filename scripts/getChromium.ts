import {execSync} from 'node:child_process';

import {chromiumLaunch} from './chromium';

if (chromiumLaunch.executablePath === undefined) {
  execSync('npx playwright install --only-shell chromium', {stdio: 'inherit'});
}
