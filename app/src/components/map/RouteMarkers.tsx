import {
  mdiAlert,
  mdiEscalator,
  mdiFlag,
  mdiHelp,
  mdiStairs,
  mdiWalk,
} from '@mdi/js';
import type {Route, RouteStep} from '@navmap/core';
import {memo} from 'react';

import {FACILITY_ICONS} from '@/constant/facilityIcons';
import {type Colour, colour} from '@/constant/theme';

import SignFace from './faces/SignFace';
import {Circle, Svg} from './faces/shapes';
import MapMarker from './MapMarker';

const SIGNS: Partial<Record<RouteStep['kind'], {icon: string; tone: Colour}>> =
  {
    crossing: {icon: mdiWalk, tone: 'deep'},
    lift: {icon: FACILITY_ICONS.lift, tone: 'deep'},
    stairs: {icon: mdiStairs, tone: 'bad'},
    escalator: {icon: mdiEscalator, tone: 'bad'},
    caution: {icon: mdiAlert, tone: 'caution-mark'},
    unmapped: {icon: mdiHelp, tone: 'muted'},
  };

function StepFace({kind}: Pick<RouteStep, 'kind'>) {
  const sign = SIGNS[kind];
  return sign ? (
    <SignFace {...sign} radius={12} />
  ) : (
    <Svg aria-hidden width={14} height={14}>
      <Circle
        cx={7}
        cy={7}
        r={5}
        fill={colour.white}
        stroke={colour.deep}
        strokeWidth={2.5}
      />
    </Svg>
  );
}

/** The door and every step. They come from the route alone, so no layer can hide them. */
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
            level={step.kind in SIGNS ? 'sign' : 'turn'}>
            <StepFace kind={step.kind} />
          </MapMarker>
        ))}
      <MapMarker
        at={route.entrance}
        label={`Destination: ${route.entrance.name}`}
        level="door">
        <SignFace icon={mdiFlag} tone="ink" radius={17} />
      </MapMarker>
    </>
  );
});
