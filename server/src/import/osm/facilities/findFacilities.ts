import {boundsContain, type Bounds} from '@navmap/core';
import {BoxIndex, metresBetween, widened} from '@navmap/engine';

import type {Door} from '../doors/findDoors';
import {holds, nodesOn, type Feature} from '../ground/features';
import type {Ground} from '../ground/Ground';
import type {Site, Sites} from '../places/findSites';
import {floorOf} from '../tagValues';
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
  ground: Ground,
  sites: Sites,
  doorsBySite: Map<Site, Door[]>,
) {
  const doorOwners = new Map<Feature, Site>();
  for (const [site, doors] of doorsBySite) {
    doors
      .filter(door => !door.shared)
      .forEach(door => doorOwners.set(door.node, site));
  }
  return ({feature, members, type, floor}: Finding): Site | undefined => {
    // Parks and campuses hold nothing: a route must lead to the toilet, not to the gate.
    const encloses = (site: Site) =>
      (site.building ||
        site.category === 'station' ||
        (type === 'parking' && site.category === 'parking')) &&
      (site.feature === site.building ||
        (floorOf(site.tags) ?? floor) === floor);
    const soleTenant = () => {
      const building = ground.buildingOf(feature);
      const tenants =
        building && building !== feature ? sites.tenantsOf(building) : [];
      return tenants.length === 1 &&
        metresBetween(tenants[0].feature.point, feature.point) <=
          SOLE_TENANT_REACH_M
        ? tenants[0]
        : undefined;
    };
    const ledTo = () =>
      type === 'ramp'
        ? members
            .flatMap(nodesOn)
            .map(node => doorOwners.get(node))
            .find(Boolean)
        : undefined;
    return (
      sites.of(feature) ??
      sites.holding(feature).find(encloses) ??
      ledTo() ??
      soleTenant()
    );
  };
}

function mentionsOf(
  ground: Ground,
  sites: Sites,
  doorsBySite: Map<Site, Door[]>,
) {
  const mentions: PlacedFinding[] = [];
  const add = (found: Finding | undefined, site?: Site) =>
    found && mentions.push({...found, site});
  const doorsSeen = new Set<Feature>();
  for (const [site, doors] of doorsBySite) {
    const {feature, tags} = site;
    add(mentionedToilet(feature, tags), site);
    add(mentionedLift(feature, tags), site);
    const rampsAtDoors = doors.flatMap(({node, shared}) => {
      const isOwner = !shared || !sites.of(site.building!);
      return (isOwner && mentionedRamp(node, node.tags)) || [];
    });
    for (const ramp of rampsAtDoors.filter(
      found => !doorsSeen.has(found.feature),
    )) {
      doorsSeen.add(ramp.feature);
      add(ramp, site);
    }
    if (rampsAtDoors.length === 0) {
      add(mentionedRamp(feature, tags), site);
    }
  }
  for (const feature of ground.tagged(
    tags => tags['toilets:wheelchair'] === 'yes',
  )) {
    if (!sites.of(feature) && isOpenToAll(feature.tags)) {
      add(mentionedToilet(feature, feature.tags));
    }
  }
  return mentions;
}

/** Whether a mention and a mapped facility are the same thing, in which case the mapped one gains what the mention knows. */
function absorbed(
  ground: Ground,
  mention: PlacedFinding,
  mapped: BoxIndex<PlacedFinding>,
) {
  const {feature, site, type, access} = mention;
  const isInside = (found: PlacedFinding) => {
    if (feature.shape === 'area') {
      return holds(feature, found.feature) || (site && found.site === site);
    }
    return (
      (site && found.site === site && feature === site.feature) ||
      (metresBetween(found.point, feature.point) <= NODE_PLACE_REACH_M &&
        (type === 'ramp' ||
          ground.buildingOf(found.feature) === ground.buildingOf(feature)) &&
        (found.floor ?? 0) === (floorOf(feature.tags) ?? found.floor ?? 0))
    );
  };

  const same = mapped
    .touching(widened((site?.building ?? feature).box, NODE_PLACE_REACH_M))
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
  ground: Ground,
  sites: Sites,
  doorsBySite: Map<Site, Door[]>,
  bounds: Bounds,
): PlacedFinding[] {
  const ownerOf = ownerFinder(ground, sites, doorsBySite);
  const mapped = [
    mappedLifts,
    mappedRamps,
    mappedToilets,
    mappedParking,
    mappedServiceDesks,
    mappedTactilePaths,
  ]
    .flatMap(find => find(ground))
    .map((found): PlacedFinding => ({...found, site: ownerOf(found)}));
  const index = new BoxIndex(mapped, found => found.feature.box);
  const mentions = mentionsOf(ground, sites, doorsBySite).filter(
    mention => !absorbed(ground, mention, index),
  );
  return [...mapped, ...mentions].filter(({point}) =>
    boundsContain(bounds, ground.latLng(point)),
  );
}
