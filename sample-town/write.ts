import {writeFileSync} from 'node:fs';
import path from 'node:path';

import {townFiles} from './townFiles';

void townFiles().then(files => {
  for (const [name, content] of Object.entries(files)) {
    writeFileSync(path.join(__dirname, 'files', name), content);
  }
});
