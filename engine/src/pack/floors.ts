import type {Way} from './facts';

type Levelled = Pick<Way, 'floors' | 'tier'>;

const TIER_FLOORS = {
  tunnel: [-Infinity, -0.5],
  ground: [0, 0],
  bridge: [0.5, Infinity],
};

/** The lowest and the highest floor that something may be on. */
export function floorSpan({floors, tier}: Levelled) {
  return floors.length > 0
    ? [floors[0], floors[floors.length - 1]]
    : TIER_FLOORS[tier];
}

export function nearestFloor(way: Levelled, floor: number): number {
  const span = floorSpan(way);
  return Math.max(span[0], Math.min(span[1], floor));
}

/** Where the floor is not known, the street's level is meant. */
export const isOnFloor = (way: Levelled, floor: number | null) =>
  nearestFloor(way, floor ?? 0) === (floor ?? 0);

export function shareAFloor(one: Levelled, other: Levelled): boolean {
  const [a, b] = [floorSpan(one), floorSpan(other)];
  return a[0] <= b[1] && b[0] <= a[1];
}
