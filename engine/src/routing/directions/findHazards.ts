import type {Hazard, HazardKind} from '@navmap/core';

import {isFlight, type Way} from '../../pack/facts';
import {TIRING_PERCENT} from '../rules/wheelchair';
import type {CrossingEvent} from './events';
import {lacksSidewalk, SAME_STRETCH_M} from './findCautions';
import {signOf, toDecimetre, type Span, type Trace} from './Trace';

/** Too tight for a wheelchair and someone on foot to pass. */
const NARROW_M = 1.2;
const SHORTEST_M = 0.5;

export const isTiring = (way: Way) =>
  (way.slopePercent ?? 0) > TIRING_PERCENT && !isFlight(way);

export const isOfUnknownSlope = (way: Way) =>
  way.rise !== 0 &&
  way.slopePercent === null &&
  !isFlight(way) &&
  way.kind !== 'lift';

/** Which legs hold each hazard that lasts for a stretch, slopes aside. */
export const STRETCHES = {
  cobbles: way => way.surface === 'cobbles',
  rough: way => way.surface === 'rough' || way.surface === 'soft',
  no_sidewalk: lacksSidewalk,
  platform: way => way.kind === 'platform',
  narrow: way => (way.widthM ?? Infinity) < NARROW_M,
  limited: way => way.wheelchair === 'limited',
} satisfies Partial<Record<HazardKind, (way: Way) => boolean>>;

const FOR_BLIND = ['cobbles', 'rough', 'no_sidewalk', 'platform'] as const;
const FOR_WHEELS = [
  'cobbles',
  'rough',
  'no_sidewalk',
  'narrow',
  'limited',
] as const;

const hazardOver = (
  trace: Trace,
  kind: HazardKind,
  {from, to}: Span,
): Hazard => ({
  kind,
  fromIndex: from,
  toIndex: to,
  atM: toDecimetre(trace.spots[from].atM),
  lengthM: toDecimetre(trace.metres(from, to)),
});

const waysOf = ({spots}: Trace, {from, to}: Span) =>
  spots.slice(from, to).map(({way}) => way);

function findSlopes(trace: Trace, holds: (way: Way) => boolean): Hazard[] {
  return [-1, 0, 1].flatMap(rise =>
    trace
      .runs(
        ({way, direction}) => way.rise * direction === rise && holds(way),
        SAME_STRETCH_M,
      )
      .map(run => {
        const ways = waysOf(trace, run).filter(holds);
        const hazard = hazardOver(trace, 'slope', run);
        hazard.rise = signOf(rise);
        hazard.percent =
          Math.max(...ways.map(way => way.slopePercent ?? 0)) || undefined;
        return hazard;
      }),
  );
}

/** What stands at one spot in a wheelchair's way: kerbs that are not flush, and gaps marked as limited. */
function findSpotHazards(trace: Trace, crossings: CrossingEvent[]): Hazard[] {
  const hazards: Hazard[] = [];
  function addKerb(
    index: number,
    {kerb, kerbCm}: {kerb?: Way['kerb']; kerbCm?: number | null},
    inStep?: true,
  ) {
    if (kerb && (kerb !== 'low' || kerbCm)) {
      const hazard = hazardOver(trace, 'kerb', {from: index, to: index});
      hazard.cm = kerbCm ?? undefined;
      hazard.raised = kerb === 'raised' || undefined;
      hazard.inStep = inStep;
      hazards.push(hazard);
    }
  }
  for (const {from, crossing} of crossings) {
    addKerb(from, crossing, true);
  }
  for (let i = 0; i <= trace.lastMapped; i++) {
    const {node, way} = trace.spots[i];
    if (node.kerb && !crossings.some(({from, to}) => from <= i && i <= to)) {
      addKerb(i, node);
    }
    if (node.wheelchair === 'limited' && way.wheelchair !== 'limited') {
      hazards.push(hazardOver(trace, 'limited', {from: i, to: i}));
    }
  }
  return hazards;
}

/** `ways` are those that the route uses, so that what none of them holds is not looked for. */
export function findHazards(
  trace: Trace,
  ways: Way[],
  crossings: CrossingEvent[],
  isBlind: boolean,
): Hazard[] {
  const hazards: Hazard[] = [];
  for (const kind of isBlind ? FOR_BLIND : FOR_WHEELS) {
    const holds = STRETCHES[kind];
    const runs = ways.some(holds)
      ? trace.runs(({way}) => holds(way), SAME_STRETCH_M)
      : [];
    for (const run of runs) {
      const hazard = hazardOver(trace, kind, run);
      if (kind === 'narrow') {
        const widths = waysOf(trace, run).map(way => way.widthM ?? Infinity);
        hazard.cm = Math.round(Math.min(...widths) * 100);
      }
      if (isBlind && (kind === 'no_sidewalk' || kind === 'platform')) {
        hazard.inStep = true;
      }
      hazards.push(hazard);
    }
  }
  for (const holds of isBlind ? [isTiring] : [isTiring, isOfUnknownSlope]) {
    if (ways.some(holds)) {
      hazards.push(...findSlopes(trace, holds));
    }
  }
  return hazards
    .filter(({lengthM}) => lengthM >= SHORTEST_M)
    .concat(isBlind ? [] : findSpotHazards(trace, crossings))
    .sort((a, b) => a.fromIndex - b.fromIndex);
}
