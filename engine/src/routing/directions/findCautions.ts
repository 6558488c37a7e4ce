import type {Caution} from '@navmap/core';

import {PLAIN_NODE, type Barrier, type Passage} from '../../pack/facts';
import {eventOver, type PathCrossing, type PathEvent} from './events';
import {STRETCHES} from './stretches';
import type {Spot, Trace} from './Trace';

/** The same caution this soon again is not repeated. */
export const SAME_STRETCH_M = 20;

/** Someone who sees them needs no word of these. */
const PLAIN_TO_SEE: Barrier[] = ['door', 'bollard'];

/** What may lie between the traveller and the path. Her position is too rough to be sure, unless the route begins by crossing it. */
export function findStartCautions(
  {journey, spots}: Trace,
  crossings: PathCrossing[],
  isBlind: boolean,
) {
  const {link, doubtfulStreets} = journey.start;
  const untold = doubtfulStreets.filter(
    ({name}) =>
      isBlind &&
      !crossings.some(
        ({from, told}) =>
          spots[from].atM <= SAME_STRETCH_M &&
          told.road === 'road' &&
          (told.names[0] ?? '') === name,
      ),
  );
  const cautions: Caution[] = [];
  for (const street of link.streets.concat(untold)) {
    const name = street.name || undefined;
    if (!cautions.some(caution => caution.name === name)) {
      cautions.push({kind: 'street', name});
    }
  }
  if (link.tramTracks) {
    cautions.push({kind: 'tracks', name: undefined});
  }
  return cautions.map(caution => {
    const event = eventOver('startCaution', 0);
    event.cautions = [caution];
    return event;
  });
}

/** Gathers cautions in the order in which they are met. Those of one spot are one event. */
class CautionList {
  readonly events: PathEvent[] = [];
  private readonly lastedToM = new Map<string, number>();

  constructor(private readonly spots: Spot[]) {}

  meet(from: number, to: number, kind: Caution['kind'], name?: string) {
    const {spots, events, lastedToM} = this;
    const key = name ?? kind;
    const sinceM = spots[from].atM - (lastedToM.get(key) ?? -Infinity);
    lastedToM.set(key, spots[to].atM);
    // A second gate is a second thing to open.
    if (sinceM > (kind === 'barrier' ? 0 : SAME_STRETCH_M)) {
      if (events.at(-1)?.from !== from) {
        events.push(eventOver('caution', from));
      }
      (events[events.length - 1].cautions ??= []).push({kind, name});
    }
  }

  pass(from: number, to: number, {danger, conditions}: Passage) {
    if (danger) {
      this.meet(from, to, danger);
    }
    for (let i = 0; i < conditions.length; i++) {
      this.meet(from, to, conditions[i]);
    }
  }
}

/** Barriers, dangers and conditions, each where it begins. */
export function findCautions(trace: Trace, isBlind: boolean): PathEvent[] {
  const {spots, lastMapped} = trace;
  const list = new CautionList(spots);
  for (let i = 0; i <= lastMapped; i++) {
    const {node, way, across} = spots[i];
    if (node !== PLAIN_NODE) {
      const {barrier} = node;
      if (
        barrier &&
        barrier !== 'step' &&
        (isBlind || !PLAIN_TO_SEE.includes(barrier))
      ) {
        list.meet(i, i, 'barrier', barrier === 'unknown' ? undefined : barrier);
      }
      list.pass(i, i, node);
    }
    for (let leg = 0; leg < across.length; leg++) {
      list.pass(i, i, across[leg].way);
    }
    if (i < lastMapped) {
      list.pass(i, i + 1, way);
      if (isBlind && STRETCHES.no_sidewalk(way)) {
        list.meet(i, i + 1, 'no_sidewalk');
      }
      if (way.kind === 'platform' || way.kind === 'pier') {
        list.meet(i, i + 1, way.kind);
      }
    }
  }
  return list.events;
}
