import type {NodeFacts, Way} from '../../pack/facts';

export const NEVER = Infinity;
/** More than any detour in a city: taken only where there is no other way. */
export const LAST_RESORT_M = 50_000;
/** A gentler change of direction costs nothing. */
export const TURN_FROM_DEG = 40;

/** Costs are in metres of easy walking, and every rule that holds adds its own. */
export type Rule<Facts> = [
  what: string,
  cost: number,
  when: (facts: Facts) => boolean,
];

/** What a profile makes of the map, whatever the request. The traveller's own limits only ever add to it. */
export interface Rules {
  speedMps: number;
  turnM: number;
  /** For each metre of a way. */
  along: Rule<Way>[];
  /** Once for a way, however long. */
  onto: Rule<Way>[];
  through: Rule<NodeFacts>[];
}

export function costBy<Facts>(rules: Rule<Facts>[], facts: Facts): number {
  let sum = 0;
  for (let i = 0; i < rules.length; i++) {
    const {1: cost, 2: when} = rules[i];
    sum += when(facts) ? cost : 0;
  }
  return sum;
}
