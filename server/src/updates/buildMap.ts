import {estimateElements} from '../import/osm/readOsm';
import type {CityMap} from '../store/parts';
import type {OnProgress, RunJob} from './jobs';

export interface Builder {
  runJob: RunJob;
  onProgress: OnProgress;
}

/** Side by side, the two jobs take half the time and twice the memory. */
const SIDE_BY_SIDE = {mostElements: 1e6, leastFreeBytes: 1.5 * 2 ** 30};

export async function buildMap(
  file: string,
  {runJob, onProgress}: Builder,
): Promise<CityMap> {
  const elements = await estimateElements(file);
  const job = {input: file, elements};
  const isSideBySide =
    elements <= SIDE_BY_SIDE.mostElements &&
    process.availableMemory() >= SIDE_BY_SIDE.leastFreeBytes;
  // First, as it is the slower job, and what it gives is the smaller to hold during the other.
  const walking = runJob(
    {name: 'network', ...job},
    isSideBySide ? () => {} : onProgress,
  );
  if (!isSideBySide) {
    await walking;
  }
  const [network, city] = await Promise.all([
    walking,
    runJob({name: 'places', ...job}, onProgress),
  ]);
  return {...city, network};
}
