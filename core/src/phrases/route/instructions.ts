import type {
  Profile,
  RouteStart,
  RouteStep,
  Side,
  WayAhead,
} from '../../contract';
import {compassPoint, spokenDistance} from '../measures';
import {
  arrivalName,
  goalName,
  isGuessedDoor,
  GUESSED_DOOR_WORDS,
  remainderWords,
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
  joined,
  sideWord,
  turnAnd,
  withinBreath,
  type Action,
  type Wording,
} from './turns';
import {keepTrafficWords, leadingTo, wayWords} from './ways';

const GUESS_GRAIN_M = 5;
const TACTILE_WORDS = 'It has tactile paving';

const LEAVING_WORDS = {
  path: '',
  door: "Leave by the building's door",
  building: 'Leave the building',
};

const sentences = (...parts: (string | false | null | undefined)[]) =>
  joined('. ', parts);

/** A named one is not gone "across", as many are streets and that would sound like a crossing. */
const isOpenSquare = ({noun, name}: WayAhead) => noun === 'square' && !name;

const isEnclosed = ({noun}: WayAhead) =>
  noun === 'corridor' || noun === 'tunnel';

export function departWording(
  bearing: number,
  onward: WayAhead,
  side: Side | undefined,
  from: RouteStart['from'],
): Wording {
  const isSquare = isOpenSquare(onward);
  const way = wayWords(onward);
  const door = LEAVING_WORDS[from];
  const traffic = side && keepTrafficWords(side);
  const head = `Head ${compassPoint(bearing)} ${isSquare ? 'across' : isEnclosed(onward) ? 'along' : 'on'} ${way}`;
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
  const {name, staying, alongside} = onward;
  if (isOpenSquare(onward)) {
    return `across ${wayWords(onward)}`;
  }
  if (isEnclosed(onward)) {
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
      brief: isStraight(step)
        ? `Side street ${hand}`
        : `${briefTurn(step)}, past a side street ${hand}`,
    };
  }
  const where =
    junction && junction.shape !== 'side_street'
      ? `, at the ${junctionWords(junction)}`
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
    instruction: isGuessedDoor(ending)
      ? `${fullTurn(step)} towards ${goal}. Its door is unmapped, and guessed to be within ${spokenDistance(Math.ceil(unmappedM / GUESS_GRAIN_M) * GUESS_GRAIN_M)}`
      : `${fullTurn(step)} for the last ${length} to ${goal}. This stretch is unmapped`,
    brief: `${briefTurn(step)}. Unmapped from here`,
  };
}

function cautionWording(step: Action, bearing: number): Wording {
  const {kind, cautions = [], climb, onward} = step;
  if (kind === 'start_caution') {
    const brief = cautionWords(cautions[0]);
    const isOwnStreet =
      cautions[0].name !== undefined &&
      cautions[0].name === (onward.name ?? onward.towards);
    return {
      instruction: `${brief} ${isOwnStreet ? 'first' : `to reach ${wayWords(onward)}`}`,
      brief,
    };
  }
  const barrier = climb ? undefined : cautions.find(c => c.kind === 'barrier');
  const rest = cautions.filter(c => c !== barrier).map(cautionWords);
  let own = climb ? climbWording(step, climb, bearing) : turnWording(step);
  if (barrier) {
    const isDoor = barrier.name?.endsWith('door');
    const action = `${isDoor ? 'go through' : 'pass'} the ${barrierName(barrier)}`;
    const goal = onward.staying ? `on ${onward.name}` : ontoWords(step);
    own = turnAnd(
      step,
      `${action} ${onward.name ? goal : leadingTo(onward)}`,
      action,
    );
  }
  return {
    instruction: sentences(own.instruction, ...rest),
    brief: sentences(
      Boolean(barrier ?? climb ?? !isStraight(step)) && own.brief,
      ...rest,
    ),
  };
}

/** What a step's words depend on besides its own fields. */
interface Setting {
  profile: Profile;
  ending: Ending;
  before: RouteStep;
  tellsSide: boolean;
  /** For a lift, whose doors may face any way: that of the path on leaving it. */
  bearing: number;
}

function ownWording(step: Action, setting: Setting): Wording {
  const {profile, ending, before, bearing} = setting;
  if (step.crossing) {
    return crossingWording(step, step.crossing, before, profile);
  }
  if (step.kind === 'unmapped') {
    return unmappedWording(step, ending);
  }
  return step.cautions || step.climb
    ? cautionWording(step, bearing)
    : turnWording(step);
}

/** For a step between the first and the last. */
export function actionWording(step: Action, setting: Setting): Wording {
  const {instruction, brief} = ownWording(step, setting);
  const {kind, side, onward} = step;
  const isNewlyTactile =
    setting.profile === 'walk_blind' &&
    kind === 'turn' &&
    onward.tactile &&
    !setting.before.onward?.tactile;
  return {
    instruction: withinBreath(
      instruction,
      setting.tellsSide && side && keepTrafficWords(side),
      isNewlyTactile && TACTILE_WORDS,
    ),
    brief,
  };
}

export const arriveWording = (ending: Ending): Wording => ({
  instruction: sentences(
    `Arrive at ${arrivalName(ending)}`,
    isGuessedDoor(ending) && GUESSED_DOOR_WORDS,
    ending.destination.sideUnknown && SIDE_UNKNOWN_WORDS,
    remainderWords(ending),
  ),
  brief: `Arrive at ${goalName(ending)}`,
});
