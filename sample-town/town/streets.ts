import type {Drawing, MapNode, MapWay, Tags} from './Drawing';
import {
  angleTo,
  between,
  curvesThrough,
  poseAlong,
  shifted,
  step,
  type Point,
} from './plane';
import {
  BRIDGE_STARTS_AT,
  POINTS,
  STREETS,
  crossingAt,
  type PointName,
  type Street,
} from './streetPlan';

export const SIDEWALK_OFFSET_M = 7;
const CROSSING_SETBACK_M = 12;
/** How far from the road's middle to its sidewalk the kerb lies. */
const KERB_FRACTION = 0.65;

/** A street from one of its points to the next. */
interface Stretch {
  street: Street;
  from: PointName;
  to: PointName;
  line: Point[];
}

/** One end of a stretch, looking away from its junction. */
interface Arm {
  stretch: Stretch;
  junction: PointName;
  line: Point[];
  angle: number;
}

export const STRETCHES: Stretch[] = STREETS.flatMap(street =>
  curvesThrough(street.through.map(name => POINTS[name])).map((line, i) => ({
    street,
    from: street.through[i],
    to: street.through[i + 1],
    line,
  })),
);

const ARMS: Arm[] = STRETCHES.flatMap(stretch => [
  {stretch, junction: stretch.from, line: stretch.line},
  {stretch, junction: stretch.to, line: stretch.line.toReversed()},
])
  .map(arm => ({...arm, angle: angleTo(arm.line[0], arm.line[1])}))
  .sort((a, b) => a.angle - b.angle);

const armsAt = (junction: PointName) =>
  ARMS.filter(arm => arm.junction === junction);

/** Roads with a sidewalk on each side, and a crossing on every arm of a junction. */
export function drawStreets(drawing: Drawing): void {
  const middles = new Map<PointName, MapNode>();
  const corners = new Map<Arm, {left: MapNode; right: MapNode}>();
  for (const junction of Object.keys(POINTS) as PointName[]) {
    middles.set(junction, drawing.node(POINTS[junction]));
    const arms = armsAt(junction);
    const nodes = cornersOf(arms).map(at => drawing.node(at));
    arms.forEach((arm, i) =>
      corners.set(arm, {left: nodes[i], right: nodes.at(i - 1)!}),
    );
  }

  for (const stretch of STRETCHES) {
    const {street, from, to, line} = stretch;
    const ends = [from, to].map(junction =>
      armsAt(junction).find(arm => arm.stretch === stretch)!,
    );
    const [start, end] = ends.map(arm => corners.get(arm)!);
    const bridge: Tags =
      from === BRIDGE_STARTS_AT ? {bridge: 'yes', layer: '1'} : {};
    const road = drawing.line(
      [middles.get(from)!, ...line.slice(1, -1), middles.get(to)!],
      {
        highway: street.highway,
        name: street.name,
        sidewalk: 'separate',
        surface: street.surface ?? 'asphalt',
        ...bridge,
      },
    );
    const sidewalk = (first: MapNode, leftM: number, last: MapNode) =>
      drawing.footway([first, ...shifted(line, leftM).slice(1, -1), last], {
        footway: 'sidewalk',
        surface: street.surface ?? 'paving_stones',
        ...bridge,
      });
    const sidewalks = [
      sidewalk(start.left, SIDEWALK_OFFSET_M, end.right),
      sidewalk(start.right, -SIDEWALK_OFFSET_M, end.left),
    ];
    for (const arm of ends.filter(hasCrossing)) {
      drawCrossing(drawing, arm, road, sidewalks);
    }
  }
}

/** Where the sidewalks meet, anticlockwise from each arm. A dead end has one on each side. */
function cornersOf(arms: Arm[]): Point[] {
  const at = POINTS[arms[0].junction];
  if (arms.length === 1) {
    const pose = {at, angle: arms[0].angle};
    return [1, -1].map(side => step(pose, 0, side * SIDEWALK_OFFSET_M));
  }
  return arms.map(({angle}, i) => {
    const next = arms[i + 1]?.angle ?? arms[0].angle + 2 * Math.PI;
    const half = (next - angle) / 2;
    return step({at, angle: angle + half}, SIDEWALK_OFFSET_M / Math.sin(half));
  });
}

function hasCrossing({junction}: Arm): boolean {
  const arms = armsAt(junction);
  return arms.length !== 2 || arms[0].stretch.street !== arms[1].stretch.street;
}

function drawCrossing(
  drawing: Drawing,
  arm: Arm,
  road: MapWay,
  sidewalks: MapWay[],
): void {
  const {tags, kerb} = crossingAt(arm.junction, arm.stretch.street);
  const {at} = poseAlong(arm.line, CROSSING_SETBACK_M);
  const middle = drawing.nodeOn([road], at);
  middle.tags = {highway: 'crossing', ...tags};
  const [near, far] = sidewalks.map(sidewalk => {
    const end = drawing.nodeOn([sidewalk], at);
    const edge = between(middle.at, end.at, KERB_FRACTION);
    return kerb ? [drawing.node(edge, {barrier: 'kerb', ...kerb}), end] : [end];
  });
  drawing.footway([...near.reverse(), middle, ...far], {
    footway: 'crossing',
    surface: 'asphalt',
    ...tags,
  });
}
