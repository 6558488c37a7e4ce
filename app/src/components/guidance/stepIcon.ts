import {
  mdiAlertOutline,
  mdiArrowLeftTop,
  mdiArrowRightTop,
  mdiArrowTopLeft,
  mdiArrowTopRight,
  mdiArrowUDownLeft,
  mdiArrowUDownRight,
  mdiArrowUp,
  mdiElevatorPassengerOutline,
  mdiEscalator,
  mdiFlagCheckered,
  mdiMapMarkerQuestionOutline,
  mdiNavigationVariant,
  mdiStairs,
  mdiRoadVariant,
} from '@mdi/js';
import type {RouteStep, StepKind} from '@navmap/core';

const KIND_ICONS: Record<Exclude<StepKind, 'turn'>, string> = {
  depart: mdiNavigationVariant,
  crossing: mdiRoadVariant,
  stairs: mdiStairs,
  escalator: mdiEscalator,
  lift: mdiElevatorPassengerOutline,
  start_caution: mdiAlertOutline,
  caution: mdiAlertOutline,
  unmapped: mdiMapMarkerQuestionOutline,
  arrive: mdiFlagCheckered,
};

const TURN_ICONS = [
  {fromDeg: 135, left: mdiArrowUDownLeft, right: mdiArrowUDownRight},
  {fromDeg: 45, left: mdiArrowLeftTop, right: mdiArrowRightTop},
  {fromDeg: 15, left: mdiArrowTopLeft, right: mdiArrowTopRight},
];

export function stepIcon({kind, turnAngleDeg}: RouteStep): string {
  // At a crossing or an unmapped stretch, which way to turn matters most.
  const turns = kind === 'turn' || kind === 'crossing' || kind === 'unmapped';
  const turn = TURN_ICONS.find(
    ({fromDeg}) => Math.abs(turnAngleDeg) >= fromDeg,
  );
  if (turns && turn) {
    return turnAngleDeg < 0 ? turn.left : turn.right;
  }
  return kind === 'turn' ? mdiArrowUp : KIND_ICONS[kind];
}
