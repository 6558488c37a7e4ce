// npm runs this after an install in the checkout, and before packing or installing from git.
import {run} from './run.mjs';
import {ensureBuilt, install} from './upToDate.mjs';

run('npx', ['patch-package', '--error-on-fail']);
install.markDone();
ensureBuilt();
