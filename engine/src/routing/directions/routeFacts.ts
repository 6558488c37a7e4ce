import type {RouteFacts} from '@navmap/core';

import {Traffic} from '../../pack/network';
import {TIRING_PERCENT} from '../rules/wheelchair';
import type {Feature} from './features';
import type {Trace} from './Trace';

/** A kerb this close to a road's middle is that crossing's. */
const KERB_REACH_M = 15;

function stretches({spots, lastMapped}: Trace) {
  const facts = {
    cobblesM: 0,
    roughM: 0,
    tiringSlopeM: 0,
    steepestPercent: 0,
    unknownSlopeM: 0,
    limitedM: 0,
    noSidewalkM: 0,
    unknownSidewalkM: 0,
    platformM: 0,
    indoorM: 0,
    privateM: 0,
  };
  for (let i = 0; i < lastMapped; i++) {
    const {way, atM} = spots[i];
    const metres = spots[i + 1].atM - atM;
    const isStreet = way.traffic >= Traffic.street;
    facts.cobblesM += way.surface === 'cobbles' ? metres : 0;
    facts.roughM +=
      way.surface === 'rough' || way.surface === 'soft' ? metres : 0;
    facts.tiringSlopeM += way.slopePercent > TIRING_PERCENT ? metres : 0;
    facts.steepestPercent = Math.max(facts.steepestPercent, way.slopePercent);
    facts.unknownSlopeM +=
      way.rise !== 0 && way.slopePercent === 0 ? metres : 0;
    facts.limitedM += way.wheelchair === 'limited' ? metres : 0;
    facts.noSidewalkM += way.sidewalk === 'no' ? metres : 0;
    facts.unknownSidewalkM +=
      isStreet && way.sidewalk === 'unknown' ? metres : 0;
    facts.platformM += way.kind === 'platform' ? metres : 0;
    facts.indoorM += way.indoor ? metres : 0;
    facts.privateM += way.permission === 'private' ? metres : 0;
  }
  return facts;
}

/** The spot of the nearest mapped kerb before or after a crossing's middle, or -1. */
function kerbBeside(
  {spots, lastMapped}: Trace,
  middle: number,
  step: 1 | -1,
): number {
  for (let i = middle; i >= 0 && i <= lastMapped; i += step) {
    const {point, way, atM} = spots[i];
    if (Math.abs(atM - spots[middle].atM) > KERB_REACH_M) {
      break;
    }
    if (point.kerb !== null || (i === middle && way.kerb !== null)) {
      return i;
    }
  }
  return -1;
}

export function routeFacts(trace: Trace, features: Feature[]): RouteFacts {
  const {spots} = trace;
  const count = (test: (feature: Feature) => boolean) =>
    features.filter(test).length;
  const isStairs = (feature: Feature) =>
    feature.type === 'flight' &&
    (feature.flight.noun === 'stairs' || feature.flight.noun === 'step');
  const told = features.filter(feature => feature.type === 'crossing');
  const crossings = told.filter(({crossing}) => crossing.ifOnSide === 0);
  const roads = crossings.filter(
    ({crossing: {noun}}) => noun === 'road' || noun === 'service road',
  );
  const ofKind = (...kinds: string[]) =>
    roads.filter(({crossing}) => kinds.includes(crossing.kind)).length;
  const kerbs = roads.map(({middle, to}) => [
    kerbBeside(trace, middle, -1),
    kerbBeside(trace, to, 1),
  ]);
  const isLow = (i: number) =>
    i >= 0 && (spots[i].point.kerb ?? spots[i].way.kerb) === 'low';
  const passed = spots.slice(1, -1);
  return Object.assign(stretches(trace), {
    startGapM: trace.start.metres,
    unmappedM: trace.unmappedM,
    stairs: count(isStairs),
    escalators: count(
      feature => feature.type === 'flight' && !isStairs(feature),
    ),
    lifts: count(({type}) => type === 'lift'),
    crossings: roads.length,
    possibleCrossings:
      told.length -
      crossings.length +
      count(({type}) => type === 'unknownSide'),
    crossingsWithSound: ofKind('sound'),
    unaidedCrossings: ofKind('unknown', 'unmarked', 'unmapped', 'junction'),
    unknownKerbCrossings: kerbs.filter(pair => !pair.every(isLow)).length,
    otherUnknownKerbs: passed.filter(
      ({point}, i) =>
        point.kerb === 'unknown' && !kerbs.some(pair => pair.includes(i + 1)),
    ).length,
    railCrossings:
      crossings.filter(({crossing}) => crossing.rails).length +
      Number(trace.start.overTramTracks),
    gates: passed.filter(
      ({point}) => point.barrier === 'gate' || point.barrier === 'chicane',
    ).length,
  });
}
