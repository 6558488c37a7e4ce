import {lowest, metresBetween} from '@navmap/engine';

import type {OsmRelation} from '../extract';
import {holds, nodesOn, type Feature} from '../ground/features';
import type {Ground} from '../ground/Ground';
import {addressOf} from '../places/addresses';
import {isStation} from '../places/categories';
import type {Site, Sites} from '../places/findSites';
import {isPublicDoor, isShopDoor, isStationDoor} from './doorTags';

export interface Door {
  node: Feature;
  /** The building's, not the place's own. */
  shared: boolean;
}

/** A station's street entrances are on no outline of its own: a stop area ties them to it. */
function stationDoors(ground: Ground, sites: Sites, relations: OsmRelation[]) {
  const byId = new Map(
    ground
      .tagged(tags => isStation(tags) || isStationDoor(tags))
      .map(feature => [feature.id, feature]),
  );
  const doors = new Map<Site | undefined, Feature[]>();
  for (const {tags, members} of relations) {
    if (tags.public_transport === 'stop_area') {
      const found = members.flatMap(
        ({type, id}) => byId.get(type[0] + id) ?? [],
      );
      const entrances = found.filter(member => isStationDoor(member.tags));
      for (const station of found.filter(member => isStation(member.tags))) {
        const site = sites.of(station);
        doors.set(site, [...(doors.get(site) ?? []), ...entrances]);
      }
    }
  }
  return doors;
}

/** Returns a function that gives a place's mapped public doors. */
export function doorFinder(
  ground: Ground,
  sites: Sites,
  relations: OsmRelation[],
) {
  const ofStations = stationDoors(ground, sites, relations);
  const ofBuildings = new Map<Feature, Feature[]>();

  /** A door that is itself a shop leads into that shop alone. */
  const servesOnlyAnother = (node: Feature, site: Site) =>
    (sites.of(node) ?? site) !== site;

  /** A square or a yard is often drawn along its neighbours' walls, through their doors. */
  const leadsElsewhere = (node: Feature, {feature, building}: Site) => {
    const behind =
      !building &&
      feature.shape === 'area' &&
      !isStationDoor(node.tags) &&
      ground.buildingOf(node);
    return behind && !holds(feature, behind);
  };

  function ownDoors(site: Site): Feature[] {
    const isRoom =
      site.feature.shape === 'area' && site.tags.indoor !== undefined;
    const outlines = [site.feature, ...site.twins].filter(
      // The gates of a school's grounds do not lead into its building.
      outline => outline === site.feature || outline.shape === 'node',
    );
    return [
      ...new Set([
        ...outlines.flatMap(nodesOn),
        ...(ofStations.get(site) ?? []),
      ]),
    ].filter(
      node =>
        isPublicDoor(node.tags, isRoom) &&
        !servesOnlyAnother(node, site) &&
        !leadsElsewhere(node, site),
    );
  }

  function sharedDoors(site: Site, building: Feature): Feature[] {
    if (!ofBuildings.has(building)) {
      ofBuildings.set(
        building,
        nodesOn(building).filter(node => isPublicDoor(node.tags)),
      );
    }
    const nearestTenant = (node: Feature) =>
      lowest(sites.tenantsOf(building), ({feature}) =>
        metresBetween(feature.point, node.point),
      );
    const doors = ofBuildings
      .get(building)!
      .filter(node => !servesOnlyAnother(node, site))
      .filter(node => !isShopDoor(node.tags) || nearestTenant(node) === site);
    // In a block with a house number at each door, the others are the neighbours'.
    const address = addressOf(site.tags);
    return address && doors.some(node => addressOf(node.tags) === address)
      ? doors.filter(node => (addressOf(node.tags) ?? address) === address)
      : doors;
  }

  return (site: Site): Door[] => {
    const {feature, building} = site;
    const own = ownDoors(site);
    // A place that is mapped as its door needs no other.
    const isTenant = building && building !== feature && !own.includes(feature);
    const shared = (isTenant ? sharedDoors(site, building) : [])
      .filter(node => !own.includes(node))
      .sort(
        (a, b) =>
          metresBetween(a.point, feature.point) -
          metresBetween(b.point, feature.point),
      );
    return [
      ...own.map(node => ({node, shared: false})),
      ...shared.map(node => ({node, shared: true})),
    ];
  };
}
