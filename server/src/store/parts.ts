import type {Network} from '@navmap/engine';

import type {OsmCity} from '../import/osm/buildOsmCity';
import type {SourceFile} from '../import/sourceFile';
import {applyTeamRecords} from '../import/team/applyTeamRecords';
import type {TeamRecords} from '../import/team/teamRecords';
import type {Timetable} from '../transit/timetable';

export type CityMap = OsmCity & {network: Network};

/** What the operator has overruled. It is laid over the map's own. */
export interface Choices {
  name?: string;
  timeZone?: string;
}

/** Each is imported, and stored, without touching the others. */
export interface CityParts {
  map?: CityMap;
  timetable?: Timetable;
  /** Laid over the map's records whenever the city is loaded, so that they outlive a new map. */
  team?: TeamRecords;
  choices?: Choices;
}

/** The files that the map and the timetable were built from. They are read only to build them again. */
export interface Sources {
  map_source?: SourceFile;
  timetable_source?: SourceFile;
}

export const CITY_KINDS = ['map', 'timetable', 'team', 'choices'] as const;
export const PART_KINDS = [
  ...CITY_KINDS,
  'map_source',
  'timetable_source',
] as const;
export type PartKind = (typeof PART_KINDS)[number];

export const infoOf = (map: CityMap, choices?: Choices) => ({
  ...map.info,
  ...choices,
});

/** The map's records with the team's laid over them. */
export const recordsOf = (map: CityMap, {team, choices}: CityParts) =>
  applyTeamRecords(map.records, team, infoOf(map, choices).timeZone);
