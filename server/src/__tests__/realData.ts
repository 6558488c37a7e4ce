import {existsSync} from 'node:fs';
import path from 'node:path';

const folder =
  process.env.NAVMAP_TEST_DATA ??
  path.resolve(__dirname, '../../../../shared/data');

export const realFile = (name: string) => path.join(folder, name);

export const describeWithRealData = existsSync(folder)
  ? describe
  : describe.skip;
