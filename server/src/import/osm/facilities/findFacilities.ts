import {boundsContain, type Bounds} from '@navmap/core';
import {BoxIndex, metresBetween, widened} from '@navmap/engine';

import type {Door} from '../doors/findDoors';
import {holds, type MapElement} from '../indexed/MapElement';
import type {IndexedMap} from '../indexed/IndexedMap';
import type {Site, Sites} from '../places/findSites';
import {floorOf} from '../vocabulary';
import {isOpenToAll, type Finding} from './finding';
import {mappedLifts, mentionedLift} from './lifts';
import {mappedParking} from './parking';
import {mappedRamps, mentionedRamp} from './ramps';
import {mappedServiceDesks} from './serviceDesks';
import {mappedTactilePaths} from './tactilePaths';
import {mappedToilets, mentionedToilet} from './toilets';

export interface PlacedFinding extends Finding {
  /** Undefined for one that stands alone. */
  site?: Site;
}

/** How far from a place that is only a node its own toilet or ramp may be mapped. */
const NODE_PLACE_REACH_M = 15;
/** Beyond this, a building's only mapped place is unlikely to be its only occupant. */
const SOLE_TENANT_REACH_M = 30;

/** Returns a function that gives the place that a mapped facility belongs to. */
function ownerFinder(
  map: IndexedMap,
  sites: Sites,
  doorsBySite: Map<Site, Door[]>,
) {
  const doorOwners = new Map<MapElement, Site>();
  for (const [site, doors] of doorsBySite) {
    doors
      .filter(door => !door.shared)
      .forEach(door => doorOwners.set(door.node, site));
  }
  return ({element, members, type, floor}: Finding): Site | undefined => {
    // Parks and campuses hold nothing: a route must lead to the toilet, not to the gate.
    const encloses = (site: Site) =>
      (site.building ||
        site.category === 'station' ||
        (type === 'parking' && site.category === 'parking')) &&
      (site.element === site.building ||
        (floorOf(site.tags) ?? floor) === floor);
    const soleTenant = () => {
      const building = map.buildingOf(element);
      const tenants =
        building && building !== element ? sites.tenantsOf(building) : [];
      return tenants.length === 1 &&
        metresBetween(tenants[0].element.point, element.point) <=
          SOLE_TENANT_REACH_M
        ? tenants[0]
        : undefined;
    };
    const ledTo = () =>
      type === 'ramp'
        ? members
            .flatMap(({taggedNodes}) => taggedNodes)
            .map(node => doorOwners.get(node))
            .find(Boolean)
        : undefined;
    return (
      sites.of(element) ??
      sites.holding(element).find(encloses) ??
      ledTo() ??
      soleTenant()
    );
  };
}

function mentionsOf(
  map: IndexedMap,
  sites: Sites,
  doorsBySite: Map<Site, Door[]>,
) {
  const mentions: PlacedFinding[] = [];
  const add = (found: Finding | undefined, site?: Site) =>
    found && mentions.push({...found, site});
  const doorsSeen = new Set<MapElement>();
  for (const [site, doors] of doorsBySite) {
    const {element, tags} = site;
    add(mentionedToilet(element, tags), site);
    add(mentionedLift(element, tags), site);
    const rampsAtDoors = doors.flatMap(({node, shared}) => {
      const isOwner = !shared || !sites.of(site.building!);
      return (isOwner && mentionedRamp(node, node.tags)) || [];
    });
    for (const ramp of rampsAtDoors.filter(
      found => !doorsSeen.has(found.element),
    )) {
      doorsSeen.add(ramp.element);
      add(ramp, site);
    }
    if (rampsAtDoors.length === 0) {
      add(mentionedRamp(element, tags), site);
    }
  }
  for (const element of map.tagged(
    'toilets:wheelchair',
    tags => tags['toilets:wheelchair'] === 'yes',
  )) {
    if (!sites.of(element) && isOpenToAll(element.tags)) {
      add(mentionedToilet(element, element.tags));
    }
  }
  return mentions;
}

/** Whether a mention and a mapped facility are the same thing, in which case the mapped one gains what the mention knows. */
function absorbed(
  map: IndexedMap,
  mention: PlacedFinding,
  mapped: BoxIndex<PlacedFinding>,
) {
  const {element, site, type, access} = mention;
  const isInside = (found: PlacedFinding) => {
    if (element.shape === 'area') {
      return holds(element, found.element) || (site && found.site === site);
    }
    return (
      (site && found.site === site && element === site.element) ||
      (metresBetween(found.point, element.point) <= NODE_PLACE_REACH_M &&
        (type === 'ramp' ||
          map.buildingOf(found.element) === map.buildingOf(element)) &&
        (found.floor ?? 0) === (floorOf(element.tags) ?? found.floor ?? 0))
    );
  };

  const same = mapped
    .touching(widened((site?.building ?? element).box, NODE_PLACE_REACH_M))
    .filter(found => found.type === type && isInside(found));
  if (same.length === 1 && (same[0].access !== 'no' || access === 'no')) {
    same[0].access = same[0].access === 'unknown' ? access : same[0].access;
    same[0].site ??= site?.building && site;
    return true;
  }
  // Where none of those mapped is known to be the accessible one, the mention still tells of it.
  return same.some(
    found => found.access === access || access === 'no' || access === 'unknown',
  );
}

export function findFacilities(
  map: IndexedMap,
  sites: Sites,
  doorsBySite: Map<Site, Door[]>,
  bounds: Bounds,
): PlacedFinding[] {
  const ownerOf = ownerFinder(map, sites, doorsBySite);
  const mapped = [
    mappedLifts,
    mappedRamps,
    mappedToilets,
    mappedParking,
    mappedServiceDesks,
    mappedTactilePaths,
  ]
    .flatMap(find => find(map))
    .map((found): PlacedFinding => ({...found, site: ownerOf(found)}));
  const index = new BoxIndex(mapped, found => found.element.box);
  const mentions = mentionsOf(map, sites, doorsBySite).filter(
    mention => !absorbed(map, mention, index),
  );
  return [...mapped, ...mentions].filter(({point}) =>
    boundsContain(bounds, map.latLng(point)),
  );
}
