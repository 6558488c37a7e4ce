import type {OsmCity} from '../import/osm/buildOsmCity';

/** Each is imported, and stored, without touching the others. */
export interface CityParts {
  map?: OsmCity;
  timetable?: unknown;
  team?: unknown;
}
