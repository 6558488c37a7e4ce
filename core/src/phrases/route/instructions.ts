import type {Profile, RouteStep, Side, WayAhead} from '../../contract';
import {compassPoint, spokenDistance} from '../measures';
import {
  arrivalName,
  goalName,
  GUESSED_DOOR_WORDS,
  remainderWords,
  roughDistance,
  SIDE_UNKNOWN_WORDS,
  type Ending,
} from './arrival';
import {barrierName, cautionWords} from './cautions';
import {climbWording} from './climbs';
import {crossingWording, junctionWords} from './crossings';
import {
  briefTurn,
  fullTurn,
  isStraight,
  sideWord,
  turnAnd,
  withinBreath,
  type Action,
  type Wording,
} from './turns';
import {keepTrafficWords, leadingTo, wayWords} from './ways';

const TACTILE_WORDS = 'It has tactile paving';

const sentences = (...parts: (string | false | null | undefined)[]) =>
  parts.filter(Boolean).join('. ');

/** A named one is not gone "across", as many are streets and that would sound like a crossing. */
const isOpenSquare = ({noun, name}: WayAhead) => noun === 'square' && !name;

export function departWording(
  bearing: number,
  onward: WayAhead,
  side: Side | undefined,
  isFromDoor: boolean,
): Wording {
  const isSquare = isOpenSquare(onward);
  const way = wayWords(onward);
  const door = isFromDoor && "Leave by the building's door";
  const traffic = side && keepTrafficWords(side);
  const head = `Head ${compassPoint(bearing)} ${isSquare ? 'across' : 'on'} ${way}`;
  return {
    instruction: sentences(door, head, traffic),
    brief: sentences(
      door,
      `${isSquare ? 'Go across' : 'Follow'} ${way}`,
      traffic,
    ),
  };
}

function ontoWords({onward, shiftM}: Action): string {
  const {noun, name, staying, alongside} = onward;
  if (isOpenSquare(onward)) {
    return `across ${wayWords(onward)}`;
  }
  if (noun === 'corridor' || noun === 'tunnel') {
    return `${staying ? 'in' : 'into'} ${wayWords(onward)}`;
  }
  if (!staying) {
    return `onto ${wayWords(onward)}`;
  }
  return name
    ? `${alongside || shiftM ? 'along' : 'to stay on'} ${name}`
    : leadingTo(onward);
}

function turnWording(step: Action): Wording {
  const {junction, onward} = step;
  if (junction?.side) {
    const hand = `on the ${sideWord(junction.side)}`;
    const street =
      junction.name && junction.name !== onward.name
        ? `${junction.name} ${hand}`
        : `a side street ${hand}, ${onward.name ? `on ${onward.name}` : leadingTo(onward)}`;
    return {
      instruction: `${fullTurn(step)} past ${street}`,
      brief: `Side street ${hand}`,
    };
  }
  const where =
    junction && junction.shape !== 'side_street'
      ? `, at ${junctionWords(junction)}`
      : '';
  return {
    instruction: `${fullTurn(step)} ${ontoWords(step)}${where}`,
    brief: briefTurn(step),
  };
}

function unmappedWording(step: Action, ending: Ending): Wording {
  const {unmappedM = 0} = ending.destination;
  const goal = goalName(ending);
  const length = unmappedM < 1.5 ? 'metre' : spokenDistance(unmappedM);
  return {
    instruction: ending.entrance.approximate
      ? `${fullTurn(step)} towards ${goal}. Its door is unmapped, and may be ${roughDistance(unmappedM)} on`
      : `${fullTurn(step)} for the last ${length} to ${goal}. This stretch is unmapped`,
    brief: `${briefTurn(step)}. Unmapped from here`,
  };
}

function cautionWording(step: Action): Wording {
  const {kind, cautions = [], climb, onward} = step;
  if (kind === 'start_caution') {
    const brief = cautionWords(cautions[0]);
    return {instruction: `${brief} to reach ${wayWords(onward)}`, brief};
  }
  const barrier = climb ? undefined : cautions.find(c => c.kind === 'barrier');
  const rest = cautions.filter(c => c !== barrier).map(cautionWords);
  let own = climb ? climbWording(step, climb) : turnWording(step);
  if (barrier) {
    const isDoor = barrier.name?.endsWith('door');
    const action = `${isDoor ? 'go through' : 'pass'} the ${barrierName(barrier)}`;
    const goal = onward.name ? ontoWords(step) : leadingTo(onward);
    own = turnAnd(step, `${action} ${goal}`, action);
  }
  return {
    instruction: sentences(own.instruction, ...rest),
    brief: sentences(
      Boolean(barrier ?? climb ?? !isStraight(step)) && own.brief,
      ...rest,
    ),
  };
}

function ownWording(step: Action, profile: Profile, ending: Ending): Wording {
  if (step.crossing) {
    return crossingWording(step, step.crossing, profile);
  }
  if (step.kind === 'unmapped') {
    return unmappedWording(step, ending);
  }
  return step.cautions || step.climb ? cautionWording(step) : turnWording(step);
}

/** A step between the first and the last. A blind traveller also hears what is new since the step before. */
export function actionWording(
  step: Action,
  before: RouteStep,
  profile: Profile,
  ending: Ending,
): Wording {
  const wording = ownWording(step, profile, ending);
  const {side, onward} = step;
  if (profile === 'walk_blind' && step.kind !== 'unmapped') {
    wording.instruction = withinBreath(
      wording.instruction,
      side && side !== before.side && keepTrafficWords(side),
      step.kind === 'turn' &&
        onward.tactile &&
        !before.onward?.tactile &&
        TACTILE_WORDS,
    );
  }
  return wording;
}

export const arriveWording = (ending: Ending): Wording => ({
  instruction: sentences(
    `Arrive at ${arrivalName(ending)}`,
    ending.entrance.approximate && GUESSED_DOOR_WORDS,
    ending.destination.sideUnknown && SIDE_UNKNOWN_WORDS,
    remainderWords(ending),
  ),
  brief: `Arrive at ${goalName(ending)}`,
});
