import type {Entrance} from '@navmap/core';

import type {IndexedMap} from '../indexed/IndexedMap';
import {accessFields, oneLine} from '../notes';
import {streetOf} from '../places/addresses';
import type {Site} from '../places/findSites';
import {asSharedDoor} from '../recordRules';
import {floorOf, parseAccess} from '../tagValues';
import {doorNames, whereWords} from './doorNames';
import {doorAccess, doorNote} from './doorTags';
import type {Door} from './findDoors';
import {openAirSpot, streetSide} from './streetSide';

function mappedEntrance(
  map: IndexedMap,
  site: Site,
  {node, shared}: Door,
  name: string,
) {
  const door = {...doorAccess(node.tags), note: doorNote(node.tags)};
  const seen = shared
    ? asSharedDoor(door, parseAccess(site.tags.wheelchair))
    : {...door, ...accessFields(door.access)};
  const entrance: Entrance = {
    id: node.id,
    placeId: site.element.id,
    name,
    ...map.latLng(node.point),
    floor: floorOf(node.tags),
    ...seen,
    approximate: false,
    shared,
  };
  return {entrance, rank: !shared ? 0 : seen.access === door.access ? 1 : 2};
}

function likelySpot(map: IndexedMap, {element, building, tags, category}: Site) {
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

function approximateEntrance(map: IndexedMap, site: Site): Entrance {
  const {element, building, tags} = site;
  // Outside any building, a place on a floor of its own is in a station or an arcade.
  const floor = building ? null : floorOf(tags);
  const point = floor ? element.point : likelySpot(map, site);
  return {
    id: `${element.id}-door`,
    placeId: element.id,
    name: oneLine(`Entrance ${floor ? '' : whereWords(map, site, point)}`),
    ...map.latLng(point),
    floor,
    ...accessFields('unknown'),
    stepFree: false,
    approximate: true,
    shared: false,
    note: '',
  };
}

/** Every place's entrances. Of those that share a door, the one that tells the door as it is comes first. */
export function entrancesOf(
  map: IndexedMap,
  doorsBySite: Map<Site, Door[]>,
): Entrance[] {
  return [...doorsBySite]
    .flatMap(([site, doors]) => {
      if (doors.length === 0) {
        return {entrance: approximateEntrance(map, site), rank: 0};
      }
      const names = doorNames(map, site, doors);
      return doors.map((door, at) =>
        mappedEntrance(map, site, door, names[at]),
      );
    })
    .sort((a, b) => a.rank - b.rank)
    .map(({entrance}) => entrance);
}
