// The slow work of building a map. Each job loads its own code, as it usually has a thread to itself.
import path from 'node:path';

import {slimForNetwork} from '../import/osm/read/slimForNetwork';
import {readOsm} from '../import/osm/readOsm';

/** `share` runs from 0 to 1, for the steps that can tell. */
export type OnProgress = (step: string, share?: number) => void;

const read = (file: string, onProgress: OnProgress) =>
  readOsm(file, share => onProgress(`Reading ${path.basename(file)}`, share));

export const JOBS = {
  async places(file: string, onProgress: OnProgress) {
    const [extract, {buildOsmCity}] = await Promise.all([
      read(file, onProgress),
      import('../import/osm/buildOsmCity'),
    ]);
    onProgress('Finding places, entrances and facilities');
    return buildOsmCity(extract, {name: path.basename(file).split('.')[0]});
  },

  /** Reads the file for itself, as that is quicker than to be sent the extract. */
  async network(file: string, onProgress: OnProgress) {
    const [extract, {buildNetwork}] = await Promise.all([
      read(file, onProgress),
      import('../import/network/buildNetwork'),
    ]);
    onProgress('Building the walking network');
    return buildNetwork(slimForNetwork(extract));
  },

  async conversion(stored: unknown) {
    const {convertMap} = await import('../store/convertFirstRelease');
    return convertMap(stored);
  },
};

export type JobName = keyof typeof JOBS;
type Output<Name extends JobName> = Awaited<ReturnType<(typeof JOBS)[Name]>>;

export interface Job<Name extends JobName = JobName> {
  name: Name;
  input: Parameters<(typeof JOBS)[Name]>[0];
  /** About how many map elements it works on, which is what its memory goes by. */
  elements: number;
}

export type RunJob = <Name extends JobName>(
  job: Job<Name>,
  onProgress: OnProgress,
) => Promise<Output<Name>>;

export const runHere: RunJob = ({name, input}, onProgress) =>
  JOBS[name](input as never, onProgress) as never;
