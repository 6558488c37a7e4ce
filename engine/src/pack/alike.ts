// A route reads hundreds of descriptions. That is much quicker where all of a kind are made by one literal,
// and share their words and their empty lists.
import type {Crossing, NodeFacts, Way} from './facts';

const NONE: never[] = [];
const list = <T>(items: T[]) => (items.length > 0 ? items : NONE);

const words = new Map<string | null, string | null>([[null, null]]);

/** The copy that the code's own literals are, as it is for any key of an object. */
function word<T extends string | null>(text: T): T {
  if (!words.has(text)) {
    words.set(text, Object.keys({[text!]: true})[0]);
  }
  return words.get(text) as T;
}

export const crossingLike = (crossing: Crossing): Crossing => ({
  traffic: crossing.traffic,
  name: word(crossing.name),
  kind: word(crossing.kind),
  atJunction: crossing.atJunction,
  button: crossing.button,
  vibration: crossing.vibration,
  island: crossing.island,
  cycleLane: crossing.cycleLane,
  rails: word(crossing.rails),
  trafficFrom: crossing.trafficFrom | 0,
});

export const nodeLike = (node: NodeFacts): NodeFacts => ({
  permission: word(node.permission),
  wheelchair: word(node.wheelchair),
  widthM: node.widthM,
  kerb: word(node.kerb),
  kerbCm: node.kerbCm,
  slopePercent: node.slopePercent,
  tactile: node.tactile,
  danger: word(node.danger),
  conditions: list(node.conditions),
  periods: list(node.periods),
  barrier: word(node.barrier),
  crossing: node.crossing && crossingLike(node.crossing),
  signals: node.signals,
});

export const wayLike = (way: Way): Way => ({
  permission: word(way.permission),
  wheelchair: word(way.wheelchair),
  widthM: way.widthM,
  kerb: word(way.kerb),
  kerbCm: way.kerbCm,
  slopePercent: way.slopePercent,
  tactile: way.tactile,
  danger: word(way.danger),
  conditions: list(way.conditions),
  periods: list(way.periods),
  kind: word(way.kind),
  name: word(way.name),
  borrowedName: way.borrowedName,
  traffic: way.traffic,
  side: way.side | 0,
  sidewalk: word(way.sidewalk),
  sidewalkOpposite: way.sidewalkOpposite,
  crossing: way.crossing && crossingLike(way.crossing),
  surface: word(way.surface),
  slopes: way.slopes,
  sustainedPercent: way.sustainedPercent,
  rise: way.rise | 0,
  oneWay: way.oneWay | 0,
  tier: word(way.tier),
  indoor: way.indoor,
  stepCount: way.stepCount,
  floors: list(way.floors),
  hidesFloorChange: way.hidesFloorChange,
});
