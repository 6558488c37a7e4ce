import {lowest, metresBetween} from '@navmap/engine';

import type {OsmRelation} from '../extract';
import {holds, type MapElement} from '../indexed/MapElement';
import type {IndexedMap} from '../indexed/IndexedMap';
import {addressOf} from '../places/addresses';
import {isStation} from '../places/categories';
import type {Site, Sites} from '../places/findSites';
import {isPublicDoor, isShopDoor, isStationDoor} from './doorTags';

export interface Door {
  node: MapElement;
  /** The building's, not the place's own. */
  shared: boolean;
}

/** A station's street entrances are on no outline of its own: a stop area ties them to it. */
function stationDoors(map: IndexedMap, sites: Sites, relations: OsmRelation[]) {
  const byId = new Map(
    map
      .tagged(
        'railway public_transport',
        tags => isStation(tags) || isStationDoor(tags),
      )
      .map(element => [element.id, element]),
  );
  const doors = new Map<Site | undefined, MapElement[]>();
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
  map: IndexedMap,
  sites: Sites,
  relations: OsmRelation[],
) {
  const ofStations = stationDoors(map, sites, relations);
  const ofBuildings = new Map<MapElement, MapElement[]>();

  /** A door that is itself a shop leads into that shop alone. */
  const servesOnlyAnother = (node: MapElement, site: Site) =>
    (sites.of(node) ?? site) !== site;

  /** A square or a yard is often drawn along its neighbours' walls, through their doors. */
  const leadsElsewhere = (node: MapElement, {element, building}: Site) => {
    const behind =
      !building &&
      element.shape === 'area' &&
      !isStationDoor(node.tags) &&
      map.buildingOf(node);
    return behind && !holds(element, behind);
  };

  function ownDoors(site: Site): MapElement[] {
    const isRoom =
      site.element.shape === 'area' && site.tags.indoor !== undefined;
    const outlines = [site.element, ...site.twins].filter(
      // The gates of a school's grounds do not lead into its building.
      outline => outline === site.element || outline.shape === 'node',
    );
    return [
      ...new Set([
        ...outlines.flatMap(({taggedNodes}) => taggedNodes),
        ...(ofStations.get(site) ?? []),
      ]),
    ].filter(
      node =>
        isPublicDoor(node.tags, isRoom) &&
        !servesOnlyAnother(node, site) &&
        !leadsElsewhere(node, site),
    );
  }

  function sharedDoors(site: Site, building: MapElement): MapElement[] {
    if (!ofBuildings.has(building)) {
      ofBuildings.set(
        building,
        building.taggedNodes.filter(node => isPublicDoor(node.tags)),
      );
    }
    const nearestTenant = (node: MapElement) =>
      lowest(sites.tenantsOf(building), ({element}) =>
        metresBetween(element.point, node.point),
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
    const {element, building} = site;
    const own = ownDoors(site);
    // A place that is mapped as its door needs no other.
    const isTenant = building && building !== element && !own.includes(element);
    const shared = (isTenant ? sharedDoors(site, building) : [])
      .filter(node => !own.includes(node))
      .sort(
        (a, b) =>
          metresBetween(a.point, element.point) -
          metresBetween(b.point, element.point),
      );
    return [
      ...own.map(node => ({node, shared: false})),
      ...shared.map(node => ({node, shared: true})),
    ];
  };
}
