import Flatbush from 'flatbush';

import {
  between,
  meetingFraction,
  metresBetween,
  metresToLine,
  rayCrosses,
  searchAround,
  type XY,
} from './sightlines';
import type {Obstacles} from '../pack/network';

/** Doors and paths are drawn on walls, so the very ends of a line may touch one. */
export const TOUCH_M = 0.3;

export interface Side {
  a: XY;
  b: XY;
}

/** The buildings that a line starts in, and how far along it may leave them. */
export interface WayOut {
  buildings: number[];
  withinM: number;
}
const OUTDOORS: WayOut = {buildings: [], withinM: 0};

/** Answers whether a straight line can be walked. */
export class ObstacleMap {
  private readonly boxes: Flatbush;

  constructor(private readonly obstacles: Obstacles) {
    this.boxes = Flatbush.from(obstacles.boxes);
  }

  /** The first side of the shape that passes the test. */
  private findSide(shape: number, test: (a: XY, b: XY) => boolean) {
    const {firstSide, sides} = this.obstacles;
    const a = {x: 0, y: 0};
    const b = {x: 0, y: 0};
    for (let i = firstSide[shape] * 4; i < firstSide[shape + 1] * 4; i += 4) {
      a.x = sides[i];
      a.y = sides[i + 1];
      b.x = sides[i + 2];
      b.y = sides[i + 3];
      if (test(a, b)) {
        return {a, b};
      }
    }
    return null;
  }

  private touches(shape: number, p: XY): boolean {
    return (
      this.findSide(shape, (a, b) => metresToLine(p, a, b) < TOUCH_M) !== null
    );
  }

  private encloses(shape: number, p: XY): boolean {
    let isInside = false;
    this.findSide(shape, (a, b) => {
      isInside = isInside !== rayCrosses(p, a, b);
      return false;
    });
    return isInside && !this.touches(shape, p);
  }

  private buildingsNear(p: XY): number[] {
    return searchAround(this.boxes, p, p, TOUCH_M).filter(
      shape => this.obstacles.isBuilding[shape],
    );
  }

  buildingsAround(p: XY): number[] {
    return this.buildingsNear(p).filter(shape => this.encloses(shape, p));
  }

  isOnWall(p: XY): boolean {
    return this.buildingsNear(p).some(shape => this.touches(shape, p));
  }

  /** Null where the line is clear. Else the side that it crosses, or `inside` where it runs within a building. */
  blocker(
    from: XY,
    to: XY,
    floor: number,
    wayOut = OUTDOORS,
  ): Side | 'inside' | null {
    const {isBuilding, lowestFloor, highestFloor} = this.obstacles;
    const lengthM = metresBetween(from, to);
    const middle = between(from, to, 0.5);
    for (const shape of searchAround(this.boxes, from, to)) {
      if (floor < lowestFloor[shape] || floor > highestFloor[shape]) {
        continue;
      }
      const isHome = wayOut.buildings.includes(shape);
      const freeM = isHome ? wayOut.withinM : TOUCH_M;
      const side = this.findSide(shape, (a, b) => {
        const atM = meetingFraction(from, to, a, b) * lengthM;
        return atM > freeM && atM < lengthM - TOUCH_M;
      });
      if (side) {
        return side;
      }
      if (isBuilding[shape] && !isHome && this.encloses(shape, middle)) {
        return 'inside';
      }
    }
    return null;
  }
}
