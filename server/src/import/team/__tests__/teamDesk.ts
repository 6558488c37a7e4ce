import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';

import type {CityRecords} from '@navmap/engine';

import {buildOsmCity} from '../../osm/buildOsmCity';
import {readOsm} from '../../osm/readOsm';
import {applyTeamRecords} from '../applyTeamRecords';
import {withGuessedDoors} from '../guessDoors';
import {mergeTeamRecords} from '../mergeTeamRecords';
import {readTeamFiles} from '../readTeamFiles';
import type {TeamRecords} from '../teamRecords';

export const inRepo = (file: string) =>
  path.resolve(__dirname, '../../../../..', file);

/** A spot on the sample town's square. */
export const SPOT = '31.2278,121.4682';
export const BEACON = '5a3b1e70-0c1d-4e5f-8a9b-7c6d5e4f3a2b:9:1';

export async function readMap(file = inRepo('sample-town/files/town.osm')) {
  const city = buildOsmCity(await readOsm(file));
  return {...city, bounds: city.info.bounds};
}
export type CityMap = Awaited<ReturnType<typeof readMap>>;

/** The team's side of an installation: a map, and the imports made so far. */
export class TeamDesk {
  team?: TeamRecords;
  summary = '';

  constructor(public map: CityMap) {}

  async importFiles(files: string[]) {
    const merged = mergeTeamRecords(
      this.map,
      this.team,
      await readTeamFiles(files),
    );
    this.team = withGuessedDoors(this.map, merged.team);
    this.summary = merged.summary;
    return this;
  }

  /** One import of these contents, as 1.csv, 2.csv and so on; an object is GeoJSON. */
  async import(...contents: (string | Buffer | object)[]) {
    const folder = mkdtempSync(path.join(tmpdir(), 'navmap-team-'));
    const files = contents.map((content, i) => {
      const isCsv = typeof content === 'string' || Buffer.isBuffer(content);
      const file = path.join(folder, `${i + 1}.${isCsv ? 'csv' : 'geojson'}`);
      writeFileSync(file, isCsv ? content : JSON.stringify(content));
      return file;
    });
    return this.importFiles(files).finally(() =>
      rmSync(folder, {recursive: true}),
    );
  }

  /** As if a new map had been imported. */
  changeMap(change: (records: CityRecords) => void) {
    this.map = structuredClone(this.map);
    change(this.map.records);
  }

  /** What the team says, without when it said so. */
  get said() {
    return {...this.team, changes: new Map()};
  }

  get city() {
    return applyTeamRecords(
      this.map.records,
      this.team,
      this.map.info.timeZone,
    );
  }

  place = (id: string) => this.city.places.find(one => one.id === id);
  facility = (id: string) => this.city.facilities.find(one => one.id === id);
  doors = (id: string) => this.city.entrances.filter(one => one.id === id);
  doorsOf = (id: string) =>
    this.city.entrances.filter(one => one.placeId === id);
  floorsOf = (id: string) =>
    this.city.indoorMaps.find(one => one.buildingId === id)?.floors;
}

/** Only the order among the records of one door matters. */
export const withDoorsById = (records: CityRecords) => ({
  ...records,
  entrances: records.entrances.toSorted((a, b) => a.id.localeCompare(b.id)),
});

/** Hands each test a desk with the sample town, and no imports yet. */
export function deskForEachTest(take: (desk: TeamDesk) => void) {
  let town: CityMap;
  beforeAll(async () => {
    town = await readMap();
  });
  beforeEach(() => {
    take(new TeamDesk(town));
  });
}
