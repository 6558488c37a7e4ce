import {isDeepStrictEqual} from 'node:util';

import type {OsmCity} from '../osm/buildOsmCity';
import {openAirSpot, streetSide} from '../osm/doors/streetSide';
import {groundAround} from '../osm/ground/storedGround';
import {placesToGuessDoorsFor} from './applyTeamRecords';
import type {TeamRecords} from './teamRecords';

/** Puts a spot on the street side of each place that the team has left with no door. Run it when the map or the records change. */
export function withGuessedDoors(map: OsmCity, team: TeamRecords): TeamRecords {
  const places = placesToGuessDoorsFor(map.records, team);
  const guessedDoors: TeamRecords['guessedDoors'] = new Map();
  if (places.length > 0) {
    const ground = groundAround(
      places,
      map.ground,
      map.basemap,
      map.info.bounds,
    );
    const streets = [
      ...new Set(ground.streets.map(({tags}) => tags.name!)),
    ].sort((a, b) => b.length - a.length);
    places.forEach(({id, address}, at) => {
      const place = ground.features[at];
      const building = ground.buildingOf(place);
      const street = streets.find(name => address.includes(name));
      const spot = building
        ? streetSide(ground, place, building, street)
        : openAirSpot(ground, place);
      guessedDoors.set(id, ground.latLng(spot));
    });
  }
  return isDeepStrictEqual(guessedDoors, team.guessedDoors)
    ? team
    : {...team, guessedDoors};
}
