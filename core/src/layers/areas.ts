import type {Bounds, LatLng, LngLat} from '../contract';
import {boundsAround, boundsOf} from '../geometry';

/** Facilities and places are loaded and saved by fixed squares of the globe, so that any view can reuse them. */
export interface Area {
  column: number;
  row: number;
}

const AREAS_PER_DEGREE = 100;
/** About 5 km. A wider view would cost dozens of requests for a blur of clusters. */
const WIDEST_VIEW_DEG = 0.05;

const gridLine = (degrees: number) => Math.floor(degrees * AREAS_PER_DEGREE);

export function areaBounds({column, row}: Area): Bounds {
  return [
    column / AREAS_PER_DEGREE,
    row / AREAS_PER_DEGREE,
    (column + 1) / AREAS_PER_DEGREE,
    (row + 1) / AREAS_PER_DEGREE,
  ];
}

/** A point on the line between two areas comes back for both, and belongs to one. */
export function areaHolds({column, row}: Area, {lat, lng}: LatLng): boolean {
  return gridLine(lng) === column && gridLine(lat) === row;
}

export const areaName = ({column, row}: Area) => `${column} ${row}`;

function areasIn([west, south, east, north]: Bounds): Area[] {
  const areas: Area[] = [];
  for (let row = gridLine(south); row <= gridLine(north); row++) {
    for (let column = gridLine(west); column <= gridLine(east); column++) {
      areas.push({column, row});
    }
  }
  return areas;
}

type AreaPlan = Area[] | 'outside_city' | 'too_wide';

/** The areas to load for a view, or why there are none. */
export function planAreas(view: Bounds, city: Bounds): AreaPlan {
  const west = Math.max(view[0], city[0]);
  const south = Math.max(view[1], city[1]);
  const east = Math.min(view[2], city[2]);
  const north = Math.min(view[3], city[3]);
  if (west > east || south > north) {
    return 'outside_city';
  }
  if (Math.max(east - west, north - south) > WIDEST_VIEW_DEG) {
    return 'too_wide';
  }
  return areasIn([west, south, east, north]);
}

/** A box around each stretch of a path, with this much room on every side. */
export function corridorOf(path: readonly LngLat[], reachM: number): Bounds[] {
  const boxes = path.map(([lng, lat]) => boundsAround({lat, lng}, reachM));
  return boxes.map((box, at) =>
    boundsOf(
      [box, boxes[at + 1] ?? box].flatMap(
        ([west, south, east, north]): LngLat[] => [
          [west, south],
          [east, north],
        ],
      ),
    ),
  );
}

/** Each once. */
export function areasTouching(boxes: readonly Bounds[]): Area[] {
  const areas = boxes.flatMap(areasIn);
  return [...new Map(areas.map(area => [areaName(area), area])).values()];
}
