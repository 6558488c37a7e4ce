import type {Access, Entrance} from '@navmap/core';

import type {Ground} from '../ground/Ground';
import {accessFields, noteOf, oneLine} from '../notes';
import {streetOf} from '../places/addresses';
import type {Site} from '../places/findSites';
import {floorOf, parseAccess} from '../tagValues';
import {doorNames, whereWords} from './doorNames';
import {doorAccess, doorNote} from './doorTags';
import type {Door} from './findDoors';
import {streetSide} from './streetSide';

/** Getting into the building is no use where the place inside it is marked as worse. */
function accessThrough(door: Access, place: Access): Access {
  const isBetter =
    (place === 'no' && (door === 'yes' || door === 'limited')) ||
    (place === 'limited' && door === 'yes');
  return isBetter ? place : door;
}

function mappedEntrance(
  ground: Ground,
  site: Site,
  {node, shared}: Door,
  name: string,
) {
  const door = doorAccess(node.tags);
  const place = parseAccess(site.tags.wheelchair);
  const access = shared ? accessThrough(door.access, place) : door.access;
  const lowered = access !== door.access;
  const entrance: Entrance = {
    id: node.id,
    placeId: site.feature.id,
    name,
    ...ground.latLng(node.point),
    floor: floorOf(node.tags),
    ...accessFields(access),
    stepFree: door.stepFree && !lowered && !(shared && place === 'no'),
    approximate: false,
    shared,
    note: noteOf(
      lowered &&
        `The building's door is ${door.access === 'yes' ? '' : 'partly '}accessible, but this place is marked ${place === 'no' ? 'not' : 'only partly'} accessible`,
      doorNote(node.tags),
    ),
  };
  return {entrance, rank: !shared ? 0 : lowered ? 2 : 1};
}

function approximateEntrance(ground: Ground, site: Site): Entrance {
  const {feature, building, tags} = site;
  const outline = building ?? feature;
  // Outside any building, a place on a floor of its own is in a station or an arcade.
  const floor = building ? null : floorOf(tags);
  const point =
    outline.shape === 'node' || floor
      ? feature.point
      : streetSide(
          ground,
          feature,
          outline,
          streetOf(tags) ?? streetOf(outline.tags),
        );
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
