// The slow work of building a map. Each task loads its own code, as it usually has a process to itself.
import path from 'node:path';

import {networkTags, type TagMaker} from '../import/osm/read/tagMakers';
import {readOsm} from '../import/osm/readOsm';
import type {CityMap} from '../store/parts';

/** `share` runs from 0 to 1, for the steps that can tell. */
export type OnProgress = (step: string, share?: number) => void;

const read = (file: string, onProgress: OnProgress, makeTags?: TagMaker) =>
  readOsm(
    file,
    share => onProgress(`Reading ${path.basename(file)}`, share),
    makeTags,
  );

/** Each gives some of a map's fields. None keeps the extract in a variable, so its memory is free for the second half. */
export const TASKS = {
  async places(file: string, onProgress: OnProgress) {
    const {describeCity, indexCity} =
      await import('../import/osm/buildOsmCity');
    const city = await read(file, onProgress).then(indexCity);
    onProgress('Finding places, entrances and facilities');
    return describeCity(city, path.basename(file).split('.')[0]);
  },

  /** Reads the file for itself, as that is quicker than to be sent the extract. */
  async network(file: string, onProgress: OnProgress) {
    const {draftNetwork, packNetwork} =
      await import('../import/network/buildNetwork');
    const drafted = await read(file, onProgress, networkTags()).then(
      extract => {
        onProgress('Building the walking network');
        extract.relations = extract.relations.filter(
          ({tags}) => tags.type === 'multipolygon',
        );
        return draftNetwork(extract);
      },
    );
    return {network: packNetwork(drafted)};
  },

  async conversion(stored: unknown) {
    const {convertMap} = await import('../store/convertFirstRelease');
    return convertMap(stored);
  },
};

export type Task = keyof typeof TASKS;

export interface Job {
  /** Between them they give a whole map. */
  tasks: Task[];
  input: unknown;
  /** About how many map elements it works on, which is what its memory goes by. */
  elements: number;
}

export type RunJob = (job: Job, onProgress: OnProgress) => Promise<CityMap>;

export const runHere: RunJob = async ({tasks, input}, onProgress) =>
  Object.assign(
    {},
    ...(await Promise.all(
      tasks.map(task => TASKS[task](input as string, onProgress)),
    )),
  );
