import {isDeepStrictEqual} from 'node:util';

import type {OsmCity} from '../osm/buildOsmCity';
import {openAirSpot, streetSide} from '../osm/doors/streetSide';
import {mapAround} from '../osm/indexed/storedPaths';
import {placesToGuessDoorsFor} from './applyTeamRecords';
import type {TeamRecords} from './teamRecords';

/** Puts a spot on the street side of each place that the team has left with no door. Run it when the map or the records change. */
export function withGuessedDoors(
  city: OsmCity,
  team: TeamRecords,
): TeamRecords {
  const places = placesToGuessDoorsFor(city.records, team);
  const guessedDoors: TeamRecords['guessedDoors'] = new Map();
  if (places.length > 0) {
    const map = mapAround(places, city.paths, city.basemap, city.info.bounds);
    const streets = [...new Set(map.streets.map(({tags}) => tags.name!))].sort(
      (a, b) => b.length - a.length,
    );
    places.forEach(({id, address}, at) => {
      const place = map.elements[at];
      const building = map.buildingOf(place);
      const street = streets.find(name => address.includes(name));
      const spot = building
        ? streetSide(map, place, building, street)
        : openAirSpot(map, place);
      guessedDoors.set(id, map.latLng(spot));
    });
  }
  return isDeepStrictEqual(guessedDoors, team.guessedDoors)
    ? team
    : {...team, guessedDoors};
}
