import type {Caution} from '@navmap/core';

import {PLAIN_NODE, type Barrier, type Way} from '../../pack/facts';
import type {PathEvent} from './events';
import type {Trace} from './Trace';

/** The same caution this soon again is not repeated. */
export const SAME_STRETCH_M = 20;

/** Someone who sees them needs no word of these. */
const PLAIN_TO_SEE: Barrier[] = ['door', 'bollard'];

export const lacksSidewalk = ({kind, sidewalk}: Way) =>
  kind === 'road' && (sidewalk === 'no' || sidewalk === 'median');

type CautionEvent = PathEvent & {cautions: Caution[]};

/** What may lie between the traveller and the path. Her position is too rough to be sure. */
export function findStartCautions({journey}: Trace, isBlind: boolean) {
  const {link, doubtfulStreets} = journey.start;
  const streets = [...link.streets, ...(isBlind ? doubtfulStreets : [])];
  const names = new Set(streets.map(({name}) => name || undefined));
  const cautions = [...names].map((name): Caution => ({kind: 'street', name}));
  if (link.tramTracks) {
    cautions.push({kind: 'tracks'});
  }
  return cautions.map((caution): CautionEvent => ({
    type: 'startCaution',
    from: 0,
    to: 0,
    cautions: [caution],
  }));
}

/** Barriers, dangers and conditions, each where it begins. */
export function findCautions(trace: Trace, isBlind: boolean): CautionEvent[] {
  const {spots, lastMapped} = trace;
  const events: CautionEvent[] = [];
  const lastedToM = new Map<string, number>();

  function meet(
    from: number,
    to: number,
    kind: Caution['kind'],
    name?: string,
  ) {
    const key = name ?? kind;
    const sinceM = spots[from].atM - (lastedToM.get(key) ?? -Infinity);
    lastedToM.set(key, spots[to].atM);
    // A second gate is a second thing to open.
    if (sinceM > (kind === 'barrier' ? 0 : SAME_STRETCH_M)) {
      const last = events.at(-1);
      if (last?.from === from) {
        last.cautions.push({kind, name});
      } else {
        events.push({
          type: 'caution',
          from,
          to: from,
          cautions: [{kind, name}],
        });
      }
    }
  }
  function meetPassage(
    from: number,
    to: number,
    {danger, conditions}: Pick<Way, 'danger' | 'conditions'>,
  ) {
    if (danger) {
      meet(from, to, danger);
    }
    for (const condition of conditions) {
      meet(from, to, condition);
    }
  }

  for (let i = 0; i <= lastMapped; i++) {
    const {node, way, across} = spots[i];
    if (node !== PLAIN_NODE) {
      const {barrier} = node;
      if (
        barrier &&
        barrier !== 'step' &&
        (isBlind || !PLAIN_TO_SEE.includes(barrier))
      ) {
        meet(i, i, 'barrier', barrier === 'unknown' ? undefined : barrier);
      }
      meetPassage(i, i, node);
    }
    for (const leg of across) {
      meetPassage(i, i, leg.way);
    }
    if (i < lastMapped) {
      meetPassage(i, i + 1, way);
      if (isBlind && lacksSidewalk(way)) {
        meet(i, i + 1, 'no_sidewalk');
      }
      if (way.kind === 'platform' || way.kind === 'pier') {
        meet(i, i + 1, way.kind);
      }
    }
  }
  return events;
}
