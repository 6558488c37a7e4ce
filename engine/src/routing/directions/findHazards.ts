import type {Hazard, HazardKind} from '@navmap/core';

import {PLAIN_NODE, type Kerb, type Way} from '../../pack/facts';
import type {PathCrossing} from './events';
import {SAME_STRETCH_M} from './findCautions';
import {STRETCHES, type StretchLengths} from './stretches';
import {signOf, toDecimetre, type Span, type Trace} from './Trace';

const SHORTEST_M = 0.5;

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
  rise: undefined,
  percent: undefined,
  cm: undefined,
  raised: undefined,
  inStep: undefined,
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

function kerbAt(
  trace: Trace,
  index: number,
  kerb: Kerb,
  cm: number | undefined,
) {
  const hazard = hazardOver(trace, 'kerb', {from: index, to: index});
  hazard.cm = cm;
  hazard.raised = kerb === 'raised' || undefined;
  return hazard;
}

const isOnCrossing = (crossings: PathCrossing[], index: number) =>
  crossings.some(({from, to}) => from <= index && index <= to);

/** What stands at one spot in a wheelchair's way: kerbs that are not flush, and gaps marked as limited. */
function findSpotHazards(trace: Trace, crossings: PathCrossing[]): Hazard[] {
  const hazards: Hazard[] = [];
  for (const {from, told} of crossings) {
    if (told.kerb && (told.kerb !== 'low' || told.kerbCm)) {
      const hazard = kerbAt(trace, from, told.kerb, told.kerbCm);
      hazard.inStep = true;
      hazards.push(hazard);
    }
  }
  for (let i = 0; i <= trace.lastMapped; i++) {
    const {node, way} = trace.spots[i];
    if (node === PLAIN_NODE) {
      continue;
    }
    const {kerb, kerbCm, wheelchair} = node;
    if (kerb && (kerb !== 'low' || kerbCm) && !isOnCrossing(crossings, i)) {
      hazards.push(kerbAt(trace, i, kerb, kerbCm ?? undefined));
    }
    if (wheelchair === 'limited' && way.wheelchair !== 'limited') {
      hazards.push(hazardOver(trace, 'limited', {from: i, to: i}));
    }
  }
  return hazards;
}

export function findHazards(
  trace: Trace,
  lengths: StretchLengths,
  crossings: PathCrossing[],
  isBlind: boolean,
): Hazard[] {
  const hazards: Hazard[] = [];
  for (const kind of isBlind ? FOR_BLIND : FOR_WHEELS) {
    const holds = STRETCHES[kind];
    const runs = lengths.has(kind)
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
  if (lengths.has('slope')) {
    hazards.push(...findSlopes(trace, STRETCHES.slope));
  }
  if (!isBlind && lengths.has('unknown_slope')) {
    hazards.push(...findSlopes(trace, STRETCHES.unknown_slope));
  }
  return hazards
    .filter(({lengthM}) => lengthM >= SHORTEST_M)
    .concat(isBlind ? [] : findSpotHazards(trace, crossings))
    .sort((a, b) => a.fromIndex - b.fromIndex);
}
