import {boundsContain, type Bounds} from '@navmap/core';
import {groupBy, lowest, metresBetween, widened} from '@navmap/engine';

import type {Tags} from '../extract';
import {holds, type MapElement} from '../indexed/MapElement';
import type {IndexedMap} from '../indexed/IndexedMap';
import {ElementIndex} from '../indexed/indexes';
import {floorOf, isUnderground} from '../vocabulary';
import {identityOf, isStation, useOf} from './categories';

const STATION_BUILDING_REACH_M = 100;

/** A place, while it still has its shape and tags. */
export interface Site {
  element: MapElement;
  /** The element's, with those of any twin. */
  tags: Tags;
  name: string;
  category: string;
  /** The building that it is, or that holds it. */
  building?: MapElement;
  /** Other elements that map the same place. */
  twins: MapElement[];
}

export class Sites {
  private readonly byElement: Map<MapElement, Site>;
  private readonly byBuilding: Map<MapElement | undefined, Site[]>;
  private readonly areas: ElementIndex;

  constructor(readonly all: Site[]) {
    this.byElement = new Map(
      all.flatMap(site =>
        [site.element, ...site.twins].map(element => [element, site] as const),
      ),
    );
    this.byBuilding = groupBy(all, site => site.building);
    this.areas = new ElementIndex(
      all.map(site => site.element).filter(({shape}) => shape === 'area'),
    );
  }

  of(element: MapElement): Site | undefined {
    return this.byElement.get(element);
  }

  /** The places in a building, without the building itself. */
  tenantsOf(building: MapElement): Site[] {
    const sites = this.byBuilding.get(building) ?? [];
    return sites.filter(site => site.element !== building);
  }

  /** Smallest first. */
  holding(element: MapElement): Site[] {
    return this.areas.holding(element).flatMap(area => this.of(area) ?? []);
  }
}

/** The building has the doors, so it stands for the place; then grounds; then a node. */
function rankOf({element, building}: Site): number {
  return element === building ? 0 : element.shape === 'node' ? 2 : 1;
}

/** One school is often mapped three times: as its grounds, its building and a node. */
function isTwin(kept: Site, other: Site): boolean {
  if (rankOf(kept) >= rankOf(other)) {
    return false;
  }
  const uses = [useOf(kept.tags), useOf(other.tags)];
  return (
    (uses[0] === uses[1] || uses.includes(undefined)) &&
    (other.building === kept.element ||
      holds(kept.element, other.element) ||
      holds(other.element, kept.element))
  );
}

function withoutTwins(sites: Site[]): Site[] {
  const namesakes = groupBy(sites, site => site.name);
  return sites.filter(site => {
    const kept = namesakes
      .get(site.name)!
      .filter(other => isTwin(other, site))
      .sort((a, b) => rankOf(a) - rankOf(b));
    // Grounds with several buildings of the same name are a place of their own.
    if (
      kept.length === 0 ||
      (site.element.shape === 'area' && kept.length > 1)
    ) {
      return true;
    }
    kept[0].twins.push(site.element, ...site.twins);
    kept[0].category = useOf(kept[0].tags) ?? site.category;
    kept[0].tags = {...site.tags, ...kept[0].tags};
    return false;
  });
}

/** Returns a function that gives the building whose doors lead to a place. */
function buildingFinder(map: IndexedMap) {
  const stationBuildings = new ElementIndex(
    map.tagged('building', tags => tags.building === 'train_station'),
  );
  return (element: MapElement): MapElement | undefined => {
    const {tags, point} = element;
    const building = map.buildingOf(element);
    if (building === element) {
      return building;
    }
    if (!isStation(tags)) {
      // A shop under a station is reached by the concourse, and not by the street doors of the hall above.
      const isOnConcourse =
        building?.tags.building === 'train_station' && (floorOf(tags) ?? 0) < 0;
      return isOnConcourse ? undefined : building;
    }
    // It does not share the doors of whatever stands above it.
    if (tags.station === 'subway' || isUnderground(tags)) {
      return undefined;
    }
    // A railway station is mapped on its tracks, beside its building.
    const beside =
      tags.railway && !tags.station
        ? stationBuildings.touching(
            widened(element.box, STATION_BUILDING_REACH_M),
          )
        : [];
    return lowest(beside, hall => metresBetween(hall.point, point)) ?? building;
  };
}

export function findSites(map: IndexedMap, bounds: Bounds): Sites {
  const buildingOf = buildingFinder(map);
  const sites: Site[] = [];
  for (const element of map.tagged('name brand name:en amenity shop')) {
    const {tags, shape} = element;
    const isStreet = shape === 'line' && tags.highway !== undefined;
    const identity = isStreet ? undefined : identityOf(tags);
    if (identity && boundsContain(bounds, map.latLng(element.point))) {
      sites.push({
        element,
        tags,
        ...identity,
        building: buildingOf(element),
        twins: [],
      });
    }
  }
  return new Sites(withoutTwins(sites));
}
