import type {LatLng} from '@navmap/core';
import {boxArea, boxOf, type XY} from '@navmap/engine';

import type {OsmExtract, Tags} from '../extract';
import {isPrivate, isUnderground} from '../tagValues';
import {featuresOf, type Feature} from './features';
import {crosses, FeatureIndex, LineIndex} from './indexes';

const WALKABLE_HIGHWAY =
  /^(footway|path|pedestrian|living_street|residential|unclassified|service|track|road|cycleway|(primary|secondary|tertiary)(_link)?)$/;
const NOT_A_STREET =
  /^(motorway(_link)?|proposed|construction|platform|bus_stop|elevator|corridor|services|rest_area)$/;
const FARTHEST_NAMING_STREET_M = 120;

export const isBuilding = ({building}: Tags) =>
  building !== undefined &&
  !/^(no|roof|carport|bridge|entrance)$/.test(building);

const isOutdoors = (tags: Tags) =>
  (tags.indoor ?? 'no') === 'no' && !isUnderground(tags);

const isStreet = ({shape, tags}: Feature) =>
  shape !== 'node' &&
  tags.name !== undefined &&
  tags.highway !== undefined &&
  !NOT_A_STREET.test(tags.highway) &&
  tags.public_transport === undefined &&
  isOutdoors(tags);

const isOpenPath = ({shape, tags}: Feature) =>
  shape !== 'node' &&
  WALKABLE_HIGHWAY.test(tags.highway ?? '') &&
  tags.railway !== 'platform' &&
  tags.foot !== 'no' &&
  tags.wheelchair !== 'no' &&
  tags.bridge === undefined &&
  tags.tunnel === undefined &&
  isOutdoors(tags) &&
  !isPrivate(tags);

const isObstacle = ({shape, tags}: Feature) =>
  shape !== 'node' &&
  (tags.highway === 'steps' ||
    /^(wall|fence|hedge|retaining_wall|city_wall)$/.test(tags.barrier ?? ''));

/** The extract on a flat plane, indexed for the questions that every kind of record asks. */
export class Ground {
  readonly features: Feature[];
  readonly latLng: (point: XY) => LatLng;
  readonly streets: Feature[];
  /** Step-free, open to all, and at street level. The walking network has its own, finer rules. */
  readonly openPaths: Feature[];
  /** Walls, fences and stairs. */
  readonly barriers: Feature[];
  readonly pathIndex: LineIndex;
  private readonly streetIndex: LineIndex;
  private readonly buildings: FeatureIndex;
  private readonly obstacles: FeatureIndex;

  constructor(extract: OsmExtract) {
    const {all, latLng} = featuresOf(extract);
    this.features = all;
    this.latLng = latLng;
    this.streets = all.filter(isStreet);
    this.openPaths = all.filter(isOpenPath);
    this.pathIndex = new LineIndex(this.openPaths);
    this.streetIndex = new LineIndex(this.streets);
    this.buildings = new FeatureIndex(
      all.filter(({shape, tags}) => shape === 'area' && isBuilding(tags)),
    );
    this.barriers = all.filter(isObstacle);
    this.obstacles = new FeatureIndex(this.barriers);
  }

  tagged(test: (tags: Tags) => unknown): Feature[] {
    return this.features.filter(({tags}) => test(tags));
  }

  /** The feature itself if it is a building. A park is not in the kiosk at its middle. */
  buildingOf(feature: Feature): Feature | undefined {
    if (feature.shape !== 'node' && isBuilding(feature.tags)) {
      return feature;
    }
    return this.buildings
      .holding(feature)
      .find(building => boxArea(building.box) >= boxArea(feature.box));
  }

  streetAt(point: XY, withinM = FARTHEST_NAMING_STREET_M) {
    return this.streetIndex.nearest(point, withinM)?.line.tags.name;
  }

  /** Whether a straight walk meets no building, barrier or stairs. */
  isClear(from: XY, to: XY): boolean {
    const box = boxOf([from, to]);
    return [this.buildings, this.obstacles].every(index =>
      index.touching(box).every(feature => !crosses(feature, from, to)),
    );
  }
}
