import type {Entrance} from '@navmap/core';

import type {Tags} from '../extract';
import type {IndexedMap} from '../indexed/IndexedMap';
import {LineIndex} from '../indexed/indexes';
import type {MapElement} from '../indexed/MapElement';
import {accessFields, oneLine} from '../notes';
import {streetOf} from '../places/addresses';
import {guessedEntrance} from '../places/Destination';
import type {Site} from '../places/findSites';
import {asSharedDoor} from '../recordRules';
import {floorOf, parseAccess} from '../vocabulary';
import {doorNames, whereWords} from './doorNames';
import {doorAccess, doorFacts, doorNote} from './doorTags';
import type {Door} from './findDoors';
import {openAirSpot, streetSide} from './streetSide';

/** A door as its own tags tell it. */
export function mappedEntrance(
  map: IndexedMap,
  placeId: string,
  {id, point, tags}: MapElement,
  name: string,
): Entrance {
  const {access, stepFree} = doorAccess(tags);
  return {
    id,
    placeId,
    name,
    ...map.latLng(point),
    floor: floorOf(tags),
    ...accessFields(access),
    stepFree,
    approximate: false,
    shared: false,
    note: doorNote(tags),
    ...doorFacts(tags),
  };
}

function asSeenFrom(site: Site, door: Entrance, shared: boolean) {
  if (!shared) {
    return {entrance: door, rank: 0};
  }
  const seen = asSharedDoor(door, parseAccess(site.tags.wheelchair));
  return {
    entrance: {...door, ...seen, shared},
    rank: seen.access === door.access ? 1 : 2,
  };
}

function likelySpot(
  map: IndexedMap,
  {element, building, tags, category}: Site,
) {
  const outline = building ?? element;
  return outline.shape === 'node' || category === 'square'
    ? openAirSpot(map, element)
    : streetSide(
        map,
        element,
        outline,
        streetOf(tags) ?? streetOf(outline.tags),
      );
}

/** A kiosk under an escalator is reached from the hall this close beside it. */
const BESIDE_HALL_M = 5;

const isWalkway = ({highway}: Tags) =>
  /^(pedestrian|footway|corridor)$/.test(highway ?? '');

function approximateEntrance(
  map: IndexedMap,
  walkways: LineIndex,
  site: Site,
): Entrance {
  const {element, building, tags} = site;
  // Outside any building, a place on a floor of its own is in a station or an arcade.
  const floor = building ? null : floorOf(tags);
  const point = floor
    ? (
        walkways.nearest(
          element.point,
          BESIDE_HALL_M,
          way => floorOf(way.tags) === floor,
        ) ?? element
      ).point
    : likelySpot(map, site);
  const name = oneLine(`Entrance ${floor ? '' : whereWords(map, site, point)}`);
  return {...guessedEntrance(map, element.id, name, point), floor};
}

/** Every place's entrances. Of those that share a door, the one that tells the door as it is comes first. */
export function entrancesOf(
  map: IndexedMap,
  doorsBySite: Map<Site, Door[]>,
): Entrance[] {
  const walkways = new LineIndex(map.tagged('level', isWalkway));
  return [...doorsBySite]
    .flatMap(([site, doors]) => {
      if (doors.length === 0) {
        return {entrance: approximateEntrance(map, walkways, site), rank: 0};
      }
      const names = doorNames(map, site, doors);
      return doors.map(({node, shared}, at) =>
        asSeenFrom(
          site,
          mappedEntrance(map, site.element.id, node, names[at]),
          shared,
        ),
      );
    })
    .sort((a, b) => a.rank - b.rank)
    .map(({entrance}) => entrance);
}
