import type {Entrance} from '@navmap/core';

import type {Ground} from '../ground/Ground';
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
  ground: Ground,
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
    placeId: site.feature.id,
    name,
    ...ground.latLng(node.point),
    floor: floorOf(node.tags),
    ...seen,
    approximate: false,
    shared,
  };
  return {entrance, rank: !shared ? 0 : seen.access === door.access ? 1 : 2};
}

function likelySpot(ground: Ground, {feature, building, tags, category}: Site) {
  const outline = building ?? feature;
  return outline.shape === 'node' || category === 'square'
    ? openAirSpot(ground, feature)
    : streetSide(
        ground,
        feature,
        outline,
        streetOf(tags) ?? streetOf(outline.tags),
      );
}

function approximateEntrance(ground: Ground, site: Site): Entrance {
  const {feature, building, tags} = site;
  // Outside any building, a place on a floor of its own is in a station or an arcade.
  const floor = building ? null : floorOf(tags);
  const point = floor ? feature.point : likelySpot(ground, site);
  return {
    id: `${feature.id}-door`,
    placeId: feature.id,
    name: oneLine(`Entrance ${floor ? '' : whereWords(ground, site, point)}`),
    ...ground.latLng(point),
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
  ground: Ground,
  doorsBySite: Map<Site, Door[]>,
): Entrance[] {
  return [...doorsBySite]
    .flatMap(([site, doors]) => {
      if (doors.length === 0) {
        return {entrance: approximateEntrance(ground, site), rank: 0};
      }
      const names = doorNames(ground, site, doors);
      return doors.map((door, at) =>
        mappedEntrance(ground, site, door, names[at]),
      );
    })
    .sort((a, b) => a.rank - b.rank)
    .map(({entrance}) => entrance);
}
