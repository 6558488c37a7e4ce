import type {Way} from './network';

const TIER_FLOORS = {
  tunnel: [-Infinity, -0.5],
  ground: [0, 0],
  bridge: [0.5, Infinity],
};

/** The lowest and the highest floor that something may be on. */
export function floorSpan({floors, tier}: Pick<Way, 'floors' | 'tier'>) {
  return floors.length > 0
    ? [floors[0], floors[floors.length - 1]]
    : TIER_FLOORS[tier];
}

export function nearestFloor(way: Way, floor: number): number {
  const [low, high] = floorSpan(way);
  return Math.max(low, Math.min(high, floor));
}

/** Where the floor is not known, the street's level is meant. */
export function isOnFloor(way: Way, floor: number | null): boolean {
  const [low, high] = floorSpan(way);
  return floor === null
    ? way.tier === 'ground' && low <= 0 && high >= 0
    : low <= floor && high >= floor;
}
