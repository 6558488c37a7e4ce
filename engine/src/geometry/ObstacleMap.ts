import {atOnce, type Steps} from '../collections/steps';
import {Shape, type Obstacles} from '../pack/network';
import {BoxIndex, numbersBelow} from './BoxIndex';
import {between, metresBetween, type Box, type XY} from './plane';
import {meetingFraction, metresToLine, rayCrosses} from './sightlines';

/** Doors and paths are drawn on walls, so the very ends of a line may touch one. */
export const TOUCH_M = 0.3;

export interface Side {
  a: XY;
  b: XY;
}

/** The buildings and rooms that a line starts in, and how far along it may leave them. */
export interface WayOut {
  from: number[];
  withinM: number;
  /** Those of them that it may not leave at all. */
  staysIn?: number[];
  /** A line no longer than this may pass the edge of a building site or the like. */
  overEdgesM?: number;
  /** Nobody stands in a river, so a line from a poor fix may pass one bank within this. */
  ashoreM?: number;
}
const OUTDOORS: WayOut = {from: [], withinM: 0};

function boxOfShape({firstSide, sides}: Obstacles, shape: number): Box {
  const box: Box = [Infinity, Infinity, -Infinity, -Infinity];
  for (let i = firstSide[shape] * 4; i < firstSide[shape + 1] * 4; i++) {
    box[i & 1] = Math.min(box[i & 1], sides[i]);
    box[(i & 1) + 2] = Math.max(box[(i & 1) + 2], sides[i]);
  }
  return box;
}

const indexOf = (obstacles: Obstacles) =>
  BoxIndex.inSteps(numbersBelow(obstacles.kind.length), shape =>
    boxOfShape(obstacles, shape),
  );

/** Answers whether a straight line can be walked. */
export class ObstacleMap {
  constructor(
    private readonly obstacles: Obstacles,
    private readonly boxes = atOnce(indexOf(obstacles)),
  ) {}

  static *of(obstacles: Obstacles): Steps<ObstacleMap> {
    return new ObstacleMap(obstacles, yield* indexOf(obstacles));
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

  private encloses(shape: number, p: XY): boolean {
    let isInside = false;
    this.findSide(shape, (a, b) => {
      isInside = isInside !== rayCrosses(p, a, b);
      return false;
    });
    return isInside && this.metresToWall(shape, p) >= TOUCH_M;
  }

  isBuilding(shape: number): boolean {
    return this.obstacles.kind[shape] === Shape.building;
  }

  private isOnFloor(shape: number, floor: number): boolean {
    const {lowestFloor, highestFloor} = this.obstacles;
    return floor >= lowestFloor[shape] && floor <= highestFloor[shape];
  }

  /** The buildings that hold the point, and the rooms that do so on this floor. */
  enclosuresAround(p: XY, floor: number): number[] {
    return this.boxes
      .around(p, 0)
      .filter(
        shape =>
          this.obstacles.kind[shape] >= Shape.building &&
          (this.isBuilding(shape) || this.isOnFloor(shape, floor)) &&
          this.encloses(shape, p),
      );
  }

  buildingsAround(p: XY): number[] {
    return this.enclosuresAround(p, NaN);
  }

  metresToWall(shape: number, p: XY): number {
    let metres = Infinity;
    this.findSide(shape, (a, b) => {
      metres = Math.min(metres, metresToLine(p, a, b));
      return false;
    });
    return metres;
  }

  /** The buildings with a wall this near. */
  buildingsNear(p: XY, radiusM: number): number[] {
    return this.boxes
      .around(p, radiusM)
      .filter(
        shape =>
          this.isBuilding(shape) && this.metresToWall(shape, p) < radiusM,
      );
  }

  isOnWall(p: XY): boolean {
    return this.buildingsNear(p, TOUCH_M).length > 0;
  }

  /** Null where the line is clear. Else the side that it crosses, or `inside` where it runs within a building or a room. */
  blocker(
    from: XY,
    to: XY,
    floor: number,
    wayOut = OUTDOORS,
  ): Side | 'inside' | null {
    const {kind} = this.obstacles;
    const lengthM = metresBetween(from, to);
    const middle = between(from, to, 0.5);
    let ashoreM = wayOut.ashoreM ?? 0;
    for (const shape of this.boxes.along(from, to)) {
      if (
        !this.isOnFloor(shape, floor) ||
        (kind[shape] === Shape.edge && lengthM <= (wayOut.overEdgesM ?? 0))
      ) {
        continue;
      }
      const isHome = wayOut.from.includes(shape);
      const freeM =
        isHome && !wayOut.staysIn?.includes(shape) ? wayOut.withinM : TOUCH_M;
      const side = this.findSide(shape, (a, b) => {
        const atM = meetingFraction(from, to, a, b) * lengthM;
        if (kind[shape] === Shape.bank && atM >= 0 && atM < ashoreM) {
          ashoreM = 0;
          return false;
        }
        return atM > freeM && atM < lengthM - TOUCH_M;
      });
      if (side) {
        return side;
      }
      if (
        kind[shape] >= Shape.building &&
        !isHome &&
        this.encloses(shape, middle)
      ) {
        return 'inside';
      }
    }
    return null;
  }
}
