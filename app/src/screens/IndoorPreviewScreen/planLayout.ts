import {boundsOf, fromLngLat, localPlane, type LngLat} from '@navmap/core';
import polylabel from 'polylabel';

import {
  cornersOf,
  type Floor,
  polygonsOf,
  type Shape,
  shapesOf,
} from './floorContents';

/** Room for a marker on the outer wall. */
const MARGIN_DP = 20;
const TALLEST_DP = 420;

type Spot = [x: number, y: number];

/** Fits the whole building into the width, north up, so that every floor lies over the last. */
export function layOutPlan(floors: Floor[], widthDp: number) {
  const [west, south, east, north] = boundsOf(
    shapesOf(floors).flatMap(cornersOf),
  );
  const plane = localPlane(fromLngLat([west, north]));
  const [wideM, tallM] = [plane.x(east), -plane.y(south)].map(side =>
    Math.max(1, side),
  );
  const dpPerM = Math.min(
    (widthDp - 2 * MARGIN_DP) / wideM,
    (TALLEST_DP - 2 * MARGIN_DP) / tallM,
  );
  const left = (widthDp - wideM * dpPerM) / 2;
  const spotOf = ([lng, lat]: LngLat): Spot => [
    left + plane.x(lng) * dpPerM,
    MARGIN_DP - plane.y(lat) * dpPerM,
  ];
  const drawn = (shape: Shape) =>
    polygonsOf(shape).map(rings => rings.map(ring => ring.map(spotOf)));
  return {
    heightDp: tallM * dpPerM + 2 * MARGIN_DP,
    spotOf,
    /** An SVG path, to be filled by the even-odd rule. */
    pathOf: (shape: Shape) =>
      drawn(shape)
        .flat()
        .map(ring => `M${ring.join('L')}Z`)
        .join(''),
    /** The roomiest spot of a shape, and how far that is from the nearest wall. */
    middleOf(shape: Shape) {
      const [polygon] = drawn(shape);
      const pole = polygon && polylabel(polygon);
      const [x, y] = pole ?? spotOf(cornersOf(shape)[0]);
      return {x, y, clearDp: pole?.distance ?? 0};
    },
  };
}

export type PlanLayout = ReturnType<typeof layOutPlan>;
