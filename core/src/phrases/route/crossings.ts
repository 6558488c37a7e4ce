import type {
  CrossingKind,
  Junction,
  Profile,
  RouteCrossing,
} from '../../contract';
import {speakingTimeMs} from '../../speech/speakingTime';
import {capitalised} from '../measures';
import {kerbWords} from './hazards';
import {
  briefTurn,
  fullTurn,
  isStraight,
  sideWord,
  withinBreath,
  type Action,
  type Wording,
} from './turns';
import {leadingTo} from './ways';

const LONGEST_CUE_MS = 9500;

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
  side_street: 'a side street',
  t: 'a T junction',
  crossroads: 'a crossroads',
  complex: 'a large junction',
};

const roadWords = ({names, road}: RouteCrossing) =>
  names.join(' and ') || (road ? `the ${road}` : '');

/** Nobody expects a mapped crossing at a driveway or at tracks, so its lack goes unsaid. */
const kindWords = ({kind, road}: RouteCrossing) =>
  kind === 'unmapped' && road !== 'road' ? null : KIND_WORDS[kind];

/** "a crossroads". Its lights are told where they are not the crossing's own. */
export function junctionWords(junction: Junction, crossing?: RouteCrossing) {
  const hasOwnSignals =
    crossing?.kind === 'sound' || crossing?.kind === 'signals';
  const lights =
    junction.signals && !hasOwnSignals ? ' with traffic lights' : '';
  return `${SHAPE_WORDS[junction.shape]}${lights}`;
}

function crossingInstruction(step: Action, crossing: RouteCrossing): string {
  const {names, rails, parts, toSide, turnAfterDeg} = crossing;
  const {onward} = step;
  const road = roadWords(crossing);
  const tracks = rails && RAIL_WORDS[rails];
  const how = `${parts ? ` in ${parts} parts` : ''}${kindWords(crossing)?.at ?? ''}`;
  const what = road
    ? `${road}${tracks ? ` and ${tracks}` : ''}`
    : `the ${tracks}`;
  const isAlongIt = onward.name !== undefined && names.includes(onward.name);
  const onto = onward.name && `onto ${onward.name}`;

  if (turnAfterDeg === undefined) {
    const isNew = !onward.staying && !isAlongIt;
    const goal = isNew && (onto ?? (names.length === 0 && leadingTo(onward)));
    return `${fullTurn(step)} and cross ${what}${how}${goal ? `, ${goal}` : ''}`;
  }
  const goal = isAlongIt ? 'along it' : (onto ?? leadingTo(onward));
  return toSide && road
    ? `Cross to the ${sideWord(toSide)} side of ${road}${tracks ? ` over ${tracks}` : ''}${how}, then ${briefTurn({turnAngleDeg: turnAfterDeg}).toLowerCase()} ${goal}`
    : `Cross ${what}${toSide ? ` on your ${sideWord(toSide)}` : ''}${how}, then ${fullTurn({turnAngleDeg: turnAfterDeg}).toLowerCase()} ${goal}`;
}

/** At the kerb, "Cross" would sound like a signal to go. */
function cueOpening(step: Action, crossing: RouteCrossing): string {
  const {names, road, rails, toSide, beforeTurn} = crossing;
  const what = [
    names.join(' and ') || road || (rails && RAIL_WORDS[rails]),
    kindWords(crossing)?.cue,
  ].filter(Boolean);
  const turn =
    toSide || beforeTurn || isStraight(step) ? '' : `${briefTurn(step)}. `;
  return `${turn}Crossing ${toSide ? `on your ${sideWord(toSide)}` : 'ahead'}: ${what.join(', ')}`;
}

function crossingKerbWords({kerb, kerbCm}: RouteCrossing) {
  return kerb === 'low' && !kerbCm
    ? 'Low kerbs'
    : kerb && kerbWords({cm: kerbCm, raised: kerb === 'raised' || undefined});
}

const listed = (words: (string | false | undefined)[]) =>
  capitalised(words.filter(Boolean).join(', '));

/** The street and the kind, then what helps and what to listen for. Where that runs long, the aids that she can feel for go unsaid. */
function kerbCue(step: Action, crossing: RouteCrossing, profile: Profile) {
  const {road, rails, parts, trafficFrom} = crossing;
  const isBlind = profile === 'walk_blind';
  const aids = [
    crossing.button && 'push button',
    isBlind && crossing.vibration && 'vibration',
    isBlind && crossing.tactile && 'tactile paving',
  ].filter(Boolean);
  const rest = [
    listed([
      parts ? `${parts} parts` : crossing.island && 'island',
      parts !== undefined && crossing.island && 'with an island',
      road && rails && RAIL_WORDS[rails],
      crossing.cycleLane && 'cycle lane',
    ]),
    trafficFrom &&
      `${parts ? 'Cars first' : 'One-way, cars'} from the ${sideWord(trafficFrom)}`,
    !isBlind && crossingKerbWords(crossing),
  ];
  const opening = cueOpening(step, crossing);
  const cue = () => [opening, listed(aids), ...rest].filter(Boolean).join('. ');
  while (aids.length > 1 && speakingTimeMs(cue(), 1) > LONGEST_CUE_MS) {
    aids.pop();
  }
  return cue();
}

/** Says what is there, and never that it is safe. */
export const crossingWording = (
  step: Action,
  crossing: RouteCrossing,
  profile: Profile,
): Wording => ({
  instruction: withinBreath(
    crossingInstruction(step, crossing),
    step.junction && `It is ${junctionWords(step.junction, crossing)}`,
  ),
  brief: kerbCue(step, crossing, profile),
});
