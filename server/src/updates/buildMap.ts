import {estimateElements} from '../import/osm/readOsm';
import type {CityMap} from '../store/parts';
import type {OnProgress, RunJob} from './jobs';

export interface Builder {
  runJob: RunJob;
  onProgress: OnProgress;
}

export async function buildMap(
  file: string,
  {runJob, onProgress}: Builder,
): Promise<CityMap> {
  const elements = await estimateElements(file);
  return runJob({name: 'places', input: file, elements}, onProgress);
}
