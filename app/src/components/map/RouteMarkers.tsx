import {
  mdiAlert,
  mdiCircleMedium,
  mdiEscalator,
  mdiFlag,
  mdiHelp,
  mdiStairs,
  mdiWalk,
} from '@mdi/js';
import {
  doorTitle,
  fromLngLat,
  hazardWords,
  type Route,
  type RouteStep,
} from '@navmap/core';
import {memo} from 'react';

import {FACILITY_ICONS} from '@/constant/facilityIcons';
import {HAZARD_ICONS} from '@/constant/hazardIcons';
import type {Colour} from '@/constant/theme';

import {signFace, TURN_FACE} from './faces/faces';
import MapMarker from './MapMarker';

const CAUTION = {icon: mdiAlert, tone: 'caution-mark'} as const;
const SIGNS: Partial<Record<RouteStep['kind'], {icon: string; tone: Colour}>> =
  {
    depart: {icon: mdiCircleMedium, tone: 'ink'},
    crossing: {icon: mdiWalk, tone: 'deep'},
    lift: {icon: FACILITY_ICONS.lift, tone: 'deep'},
    stairs: {icon: mdiStairs, tone: 'bad'},
    escalator: {icon: mdiEscalator, tone: 'bad'},
    start_caution: CAUTION,
    caution: CAUTION,
    unmapped: {icon: mdiHelp, tone: 'muted'},
  };

function stepFace({kind}: RouteStep) {
  const sign = SIGNS[kind];
  return sign ? signFace(sign.icon, sign.tone, 12) : TURN_FACE;
}

/** The door, every step and the start of every hazard. They come from the route alone, so no layer can hide them. */
export default memo(function RouteMarkers({route}: {route: Route}) {
  return (
    <>
      {route.steps
        .filter(step => step.kind !== 'arrive')
        .map((step, index) => (
          <MapMarker
            key={index}
            at={step}
            label={step.instruction}
            level={step.kind in SIGNS ? 'sign' : 'turn'}
            face={stepFace(step)}
          />
        ))}
      {route.hazards
        .filter(({inStep}) => !inStep)
        .map((hazard, index) => (
          <MapMarker
            key={index}
            at={fromLngLat(route.path[hazard.fromIndex])}
            label={hazardWords(hazard)}
            level="sign"
            face={signFace(HAZARD_ICONS[hazard.kind], 'caution-mark', 10)}
          />
        ))}
      <MapMarker
        at={route.entrance}
        label={`Destination: ${doorTitle(route.entrance, undefined)}`}
        level="door"
        face={signFace(mdiFlag, 'ink', 17)}
      />
    </>
  );
});
