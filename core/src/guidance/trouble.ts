import {
  goingRoundWords,
  LEAVING_ROUTE,
  REROUTING_WORDS,
  WRONG_WAY,
  WRONG_WAY_WORDS,
} from '../phrases/guidance';
import {failureWords} from './rerouting';
import {type Guidance, isByHand} from './state';
import {wayBack} from './wrongTurn';

export interface Trouble {
  title: string;
  detail?: string;
}

/** Why the next step does not hold for now. */
export function troubleOf(state: Guidance): Trouble | null {
  const {phase, walking, detour} = state;
  const {position} = state.signal;
  const byHand = isByHand(state);
  if (phase.state === 'rerouting') {
    // With no position the old route can be stepped through, unless it is closed.
    if (byHand && phase.reason === 'strayed') {
      return null;
    }
    if (phase.failure) {
      return failureWords(state, phase.failure);
    }
    const isGoingRound = phase.reason === 'blocked' && detour;
    return {
      title: isGoingRound
        ? goingRoundWords(detour.obstacle)
        : REROUTING_WORDS[phase.reason],
    };
  }
  if (phase.state !== 'active' || byHand || !position || walking.way === 'on') {
    return null;
  }
  return walking.way === 'back'
    ? WRONG_WAY
    : {title: LEAVING_ROUTE, detail: wayBack(state, position)};
}

/** What Repeat says in place of a step. */
export function spokenInstead(state: Guidance): string | null {
  if (state.phase.state === 'arrived') {
    return state.phase.sentences.map(sentence => `${sentence}.`).join(' ');
  }
  const trouble = troubleOf(state);
  if (trouble === WRONG_WAY) {
    return WRONG_WAY_WORDS;
  }
  return trouble && [trouble.title, trouble.detail].filter(Boolean).join('. ');
}
