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
  // The network first, as it is the smaller to hold during the other task.
  return runJob(
    {tasks: ['network', 'places'], input: file, elements},
    onProgress,
  );
}
