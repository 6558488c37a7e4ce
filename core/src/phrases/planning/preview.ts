import type {Route, RouteRefusal, StepKind} from '../../contract';
import {counted, spokenDistance} from '../measures';

/** "8 minutes", "1 hour 5 minutes". Rounded up, so that nobody plans on too little. */
export function durationWords(seconds: number): string {
  const total = Math.max(1, Math.ceil(seconds / 60));
  const [hours, minutes] = [Math.floor(total / 60), total % 60];
  return [
    hours && counted(hours, 'hour'),
    minutes && counted(minutes, 'minute'),
  ]
    .filter(Boolean)
    .join(' ');
}

/** "8 instructions, no stairs on the map". Never "steps", which would be heard as stairs. */
export function instructionCountWords({steps}: Route): string {
  const has = (kind: StepKind) => steps.some(step => step.kind === kind);
  const climbs = [
    has('stairs') && 'stairs',
    has('escalator') && 'an escalator',
  ].filter(Boolean);
  const stairs =
    climbs.length > 0 ? `with ${climbs.join(' and ')}` : 'no stairs on the map';
  return `${counted(steps.length, 'instruction')}, ${stairs}`;
}

export function routeSummaryWords(route: Route): string {
  return `${spokenDistance(route.distanceM)}, about ${durationWords(route.durationS)}. ${instructionCountWords(route)}.`;
}

/** Where a route starts, when that is not where the traveller is. */
export const START_NOTES = {
  last_known: 'This route starts from your last known position.',
  centre: 'This route starts from the city centre.',
};

/** What follows the title of a refusal, so that the traveller knows whether to look further down. */
export function refusalAdvice(
  refusal: Extract<RouteRefusal, {otherEntrances: unknown}>,
): string {
  const others = refusal.otherEntrances.length;
  if (others > 0) {
    return `${counted(others, 'other entrance')} of this place can be reached.`;
  }
  const none = 'The map shows no other way in.';
  return 'alternative' in refusal && refusal.alternative
    ? `${none} Another building has an accessible entrance.`
    : none;
}
