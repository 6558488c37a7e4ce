import {existsSync} from 'node:fs';

import {realFile} from '../../../scripts/realFile';

export {realFile};

export const describeWithRealData = existsSync(realFile(''))
  ? describe
  : describe.skip;
