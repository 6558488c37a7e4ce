import {type SpeechOutcome, speakingTimeMs} from '../speech';
import {causing, GUIDANCE_TOPICS, type GuidanceChange, quietly} from './events';
import {
  canGoFirst,
  dueConfirmation,
  dueFacing,
  dueHazards,
  duePassedStep,
  dueReminder,
  isFacingOnward,
} from './onTheWay';
import {dueFollower, duePrompt, metresTo, type Prompt} from './prompts';
import {currentPrompt, setOffPrompt} from './repeat';
import {dueSight} from './sights';
import {type Guidance, isInLift, isOnRoute, type Owed} from './state';
import {spokenInstead} from './trouble';
import {intoUtterances} from './utterances';
import {courseOverGround} from './whereabouts';
import {placeOnRoute} from './whereAmI';
import {isEdgingAway, isSteppingAway} from './wrongTurn';

/** A distance goes out of date as the traveller walks. A dropped prompt is worded afresh. */
const PROMPT_FRESH_MS = 2000;
/** The first words wait this long for a position and a heading. */
const SENSOR_WAIT_MS = 2000;
const WELL_AHEAD_M = 12;
const ARRIVAL_OWED_MS = 120_000;
/** One loss is most often a wait behind another voice. More in a row are a call, which she should be able to hear. */
const FIRST_RETRY_MS = 500;
const LATER_RETRY_MS = 8000;

type Speaking = Omit<NonNullable<Guidance['speaking']>, 'id' | 'rest'>;

function utter(
  state: Guidance,
  [text, ...rest]: readonly string[],
  speaking: Speaking,
  freshForMs?: number,
): GuidanceChange {
  const id = state.lastId + 1;
  return causing(
    {
      ...state,
      speaking: {...speaking, id, rest},
      lastId: id,
      spokenMs:
        state.spokenMs + speakingTimeMs(text, state.settings.speechRate),
    },
    {
      type: 'say',
      id,
      utterance: {
        text,
        priority: speaking.isAside ? 'info' : 'turn',
        topic: GUIDANCE_TOPICS.steps,
        freshForMs,
      },
    },
  );
}

/** What was asked for waits its turn. Anything else is worded afresh rather than said late. */
const begin = (state: Guidance, {text, heard}: Prompt, isAside: boolean) =>
  utter(
    {...state, owed: null, justTold: null},
    intoUtterances(text),
    {heard, owed: state.owed, isAside},
    state.owed ? undefined : PROMPT_FRESH_MS,
  );

const instruct = (state: Guidance, prompt: Prompt) =>
  begin(state, prompt, false);

const mention = (state: Guidance, text: string) =>
  begin(state, {text, heard: {}}, true);

function answerPress(state: Guidance): GuidanceChange {
  const instead = spokenInstead(state);
  if (state.owed === 'whereAmI') {
    return mention(state, instead ?? placeOnRoute(state));
  }
  return instruct(
    state,
    instead ? {text: instead, heard: {}} : currentPrompt(state),
  );
}

function isWaitingForSensors({signal, heading, now, startedAt}: Guidance) {
  const waitedMs = now - startedAt;
  // Fixes far from the start are being weighed, and may call for another route.
  const isInDoubt = signal.status === 'waiting' && signal.suspects.length > 0;
  return (
    isInDoubt ||
    ((signal.status === 'waiting' || heading === undefined) &&
      waitedMs < SENSOR_WAIT_MS)
  );
}

function setOff(state: Guidance): GuidanceChange {
  const turningAtM = isFacingOnward(state) ? null : state.progress.alongM;
  return instruct(
    {...state, turningAtM},
    {text: setOffPrompt(state), heard: {}},
  );
}

function dueInstruction(state: Guidance): Prompt | null {
  const underfoot = isInLift(state)
    ? []
    : [dueHazards(state), dueConfirmation(state)];
  return (
    dueFollower(state) ??
    underfoot.find(prompt => prompt && canGoFirst(state, prompt.text)) ??
    duePrompt(state) ??
    duePassedStep(state)
  );
}

function mentionAside(state: Guidance): GuidanceChange {
  const facing = dueFacing(state);
  if (facing) {
    return mention({...state, turningAtM: null}, facing);
  }
  const sight = dueSight(state);
  if (sight) {
    return mention({...state, sightsTold: sight.told}, sight.text);
  }
  const reminder = dueReminder(state);
  return reminder
    ? mention({...state, remindAtM: reminder.nextAtM}, reminder.text)
    : quietly(state);
}

/**
 * Guidance hands the speaker one utterance at a time, and words the next only when that is
 * over. So a distance is true when it is heard, and no backlog builds up.
 */
export function speakNext(state: Guidance): GuidanceChange {
  const {speaking, signal, owed} = state;
  if (state.now < state.mutedUntil || (speaking && !speaking.isAside)) {
    return quietly(state);
  }
  if (owed === 'repeat' || owed === 'whereAmI') {
    return answerPress(state);
  }
  if (!isOnRoute(state) || isWaitingForSensors(state)) {
    return quietly(state);
  }
  if (owed === 'setOff') {
    return setOff(state);
  }
  if (signal.status !== 'good') {
    return quietly(state);
  }
  // No instruction is ever cut short, so none starts while a wrong turn may have to be told.
  const isWellAhead = metresTo(state, state.stepIndex) >= WELL_AHEAD_M;
  if (isSteppingAway(state) || (isWellAhead && isEdgingAway(state))) {
    return quietly(state);
  }
  const prompt = dueInstruction(state);
  if (prompt) {
    return instruct(state, prompt);
  }
  return speaking || isInLift(state) ? quietly(state) : mentionAside(state);
}

/** What goes unheard is tried again while it helps. A voice that never reports an end must not hold up the turns for ever. */
function stillOwed(state: Guidance): Owed | null {
  const {phase, speaking, now} = state;
  if (phase.state === 'arrived') {
    return now - phase.at < ARRIVAL_OWED_MS ? 'repeat' : null;
  }
  const isStanding = courseOverGround(state) === null;
  return speaking?.owed === 'setOff' && isStanding ? 'setOff' : null;
}

const afterLoss = (state: Guidance): Guidance => ({
  ...state,
  speaking: null,
  unheard: state.unheard + 1,
  mutedUntil: state.now + (state.unheard ? LATER_RETRY_MS : FIRST_RETRY_MS),
  owed: state.owed ?? stillOwed(state),
});

/** Only what was heard to its end counts as told. */
export function noteSpoken(
  state: Guidance,
  id: number,
  outcome: SpeechOutcome,
): GuidanceChange {
  const {speaking} = state;
  if (speaking?.id !== id) {
    return quietly(state);
  }
  if (outcome === 'dropped') {
    return quietly(
      speaking.isAside ? {...state, speaking: null} : afterLoss(state),
    );
  }
  const silent = {...state, speaking: null, unheard: 0};
  return speaking.rest.length > 0
    ? utter(silent, speaking.rest, speaking)
    : quietly({...silent, ...speaking.heard});
}
