import {
  aheadWords,
  beyondWords,
  leavingLiftWords,
  thenWords,
} from '../phrases/guidance';
import {stepLabel, STRAIGHT_UNDER_DEG} from '../phrases/route';
import {
  bearingOnward,
  isWaitedAt,
  kerbBeforeM,
  type PlacedStep,
} from './routeLine';
import {type Guidance, type Heard, isInLift} from './state';
import {fitsOneUtterance, walkedDuringM} from './utterances';
import {AT_STEP_M, wanderM} from './whereabouts';

/** Half the walk between two fixes, so that the set distance is met on average. */
const LEAD_M = 1;
/** A step this close behind another is told with it. */
export const CHAIN_GAP_M = 15;
/** A leg this little longer than the set distance is still a short one. */
const SHORT_LEG_EXTRA_M = 9;
/** A step this close behind another cannot wait for that one's cue. */
const TIGHT_GAP_M = 9;
/** Where the set distance leaves little time, two steps or wandering fixes bring an announcement up to this much sooner. */
const PAIR_LEAD_M = 3;
/** Two turns this close share one cue. */
const ONE_CUE_M = 5;
/** Past a step by more than this, its words are outdated. */
const LATEST_CUE_M = 4;
const LATEST_TURN_M = 12;
const LEAP_MS = 8000;
/** Stairs and crossings have a length, so the traveller may still be on them. */
const LATEST_WARNING_M = 20;
/** Drift can put someone who waits at the kerb on its far side, so they must be this far beyond. */
export const ACROSS_M = 3;

export interface Prompt {
  text: string;
  heard: Partial<Heard>;
}

export const metresTo = ({line, progress}: Guidance, index: number) =>
  line.steps[index].alongM - progress.alongM;

export const needsCue = ({kind, turnAngleDeg, shiftM, cautions}: PlacedStep) =>
  kind !== 'arrive' &&
  (kind !== 'turn' ||
    Math.abs(turnAngleDeg) >= STRAIGHT_UNDER_DEG ||
    Boolean(shiftM || cautions));

/** How far before a step its cue is due. */
export const cueAheadM = (step: PlacedStep) => AT_STEP_M + kerbBeforeM(step);

/** At the step, or so little past it that its cue still holds. */
export function isAtStep(state: Guidance, index: number): boolean {
  const step = state.line.steps[index];
  const aheadM = metresTo(state, index);
  // What is known of a crossing holds for as long as the traveller may be on it.
  const latestM = step.crossing ? step.endM - step.alongM : 0;
  return (
    aheadM <= cueAheadM(step) && aheadM >= -Math.max(LATEST_CUE_M, latestM)
  );
}

/** Nobody walks that far past a turn so soon: the fixes have run ahead of her. */
function wasLeapt({line, trail, now, startedAt}: Guidance, index: number) {
  return [{at: startedAt, alongM: 0}, ...trail].some(
    ({at, alongM}) => now - at <= LEAP_MS && alongM <= line.steps[index].alongM,
  );
}

/** Not told yet, and not so far behind that its words would mislead. */
export function isStillToTell(state: Guidance, index: number): boolean {
  if (state.told[index] !== 'untold') {
    return false;
  }
  const behindM = -metresTo(state, index);
  const isTurn = state.line.steps[index].kind === 'turn';
  return (
    behindM <= LATEST_TURN_M ||
    (behindM <= LATEST_WARNING_M && (!isTurn || wasLeapt(state, index)))
  );
}

const gapAfterM = ({line: {steps}}: Guidance, index: number) =>
  (steps[index + 1]?.alongM ?? Infinity) - steps[index].alongM;

const hasTightFollower = (state: Guidance, index: number) =>
  gapAfterM(state, index) < TIGHT_GAP_M &&
  state.told[index + 1] === 'untold' &&
  state.line.steps[index + 1].kind !== 'arrive';

const isNext = (state: Guidance, index: number) =>
  index <= state.stepIndex ||
  (state.told[index - 1] === 'cued' && metresTo(state, index) < CHAIN_GAP_M);

/** The last chance to tell what comes straight after this step. */
const isFollowerPressing = (state: Guidance, index: number) =>
  isNext(state, index) &&
  metresTo(state, index) > 0 &&
  metresTo(state, index) < CHAIN_GAP_M &&
  hasTightFollower(state, index);

/** The words would be over before she reaches a step that is still to be cued. */
const endsBeforeNextStep = (state: Guidance, text: string) =>
  state.line.steps.every(
    (step, index) =>
      state.told[index] !== 'announced' ||
      !needsCue(step) ||
      index < state.stepIndex ||
      metresTo(state, index) - cueAheadM(step) >= walkedDuringM(state, text),
  );

/**
 * A step that was chained is followed on from, where it would otherwise have to be named again at
 * once. So is a crossing or a lift while there is time, since none is left between it and the next.
 */
function chained(
  before: Guidance,
  told: Heard['told'],
  index: number,
  text: string,
): Prompt {
  const state = {...before, told};
  const [step, next] = state.line.steps.slice(index, index + 2);
  const goesOn =
    isFollowerPressing(state, index) ||
    (hasTightFollower(state, index) &&
      (told[index - 1] === 'cued' ||
        (isWaitedAt(step) &&
          endsBeforeNextStep(state, text + next.instruction))));
  return {text, heard: {told, justTold: goesOn ? index : null}};
}

export const isShortLeg = ({settings}: Guidance, legM: number) =>
  legM <= settings.announceDistanceM + SHORT_LEG_EXTRA_M;

/** The step lies at the far end of a crossing, or of stairs. */
function liesJustBeyond({line: {steps}}: Guidance, index: number): boolean {
  const [before, step] = steps.slice(index - 1, index + 1);
  return (
    step !== undefined &&
    ['crossing', 'stairs', 'escalator'].includes(before.kind) &&
    step.alongM - before.endM <= cueAheadM(step)
  );
}

/** Words for now. No fix can tell that she is out of the road, so a bare "Turn left" is never said there. */
export const cueWords = (state: Guidance, index: number, command: string) =>
  liesJustBeyond(state, index)
    ? `${beyondWords(state.line.steps[index - 1], command)}.`
    : `${command}.`;

/** The next action, where it follows too closely to be told by itself. */
function follower(state: Guidance, head: number, isCue: boolean) {
  const [step, next] = state.line.steps.slice(head, head + 2);
  const gapM = gapAfterM(state, head);
  // The last, unmapped stretch says itself where it ends.
  const endsThere = step.kind === 'unmapped' && next?.kind === 'arrive';
  // Better heard at the kerb than in the middle of the road.
  const isBeyond = liesJustBeyond(state, head + 1);
  const isClose =
    gapM < CHAIN_GAP_M || (isCue && isBeyond && isShortLeg(state, gapM));
  if (!isClose || endsThere) {
    return null;
  }
  const sharesCue =
    isCue &&
    gapM <= ONE_CUE_M &&
    step.kind !== 'lift' &&
    next.kind !== 'lift' &&
    !next.crossing;
  const status = sharesCue ? ('cued' as const) : ('announced' as const);
  // Once she is on her way to it, the whole gap would put it farther off than it is.
  const leftM = Math.min(gapM, metresTo(state, head + 1));
  const then = (words: string) =>
    isBeyond ? thenWords(0, beyondWords(step, words)) : thenWords(leftM, words);
  if (state.told[head + 1] === 'untold') {
    // The arrival itself names the door.
    const words = next.kind === 'arrive' ? next.brief : next.instruction;
    return {text: then(words), status};
  }
  const isBehind = metresTo(state, head + 1) < -LATEST_CUE_M;
  // The ride is not known to be over until she is past such a step.
  const isAfterRide = isCue && step.kind === 'lift';
  return (sharesCue || isAfterRide) && needsCue(next) && !isBehind
    ? {text: then(sharesCue ? next.brief : stepLabel(next)), status}
    : null;
}

/** A step in full the first time and briefly after that, with the next action if that is close. */
function tell(state: Guidance, head: number): Prompt {
  const {line} = state;
  const step = line.steps[head];
  const aheadM = metresTo(state, head);
  const isNew = state.told[head] === 'untold';
  // The cue at a kerb says more than the announcement, so it is never left out.
  const isCue = isNew
    ? aheadM <= AT_STEP_M && !step.crossing
    : isAtStep(state, head);
  const briefly = isCue ? step.brief : stepLabel(step);
  const words = isNew && step.kind !== 'arrive' ? step.instruction : briefly;
  const sentences = [
    isCue || aheadM <= AT_STEP_M
      ? cueWords(state, head, words)
      : aheadWords(aheadM, words),
  ];
  if (step.kind === 'lift' && isCue) {
    sentences.push(leavingLiftWords(bearingOnward(line, step.alongM)));
  }
  const told = [...state.told];
  told[head] = isCue ? 'cued' : 'announced';
  const text = sentences.join(' ');
  const then = follower(state, head, isCue);
  if (then && fitsOneUtterance(`${text} ${then.text}`)) {
    told[head + 1] = then.status;
    return chained(state, told, head + 1, `${text} ${then.text}`);
  }
  return {text, heard: {told, justTold: head}};
}

/** The next action, where it did not fit into the utterance before. It must not hold up the cue, unless it cannot wait. */
export function dueFollower(state: Guidance): Prompt | null {
  const {justTold: head} = state;
  if (head === null || !isStillToTell(state, head + 1)) {
    return null;
  }
  const isCued = state.told[head] === 'cued';
  const then = follower(state, head, isCued);
  const hasTime =
    isCued ||
    metresTo(state, head) >= CHAIN_GAP_M ||
    hasTightFollower(state, head);
  if (!then || !hasTime) {
    return null;
  }
  const told = [...state.told];
  told[head + 1] = 'announced';
  return chained(state, told, head + 1, then.text);
}

/** How far ahead a step is announced. On a short leg after a crossing, that waits until the road is behind the traveller. */
export function announceAheadM(state: Guidance, index: number): number {
  const {steps} = state.line;
  const {announceDistanceM} = state.settings;
  const soonerM =
    gapAfterM(state, index) < CHAIN_GAP_M
      ? PAIR_LEAD_M
      : Math.floor(wanderM(state));
  const setM =
    announceDistanceM +
    LEAD_M +
    (announceDistanceM < CHAIN_GAP_M ? soonerM : 0);
  const before = steps[index - 1];
  const legM = steps[index].alongM - before.alongM;
  const acrossM = steps[index].alongM - before.endM - ACROSS_M;
  return before.crossing && isShortLeg(state, legM)
    ? Math.min(setM, Math.max(CHAIN_GAP_M, acrossM))
    : setM;
}

/** The cue or the announcement that is due now. */
export function duePrompt(state: Guidance): Prompt | null {
  const {line, told, stepIndex, settings} = state;
  const last = isInLift(state) ? stepIndex : line.steps.length - 1;
  for (let index = 1; index <= last; index++) {
    const step = line.steps[index];
    const aheadM = metresTo(state, index);
    if (aheadM > settings.announceDistanceM + LEAD_M + PAIR_LEAD_M) {
      break;
    }
    const due =
      told[index] === 'untold'
        ? isNext(state, index) &&
          aheadM <= announceAheadM(state, index) &&
          isStillToTell(state, index) &&
          (step.kind !== 'arrive' || aheadM >= CHAIN_GAP_M)
        : told[index] === 'announced' &&
          ((needsCue(step) && isAtStep(state, index)) ||
            isFollowerPressing(state, index));
    if (due) {
      return tell(state, index);
    }
  }
  return null;
}
