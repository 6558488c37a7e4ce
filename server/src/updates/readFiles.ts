import path from 'node:path';

import {sortFiles} from '../import/sortFiles';
import {keepFile} from '../import/sourceFile';
import type {CityParts, Sources} from '../store/parts';
import {type Builder, buildMap} from './buildMap';

/** Reads and checks an import's files, and stores nothing. It loads only the readers that they need. */
export async function readFiles(fileNames: string[], builder: Builder) {
  const files = sortFiles(fileNames);
  const {mapFile, timetableFile, teamFiles} = files;
  // The quickest first, so that a slip in a spreadsheet is not found after a long wait.
  const rows =
    teamFiles.length > 0 &&
    (await (
      await import('../import/team/readTeamFiles')
    ).readTeamFiles(teamFiles));
  const read: CityParts & Sources = {};
  if (timetableFile) {
    builder.onProgress(`Reading ${path.basename(timetableFile)}`);
    const {readGtfs} = await import('../import/gtfs/readGtfs');
    read.timetable = await readGtfs(timetableFile);
    read.timetable_source = await keepFile(timetableFile);
  }
  if (mapFile) {
    read.map = await buildMap(mapFile, builder);
    read.map_source = await keepFile(mapFile);
  }
  return {files, rows, read};
}

export type ReadFiles = Awaited<ReturnType<typeof readFiles>>;
