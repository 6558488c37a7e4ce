import {
  type LesserHazard,
  lesserHazards,
  type NoticeKind,
  type Route,
} from '../contract';

/** The notices that measure each hazard, and the least of it (in metres or kerbs) that is worth a detour. */
const MEASURES: Record<
  LesserHazard,
  {kinds: NoticeKind[]; worthAvoiding: number}
> = {
  cobbles: {kinds: ['cobbles'], worthAvoiding: 50},
  rough: {kinds: ['rough'], worthAvoiding: 50},
  slopes: {kinds: ['slope', 'unknown_slope'], worthAvoiding: 30},
  kerbs: {
    kinds: ['unknown_kerb_crossings', 'unknown_kerbs', 'raised_kerbs'],
    worthAvoiding: 3,
  },
};
const LONGEST_DETOUR = 1.35;
const LARGEST_SHARE_LEFT = 0.5;
/** No smoother ground is worth more of these. */
const NEVER_MORE_OF: NoticeKind[] = [
  'stairs',
  'escalators',
  'floor_change',
  'unaided_crossings',
  'unknown_barriers',
];

const amountOf = ({noticeFacts}: Route, kinds: NoticeKind[]) =>
  noticeFacts
    .filter(({kind}) => kinds.includes(kind))
    .reduce((sum, {count, metres}) => sum + (count ?? metres ?? 1), 0);

export const hazardAmount = (route: Route, hazard: LesserHazard) =>
  amountOf(route, MEASURES[hazard].kinds);

/** Those for which to look for a second route, the worst first. */
export function hazardsWorthAvoiding(route: Route): LesserHazard[] {
  const weight = (hazard: LesserHazard) =>
    hazardAmount(route, hazard) / MEASURES[hazard].worthAvoiding;
  return lesserHazards
    .filter(hazard => weight(hazard) >= 1)
    .sort((a, b) => weight(b) - weight(a));
}

/** Much less of the hazard, within about a third more distance, and nothing worse in its place. */
export function isWorthOffering(
  second: Route,
  first: Route,
  hazard: LesserHazard,
): boolean {
  return (
    second.distanceM <= first.distanceM * LONGEST_DETOUR &&
    hazardAmount(second, hazard) <=
      hazardAmount(first, hazard) * LARGEST_SHARE_LEFT &&
    NEVER_MORE_OF.every(
      kind => amountOf(second, [kind]) <= amountOf(first, [kind]),
    )
  );
}
