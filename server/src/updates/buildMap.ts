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
  const places = runJob({name: 'places', ...job}, onProgress);
  if (
    elements > SIDE_BY_SIDE.mostElements ||
    process.availableMemory() < SIDE_BY_SIDE.leastFreeBytes
  ) {
    await places;
  }
  const [city, network] = await Promise.all([
    places,
    runJob({name: 'network', ...job}, onProgress),
  ]);
  return {...city, network};
}
