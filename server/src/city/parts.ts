import type {OsmCity} from '../import/osm/buildOsmCity';
import type {Timetable} from '../transit/timetable';

/** Each is imported, and stored, without touching the others. */
export interface CityParts {
  map?: OsmCity;
  timetable?: Timetable;
  team?: unknown;
}
