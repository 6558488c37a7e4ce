import {boundsContain, type Bounds} from '@navmap/core';
import {
  BoxIndex,
  groupBy,
  lowest,
  metresBetween,
  widened,
} from '@navmap/engine';

import type {Tags} from '../extract';
import {holds, type Feature} from '../ground/features';
import type {Ground} from '../ground/Ground';
import {FeatureIndex} from '../ground/indexes';
import {isUnderground} from '../tagValues';
import {identityOf, isStation, useOf} from './categories';

const STATION_BUILDING_REACH_M = 100;

/** A place, while it still has its shape and tags. */
export interface Site {
  feature: Feature;
  /** The feature's, with those of any twin. */
  tags: Tags;
  name: string;
  category: string;
  /** The building that it is, or that holds it. */
  building?: Feature;
  /** Other elements that map the same place. */
  twins: Feature[];
}

export class Sites {
  private readonly byFeature: Map<Feature, Site>;
  private readonly byBuilding: Map<Feature | undefined, Site[]>;
  private readonly areas: FeatureIndex;

  constructor(readonly all: Site[]) {
    this.byFeature = new Map(
      all.flatMap(site =>
        [site.feature, ...site.twins].map(feature => [feature, site] as const),
      ),
    );
    this.byBuilding = groupBy(all, site => site.building);
    this.areas = new FeatureIndex(
      all.map(site => site.feature).filter(({shape}) => shape === 'area'),
    );
  }

  of(feature: Feature): Site | undefined {
    return this.byFeature.get(feature);
  }

  /** The places in a building, without the building itself. */
  tenantsOf(building: Feature): Site[] {
    const sites = this.byBuilding.get(building) ?? [];
    return sites.filter(site => site.feature !== building);
  }

  /** Smallest first. */
  holding(feature: Feature): Site[] {
    return this.areas.holding(feature).flatMap(area => this.of(area) ?? []);
  }
}

/** The building has the doors, so it stands for the place; then grounds; then a node. */
function rankOf({feature, building}: Site): number {
  return feature === building ? 0 : feature.shape === 'node' ? 2 : 1;
}

/** One school is often mapped three times: as its grounds, its building and a node. */
function isTwin(kept: Site, other: Site): boolean {
  const uses = [useOf(kept.tags), useOf(other.tags)];
  return (
    kept.name === other.name &&
    rankOf(kept) < rankOf(other) &&
    (uses[0] === uses[1] || uses.includes(undefined)) &&
    (other.building === kept.feature ||
      holds(kept.feature, other.feature) ||
      holds(other.feature, kept.feature))
  );
}

function withoutTwins(sites: Site[]): Site[] {
  const index = new BoxIndex(sites, site => site.feature.box);
  return sites.filter(site => {
    const kept = index
      .touching((site.building ?? site.feature).box)
      .filter(other => isTwin(other, site))
      .sort((a, b) => rankOf(a) - rankOf(b));
    // Grounds with several buildings of the same name are a place of their own.
    if (
      kept.length === 0 ||
      (site.feature.shape === 'area' && kept.length > 1)
    ) {
      return true;
    }
    kept[0].twins.push(site.feature, ...site.twins);
    kept[0].category = useOf(kept[0].tags) ?? site.category;
    kept[0].tags = {...site.tags, ...kept[0].tags};
    return false;
  });
}

/** Returns a function that gives the building whose doors lead to a place. */
function buildingFinder(ground: Ground) {
  const stationBuildings = new FeatureIndex(
    ground.tagged(tags => tags.building === 'train_station'),
  );
  return (feature: Feature): Feature | undefined => {
    const {tags, point} = feature;
    const building = ground.buildingOf(feature);
    if (building === feature || !isStation(tags)) {
      return building;
    }
    // It does not share the doors of whatever stands above it.
    if (tags.station === 'subway' || isUnderground(tags)) {
      return undefined;
    }
    // A railway station is mapped on its tracks, beside its building.
    const beside =
      tags.railway && !tags.station
        ? stationBuildings.touching(
            widened(feature.box, STATION_BUILDING_REACH_M),
          )
        : [];
    return lowest(beside, hall => metresBetween(hall.point, point)) ?? building;
  };
}

export function findSites(ground: Ground, bounds: Bounds): Sites {
  const buildingOf = buildingFinder(ground);
  const sites: Site[] = [];
  for (const feature of ground.features) {
    const {tags, shape, point} = feature;
    const isStreet = shape === 'line' && tags.highway !== undefined;
    const identity = isStreet ? undefined : identityOf(tags);
    if (identity && boundsContain(bounds, ground.latLng(point))) {
      sites.push({
        feature,
        tags,
        ...identity,
        building: buildingOf(feature),
        twins: [],
      });
    }
  }
  return new Sites(withoutTwins(sites));
}
