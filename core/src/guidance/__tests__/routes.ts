import {Trip, type TripOptions} from '../../../testing/Trip';
import {walkOf} from '../../../testing/walk';
import {type LatLng, moved, type Route, type RouteStep} from '../..';

const ORIGIN = {lat: 50.776593, lng: 6.0837};

export const spot = (eastM: number, northM: number) =>
  moved(moved(ORIGIN, 0, northM), 90, eastM);

type Corner = [eastM: number, northM: number, step?: Partial<RouteStep>];

export const turn = (side: 'left' | 'right', street: string) => ({
  instruction: `Turn ${side} about 90 degrees onto ${street}`,
  brief: `Turn ${side}`,
  turnAngleDeg: side === 'left' ? -90 : 90,
});

/** A route through the corners. The first departs and the last is the door. */
export function routeThrough(
  corners: Corner[],
  {
    origin,
    door,
    ...rest
  }: {origin?: LatLng; door?: object} & Partial<Route> = {},
): Route {
  const points = corners.map(([east, north]) => spot(east, north));
  const last = corners.length - 1;
  const ends = {
    0: {
      kind: 'depart',
      instruction: 'Head north on Markt',
      brief: 'Follow Markt',
    },
    [last]: {
      kind: 'arrive',
      instruction: 'Arrive at Side entrance',
      brief: 'Arrive at Theatre',
    },
  };
  const steps = corners.flatMap(([, , step], pathIndex) =>
    step || ends[pathIndex]
      ? {
          kind: 'turn',
          brief: '',
          turnAngleDeg: 0,
          floor: null,
          distanceM: 0,
          pathIndex,
          ...points[pathIndex],
          ...ends[pathIndex],
          ...step,
        }
      : [],
  );
  return {
    id: 'route',
    originLat: (origin ?? points[0]).lat,
    originLng: (origin ?? points[0]).lng,
    entranceId: 'door',
    entrance: {
      id: 'door',
      placeId: 'theatre',
      name: 'Side entrance',
      floor: null,
      ...points[last],
      ...door,
    },
    placeId: 'theatre',
    placeName: 'Theatre',
    start: {from: 'path', gapM: 0},
    destination: {},
    hazards: [],
    pathFloors: points.map(() => null),
    profile: 'wheelchair',
    steps,
    path: points.map(({lat, lng}) => [lng, lat]),
    ...rest,
  } as Route;
}

/** 100 m north, then 100 m east. */
export const CORNER = routeThrough([
  [0, 0],
  [0, 100, turn('right', 'Book Lane')],
  [100, 100],
]);

export const KERB_CUE = 'Crossing of Ring, at signals. Push button';
export const street = (name: string, side?: number) => ({
  onward: {noun: 'road', name},
  side,
});

/** North on the left side of Markt, across Ring from 100 to 112 m, on for 200 m, then left. */
export const ACROSS = routeThrough(
  [
    [0, 0, street('Markt', -1)],
    [
      0,
      100,
      {
        kind: 'crossing',
        instruction: 'Cross Ring at signals',
        brief: KERB_CUE,
        crossing: {names: ['Ring'], road: 'road', kind: 'signals', endIndex: 2},
        ...street('Mill Row', -1),
      },
    ],
    [0, 112],
    [0, 312, {...turn('left', 'Book Lane'), ...street('Book Lane', 1)}],
    [-60, 312],
  ] as Corner[],
  {profile: 'walk_blind'},
);

/** A traveller who moves 1 m a second, so that seconds and metres read alike. */
export class Walker extends Trip {
  private readonly walk;
  alongM = 0;

  constructor(route: Route, options?: TripOptions) {
    super(route, options);
    this.walk = walkOf(route.path);
  }

  walkTo(toM = this.walk.lengthM) {
    for (let left = Math.abs(toM - this.alongM); left > 0.01; left--) {
      this.second(this.walk.pointAt(this.alongM));
      this.alongM += Math.sign(toM - this.alongM) * Math.min(1, left);
    }
    return this;
  }

  /** Leaves the route, 1 m a second, and gives the spot reached. */
  stray(bearing: number, metres: number, from = this.here) {
    for (let metre = 1; metre <= metres; metre++) {
      this.second(moved(from, bearing, metre));
    }
    return moved(from, bearing, metres);
  }

  stay(seconds: number, fix: Parameters<Trip['second']>[0] = this.here) {
    for (let second = 0; second < seconds; second++) {
      this.second(fix);
    }
    return this;
  }

  get here() {
    return this.walk.pointAt(this.alongM);
  }

  /** What is heard while `act` runs. */
  during(act: () => void): string[] {
    const before = this.heard.length;
    act();
    return this.texts.slice(before);
  }

  secondOf(words: RegExp): number {
    return this.heard.find(({text}) => words.test(text))!.at / 1000;
  }
}
