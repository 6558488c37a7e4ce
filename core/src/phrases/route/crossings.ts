import type {
  CrossingKind,
  Junction,
  Profile,
  RouteCrossing,
  RouteStep,
} from '../../contract';
import {speakingTimeMs} from '../../speech/speakingTime';
import {capitalised} from '../measures';
import {kerbWords} from './hazards';
import {
  briefTurn,
  fullTurn,
  isStraight,
  joined,
  sideWord,
  type Action,
  type Wording,
} from './turns';
import {leadingTo} from './ways';

const LONGEST_CUE_MS = 9500;
const NEXT_PART_M = 20;
const NEXT_PART_DEG = 45;

const KIND_WORDS: Record<CrossingKind, {at: string; cue: string}> = {
  sound: {at: ' at signals with sound', cue: 'signals with sound'},
  signals: {at: ' at signals', cue: 'signals'},
  zebra: {at: ' at a zebra crossing', cue: 'zebra'},
  marked: {at: ' at a marked crossing', cue: 'marked'},
  unknown: {at: ' at a crossing of unknown kind', cue: 'kind not known'},
  unmarked: {at: ' at an unmarked crossing', cue: 'unmarked'},
  unmapped: {at: ', with no mapped crossing', cue: 'no mapped crossing'},
};
const RAIL_WORDS = {tram: 'tram tracks', train: 'railway tracks'};
const SHAPE_WORDS: Record<Junction['shape'], string> = {
  side_street: 'side street',
  t: 'T junction',
  crossroads: 'crossroads',
  complex: 'large junction',
};

const roadWords = ({names, road}: RouteCrossing) =>
  joined(' and ', names) || (road ? `the ${road}` : '');

/** Nobody expects a mapped crossing at a driveway or at tracks, so its lack goes unsaid. */
const kindWords = ({kind, road}: RouteCrossing) =>
  kind === 'unmapped' && road !== 'road' ? null : KIND_WORDS[kind];

/** Its lights are told where they are not the crossing's own. */
export function junctionWords(junction: Junction, crossing?: RouteCrossing) {
  const hasOwnSignals =
    crossing?.kind === 'sound' || crossing?.kind === 'signals';
  const lights =
    junction.signals && !hasOwnSignals ? ' with traffic lights' : '';
  return `${SHAPE_WORDS[junction.shape]}${lights}`;
}

/** Over an island from another carriageway of the same street. */
const isNextPart = (step: Action, {names}: RouteCrossing, before: RouteStep) =>
  names.length > 0 &&
  before.crossing?.names[0] === names[0] &&
  before.pathIndex < step.pathIndex &&
  before.distanceM <= NEXT_PART_M &&
  Math.abs(step.turnAngleDeg) < NEXT_PART_DEG;

function crossingInstruction(
  step: Action,
  crossing: RouteCrossing,
  before: RouteStep,
): string {
  const {names, rails, parts, toSide, turnAfterDeg} = crossing;
  const {onward} = step;
  const goesOn = !toSide && isNextPart(step, crossing, before);
  const junction =
    before.crossing && before.distanceM <= NEXT_PART_M
      ? undefined
      : step.junction;
  const shape = junction && junctionWords(junction, crossing);
  const isSideStreet = junction?.shape === 'side_street';
  const road = `${goesOn ? 'the next part of ' : ''}${roadWords(crossing)}`;
  const tracks = rails && RAIL_WORDS[rails];
  const manner = `${parts ? ` in ${parts} parts` : ''}${kindWords(crossing)?.at ?? ''}`;
  const how =
    isSideStreet && names.length > 0 && !toSide
      ? `, a ${shape}${manner.startsWith(',') ? '' : ','}${manner}`
      : manner;
  const what = road
    ? `${road}${tracks ? ` and ${tracks}` : ''}`
    : `the ${tracks}`;
  const where = shape && !isSideStreet ? ` at the ${shape}` : '';
  const isAlongIt = onward.name !== undefined && names.includes(onward.name);
  const onto = onward.name && `onto ${onward.name}`;

  if (turnAfterDeg === undefined) {
    const isNew = !onward.staying && !isAlongIt;
    const goal = isNew && (onto ?? (names.length === 0 && leadingTo(onward)));
    return `${fullTurn(step)}${where} and cross ${what}${how}${goal ? `, ${goal}` : ''}`;
  }
  const cross = where ? `${capitalised(where.trim())}, cross` : 'Cross';
  const turn = {turnAngleDeg: turnAfterDeg};
  const goal = isAlongIt ? 'along it' : (onto ?? leadingTo(onward));
  return toSide && road
    ? `${cross} to the ${sideWord(toSide)} side of ${road}${tracks ? ` over ${tracks}` : ''}${how}, then ${briefTurn(turn).toLowerCase()} ${goal}`
    : `${cross} ${what}${toSide ? ` on your ${sideWord(toSide)}` : ''}${how}, then ${fullTurn(turn).toLowerCase()} ${goal}`;
}

/** At the kerb, "Cross" would sound like a signal to go. */
function cueOpening(step: Action, crossing: RouteCrossing): string {
  const {names, road, rails, toSide, beforeTurn} = crossing;
  const what = joined(', ', [
    joined(' and ', names) ||
      (road && `a ${road}`) ||
      (rails && RAIL_WORDS[rails]),
    kindWords(crossing)?.cue,
  ]);
  const turn =
    toSide || beforeTurn || isStraight(step) ? '' : `${briefTurn(step)}. `;
  return `${turn}Crossing ${toSide ? `on your ${sideWord(toSide)}` : 'ahead'}: ${what}`;
}

function crossingKerbWords({kerb, kerbCm}: RouteCrossing) {
  return kerb === 'low' && !kerbCm
    ? 'Low kerbs'
    : kerb && kerbWords({cm: kerbCm, raised: kerb === 'raised' || undefined});
}

const listed = (words: (string | false | undefined)[]) =>
  capitalised(joined(', ', words));

/** The street and the kind, then what helps and what to listen for. Where that runs long, the last aids are left over for the instruction. */
function kerbCue(step: Action, crossing: RouteCrossing, profile: Profile) {
  const {road, rails, parts, trafficFrom, turnAfterDeg} = crossing;
  const isBlind = profile === 'walk_blind';
  const aids = [
    crossing.button && 'push button',
    isBlind && crossing.vibration && 'vibration',
    isBlind && crossing.tactile && 'tactile paving',
  ].filter(Boolean);
  const rest = joined('. ', [
    listed([
      parts ? `${parts} parts` : crossing.island && 'island',
      parts !== undefined && crossing.island && 'with an island',
      road && rails && RAIL_WORDS[rails],
      crossing.cycleLane && 'cycle lane',
    ]),
    trafficFrom &&
      `${parts ? 'Cars first' : 'One-way, cars'} from the ${sideWord(trafficFrom)}`,
    !isBlind && crossingKerbWords(crossing),
    turnAfterDeg &&
      `Once across, ${briefTurn({turnAngleDeg: turnAfterDeg}).toLowerCase()}`,
  ]);
  const opening = cueOpening(step, crossing);
  const cue = () => joined('. ', [opening, listed(aids), rest]);
  const leftOver: typeof aids = [];
  let brief = cue();
  while (aids.length > 0 && speakingTimeMs(brief, 1) > LONGEST_CUE_MS) {
    leftOver.unshift(aids.pop()!);
    brief = cue();
  }
  return {brief, leftOver: listed(leftOver)};
}

/** Says what is there, and never that it is safe. */
export function crossingWording(
  step: Action,
  crossing: RouteCrossing,
  before: RouteStep,
  profile: Profile,
): Wording {
  const {brief, leftOver} = kerbCue(step, crossing, profile);
  const instruction = crossingInstruction(step, crossing, before);
  return {
    instruction: leftOver ? `${instruction}. ${leftOver}` : instruction,
    brief,
  };
}
