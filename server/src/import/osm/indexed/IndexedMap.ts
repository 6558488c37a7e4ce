import {type LatLng, localPlane, type LocalPlane} from '@navmap/core';
import {between, boxArea, ringsContain, type XY} from '@navmap/engine';

import type {OsmExtract, OsmNodes, Tags} from '../extract';
import {isPrivate, isUnderground} from '../vocabulary';
import {elementsOf} from './elementsOf';
import type {MapElement} from './MapElement';
import {crosses, ElementIndex, LineIndex} from './indexes';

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

const isStreet = ({shape, tags}: MapElement) =>
  shape !== 'node' &&
  tags.name !== undefined &&
  tags.highway !== undefined &&
  !NOT_A_STREET.test(tags.highway) &&
  tags.public_transport === undefined &&
  isOutdoors(tags);

const isOpenPath = ({shape, tags}: MapElement) =>
  shape !== 'node' &&
  WALKABLE_HIGHWAY.test(tags.highway ?? '') &&
  tags.railway !== 'platform' &&
  tags.foot !== 'no' &&
  tags.wheelchair !== 'no' &&
  tags.bridge === undefined &&
  tags.tunnel === undefined &&
  isOutdoors(tags) &&
  !isPrivate(tags);

const isObstacle = ({shape, tags}: MapElement) =>
  shape !== 'node' &&
  (tags.highway === 'steps' ||
    /^(wall|fence|hedge|retaining_wall|city_wall)$/.test(tags.barrier ?? ''));

/** OpenStreetMap's own precision, about 1 cm. */
const rounded = (degrees: number) => Math.round(degrees * 1e7) / 1e7;

/** For each key, the numbers of the elements that have it. */
function indexByKey(elements: MapElement[]) {
  const lists = new Map<string, number[]>();
  elements.forEach(({tags}, at) => {
    for (const key in tags) {
      if (!lists.get(key)?.push(at)) {
        lists.set(key, [at]);
      }
    }
  });
  return new Map([...lists].map(([key, list]) => [key, new Uint32Array(list)]));
}

function merged(lists: Uint32Array[]) {
  const all = new Uint32Array(lists.reduce((sum, {length}) => sum + length, 0));
  let end = 0;
  for (const list of lists) {
    all.set(list, end);
    end += list.length;
  }
  return lists.length > 1 ? all.sort() : all;
}

/** The extract on a flat plane, indexed for the questions that every kind of record asks. */
export class IndexedMap {
  readonly elements: MapElement[];
  readonly nodes: OsmNodes;
  readonly streets: MapElement[];
  /** Step-free, open to all, and at street level. The walking network has its own, finer rules. */
  readonly openPaths: MapElement[];
  /** Walls, fences and stairs. */
  readonly barriers: MapElement[];
  readonly pathIndex: LineIndex;
  private readonly plane: LocalPlane;
  private readonly byKey: Map<string, Uint32Array>;
  readonly streetIndex: LineIndex;
  private readonly buildings: ElementIndex;
  private readonly obstacles: ElementIndex;

  constructor(extract: OsmExtract) {
    const [west, south, east, north] = extract.bounds;
    this.plane = localPlane({lng: (west + east) / 2, lat: (south + north) / 2});
    this.nodes = extract.nodes;
    this.elements = elementsOf(extract, this.plane);
    this.byKey = indexByKey(this.elements);
    const ways = this.tagged('highway');
    this.streets = ways.filter(isStreet);
    this.openPaths = ways.filter(isOpenPath);
    this.pathIndex = new LineIndex(this.openPaths);
    this.streetIndex = new LineIndex(this.streets);
    this.buildings = new ElementIndex(
      this.tagged('building', isBuilding).filter(({shape}) => shape === 'area'),
    );
    this.barriers = this.tagged('highway barrier').filter(isObstacle);
    this.obstacles = new ElementIndex(this.barriers);
  }

  /** The elements that have one of `keys`, which spaces set apart, and that pass the test. */
  tagged(keys: string, test?: (tags: Tags) => unknown): MapElement[] {
    const numbers = merged(
      keys.split(' ').flatMap(key => this.byKey.get(key) ?? []),
    );
    const found: MapElement[] = [];
    numbers.forEach((number, at) => {
      const element = this.elements[number];
      if (number !== numbers[at - 1] && (!test || test(element.tags))) {
        found.push(element);
      }
    });
    return found;
  }

  latLng({x, y}: XY): LatLng {
    return {lat: rounded(this.plane.lat(y)), lng: rounded(this.plane.lng(x))};
  }

  /** The element itself if it is a building. A park is not in the kiosk at its middle. */
  buildingOf(element: MapElement): MapElement | undefined {
    if (element.shape !== 'node' && isBuilding(element.tags)) {
      return element;
    }
    return this.buildings
      .holding(element)
      .find(building => boxArea(building.box) >= boxArea(element.box));
  }

  buildingAt(point: XY): MapElement | undefined {
    return this.buildings
      .around(point, 0)
      .find(({parts}) => ringsContain(parts, point));
  }

  streetAt(point: XY, withinM = FARTHEST_NAMING_STREET_M) {
    return this.streetIndex.nearest(point, withinM)?.line.tags.name;
  }

  /** Whether a straight walk meets no building, barrier or stairs. */
  isClear(from: XY, to: XY): boolean {
    // A square's edge may itself be a fence.
    const onto = between(from, to, 1.001);
    return !(
      this.buildings.along(from, to).some(one => crosses(one, from, to)) ||
      this.obstacles
        .along(from, onto)
        .some(one => crosses(one, from, one.tags.barrier ? onto : to))
    );
  }
}
