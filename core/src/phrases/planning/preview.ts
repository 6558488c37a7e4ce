import type {LesserHazard, Route} from '../../contract';
import {hazardAmount, noticesOf} from '../../planning';
import {counted, spokenDistance, writtenDistance} from '../measures';
import {flightWords} from '../route';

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
export const instructionCountWords = (route: Route) =>
  `${counted(route.steps.length, 'instruction')}, ${flightWords(route) ?? 'no stairs on the map'}`;

/** A guessed door first, then the figures, then what may stop her or is left at either end. */
export function routeSummaryWords(route: Route): string {
  const {guess, ends, warnings} = noticesOf(route);
  return [
    ...guess,
    `${spokenDistance(route.distanceM)}, about ${durationWords(route.durationS)}`,
    instructionCountWords(route),
    ...ends,
    ...warnings,
  ]
    .map(sentence => `${sentence}.`)
    .join(' ');
}

/** Where a route starts, when that is not where the traveller is. */
export const START_NOTES = {
  last_known: 'This route starts from your last known position.',
  centre: 'This route starts from the city centre.',
};
export const chosenStartNote = (name: string) =>
  `This route starts from ${name}.`;

export const LESSER_ROUTE_TITLES: Record<LesserHazard, string> = {
  cobbles: 'Fewer cobbles',
  rough: 'Less rough ground',
  slopes: 'Less slope',
  kerbs: 'Fewer kerbs',
};
const HAZARD_NOUNS = {
  cobbles: 'cobbles',
  rough: 'rough ground',
  slopes: 'slope',
};

/** "620 m, with 340 m of cobbles" */
export function routeChoiceWords(route: Route, hazard: LesserHazard): string {
  const amount = hazardAmount(route, hazard);
  const share =
    hazard === 'kerbs'
      ? `${counted(amount, 'place')} where a kerb may be high`
      : amount > 0
        ? `${writtenDistance(amount)} of ${HAZARD_NOUNS[hazard]}`
        : `no ${HAZARD_NOUNS[hazard]} on the map`;
  return `${writtenDistance(route.distanceM)}, with ${share}`;
}

/** Takes names such as "the lift". */
export function avoidedSpotsWords(names: readonly string[]): string {
  const spots =
    names.length > 2 ? `${names.length} spots` : names.join(' and ');
  return `Routes keep clear of ${spots}, where you could not get through.`;
}
