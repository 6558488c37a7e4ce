import type {Network} from '@navmap/engine';

import type {OsmCity} from '../import/osm/buildOsmCity';
import type {TeamRecords} from '../import/team/teamRecords';
import type {Timetable} from '../transit/timetable';

/** Each is imported, and stored, without touching the others. */
export interface CityParts {
  map?: OsmCity & {network: Network};
  timetable?: Timetable;
  /** Laid over the map's records whenever the city is loaded, so that they outlive a new map. */
  team?: TeamRecords;
}
