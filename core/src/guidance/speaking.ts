import {
  arrivalWords,
  RECALCULATING,
  REROUTE_FAILURE_WORDS,
  WRONG_WAY_WORDS,
} from '../phrases/guidance/prompts';
import type {SpeechOutcome, Utterance} from '../speech';
import {isInLift} from './following';
import {
  currentPrompt,
  duePrompt,
  dueReminder,
  type Prompt,
  setOffPrompt,
} from './prompts';
import {wayBack} from './rerouting';
import {
  type Guidance,
  GUIDANCE_TOPICS,
  type GuidanceChange,
  isByHand,
  quietly,
} from './state';

/** A distance goes out of date as the traveller walks. A dropped prompt is worded afresh. */
const PROMPT_FRESH_MS = 2000;
const REMINDER_FRESH_MS = 4000;
/** The first words wait this long for a position and a heading. */
const SENSOR_WAIT_MS = 2000;

function instruct(
  state: Guidance,
  {text, told}: Prompt,
  freshForMs?: number,
): GuidanceChange {
  const id = state.lastId + 1;
  const topic = GUIDANCE_TOPICS.steps;
  const utterance: Utterance = {text, priority: 'turn', topic, freshForMs};
  return {
    state: {...state, speaking: {id, told}, lastId: id, owed: null},
    effects: [{type: 'say', utterance, id}],
  };
}

function repeated(state: Guidance): Prompt {
  const {phase, signal, told} = state;
  if (phase.state === 'arrived') {
    return {text: arrivalWords(state.course.route, phase.door), told};
  }
  if (isByHand(state) || !signal.position) {
    return currentPrompt(state);
  }
  if (phase.state === 'rerouting') {
    const text = phase.failure
      ? `${REROUTE_FAILURE_WORDS[phase.failure.reason]}. ${wayBack(state, signal.position)}`
      : RECALCULATING;
    return {text, told};
  }
  return state.walking.way === 'back'
    ? {text: WRONG_WAY_WORDS, told}
    : currentPrompt(state);
}

/**
 * Guidance hands the speaker one instruction at a time, and words the next only when that is
 * over. So a distance is true when it is heard, and no backlog builds up.
 */
export function speakNext(state: Guidance): GuidanceChange {
  const {phase, signal, owed, told} = state;
  if (state.speaking) {
    return quietly(state);
  }
  if (owed === 'repeat') {
    return instruct(state, repeated(state));
  }
  const waitingForSensors =
    (signal.status === 'waiting' || state.heading === undefined) &&
    state.now - state.startedAt < SENSOR_WAIT_MS;
  if (
    phase.state !== 'active' ||
    phase.offRouteSince !== null ||
    state.walking.way === 'back' ||
    waitingForSensors
  ) {
    return quietly(state);
  }
  if (owed === 'setOff') {
    return instruct(state, {text: setOffPrompt(state), told});
  }
  if (signal.status !== 'good') {
    return quietly(state);
  }
  const prompt = duePrompt(state);
  if (prompt) {
    return instruct(state, prompt, PROMPT_FRESH_MS);
  }
  const reminder = isInLift(state) ? null : dueReminder(state);
  if (!reminder) {
    return quietly(state);
  }
  const utterance: Utterance = {
    text: reminder.text,
    priority: 'info',
    topic: GUIDANCE_TOPICS.steps,
    freshForMs: REMINDER_FRESH_MS,
  };
  return {
    state: {...state, remindAtM: reminder.nextAtM},
    effects: [{type: 'say', utterance}],
  };
}

export function noteSpoken(
  state: Guidance,
  id: number,
  outcome: SpeechOutcome,
): Guidance {
  if (state.speaking?.id !== id) {
    return state;
  }
  const heard = outcome === 'spoken' ? state.speaking.told : null;
  return {...state, speaking: null, told: heard ?? state.told};
}
