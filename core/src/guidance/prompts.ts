import {
  aheadWords,
  farSideWords,
  leavingLiftWords,
  setOffWords,
  thenWords,
} from '../phrases/guidance';
import {
  arrivalHelp,
  hazardWords,
  stepLabel,
  STRAIGHT_UNDER_DEG,
} from '../phrases/route';
import {bearingOnward, kerbBeforeM, type PlacedStep} from './routeLine';
import {type Guidance, type Heard, isByHand, isInLift} from './state';
import {fitsOneUtterance} from './utterances';
import {
  AT_STEP_M,
  courseOverGround,
  currentLeg,
  standingAtM,
} from './whereabouts';

/** Half the walk between two fixes, so that the set distance is met on average. */
const LEAD_M = 1;
/** A step this close behind another is told with it. */
export const CHAIN_GAP_M = 15;
/** A leg this little longer than the set distance is still a short one. */
const SHORT_LEG_EXTRA_M = 9;
/** A step this close behind another cannot wait for that one's cue. */
const TIGHT_GAP_M = 9;
/** An announcement that holds two steps starts this much sooner, where the set distance leaves little time. */
const PAIR_LEAD_M = 3;
/** Two turns this close share one cue. */
const ONE_CUE_M = 5;
/** Past a step by more than this, its words are outdated. */
const LATEST_CUE_M = 4;
const LATEST_TURN_M = 12;
/** Stairs and crossings have a length, so the traveller may still be on them. */
const LATEST_WARNING_M = 20;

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

/** Not told yet, and not so far behind that its words would mislead. */
export function isStillToTell(state: Guidance, index: number): boolean {
  const isTurn = state.line.steps[index].kind === 'turn';
  return (
    state.told[index] === 'untold' &&
    metresTo(state, index) >= -(isTurn ? LATEST_TURN_M : LATEST_WARNING_M)
  );
}

const gapAfterM = ({line: {steps}}: Guidance, index: number) =>
  (steps[index + 1]?.alongM ?? Infinity) - steps[index].alongM;

const hasTightFollower = (state: Guidance, index: number) =>
  gapAfterM(state, index) < TIGHT_GAP_M &&
  state.told[index + 1] === 'untold' &&
  state.line.steps[index + 1].kind !== 'arrive';

const isShortLeg = ({settings}: Guidance, legM: number) =>
  legM <= settings.announceDistanceM + SHORT_LEG_EXTRA_M;

/** The next action, where it follows too closely to be told by itself. */
function follower(state: Guidance, head: number, isCue: boolean) {
  const [step, next] = state.line.steps.slice(head, head + 2);
  const gapM = gapAfterM(state, head);
  // The last, unmapped stretch says itself where it ends.
  const endsThere = step.kind === 'unmapped' && next?.kind === 'arrive';
  // Better heard at the kerb than in the middle of the road.
  const isOnFarKerb =
    Boolean(step.crossing) && next?.alongM - step.endM <= AT_STEP_M;
  const isClose =
    gapM < CHAIN_GAP_M || (isCue && isOnFarKerb && isShortLeg(state, gapM));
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
  if (state.told[head + 1] === 'untold') {
    // The arrival itself names the door.
    const words = next.kind === 'arrive' ? next.brief : next.instruction;
    const text = isOnFarKerb ? farSideWords(words) : thenWords(gapM, words);
    return {text, status};
  }
  return sharesCue && needsCue(next)
    ? {text: thenWords(gapM, next.brief), status}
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
    aheadWords(isCue || aheadM <= AT_STEP_M ? null : aheadM, words),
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
    return {text: `${text} ${then.text}`, heard: {told}};
  }
  return {text, heard: {told, justTold: head}};
}

/** The next action, where it did not fit into the utterance before. It must not hold up the cue, unless it cannot wait. */
function dueFollower(state: Guidance): Prompt | null {
  const {justTold: head} = state;
  if (head === null || state.told[head + 1] !== 'untold') {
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
  return {text: then.text, heard: {told}};
}

/** How far ahead a step is announced. On a short leg after a crossing, that waits until the road is behind the traveller. */
export function announceAheadM(state: Guidance, index: number): number {
  const {steps} = state.line;
  const {announceDistanceM} = state.settings;
  const isHurried =
    announceDistanceM < CHAIN_GAP_M && gapAfterM(state, index) < CHAIN_GAP_M;
  const setM = announceDistanceM + LEAD_M + (isHurried ? PAIR_LEAD_M : 0);
  const before = steps[index - 1];
  const legM = steps[index].alongM - before.alongM;
  return before.crossing && isShortLeg(state, legM)
    ? Math.min(setM, Math.max(CHAIN_GAP_M, steps[index].alongM - before.endM))
    : setM;
}

/** The cue or the announcement that is due now. */
export function duePrompt(state: Guidance): Prompt | null {
  const {line, told, stepIndex, settings} = state;
  const chained = dueFollower(state);
  if (chained) {
    return chained;
  }
  const last = isInLift(state) ? stepIndex : line.steps.length - 1;
  for (let index = 1; index <= last; index++) {
    const step = line.steps[index];
    const aheadM = metresTo(state, index);
    if (aheadM > settings.announceDistanceM + LEAD_M + PAIR_LEAD_M) {
      break;
    }
    const isNext =
      index <= stepIndex ||
      (told[index - 1] === 'cued' && aheadM < CHAIN_GAP_M);
    const due =
      told[index] === 'untold'
        ? isNext &&
          aheadM <= announceAheadM(state, index) &&
          isStillToTell(state, index) &&
          (step.kind !== 'arrive' || aheadM >= CHAIN_GAP_M)
        : told[index] === 'announced' &&
          ((needsCue(step) && isAtStep(state, index)) ||
            (isNext &&
              aheadM > 0 &&
              aheadM < CHAIN_GAP_M &&
              hasTightFollower(state, index)));
    if (due) {
      return tell(state, index);
    }
  }
  return null;
}

/** Where the way on starts: past a turn that was cued, although the match may be just short of it. */
export function setOffFromM(state: Guidance): number {
  const {line, told, stepIndex} = state;
  const atM = standingAtM(state);
  const {kind, alongM} = line.steps[stepIndex];
  return kind === 'turn' && told[stepIndex] === 'cued'
    ? Math.max(atM, alongM)
    : atM;
}

export function setOffPrompt(state: Guidance): string {
  const {line, heading = null} = state;
  const fromM = setOffFromM(state);
  const leg = currentLeg(state);
  const firstMove = line.steps.find(
    ({kind}, index) => index >= state.stepIndex && kind !== 'start_caution',
  )!;
  // A step that is close must not wait for the name of the street, but the side is always settled.
  const hasTime = firstMove.alongM - fromM >= CHAIN_GAP_M;
  return setOffWords(
    {
      bearing: bearingOnward(line, fromM),
      heading,
      course: isByHand(state) ? null : courseOverGround(state),
    },
    leg.kind === 'depart' && (hasTime || leg.side) ? leg : null,
  );
}

/** For Repeat, Next and Previous. With no position, it holds all that would be said on the way to the step. */
export function currentPrompt(state: Guidance): Prompt {
  const {line, stepIndex, heardByHand} = state;
  const step = line.steps[stepIndex];
  const before = line.steps[stepIndex - 1];
  const atM = standingAtM(state);
  const aheadM = step.alongM - atM;
  const byHand = isByHand(state);
  const settingOff =
    ['depart', 'start_caution', 'lift'].includes(before.kind) &&
    atM - before.alongM < CHAIN_GAP_M;
  const hazards = line.hazards.filter(
    ({alongM}) => byHand && alongM >= atM && alongM < step.alongM,
  );
  const isAtKerb = step.crossing && isAtStep(state, stepIndex);
  const sentences = [
    settingOff && setOffPrompt(state),
    ...hazards.map(hazard => `${hazardWords(hazard)}.`),
    !isAtKerb &&
      aheadWords(aheadM <= AT_STEP_M ? null : aheadM, step.instruction),
    step.crossing && (byHand || isAtKerb) && `${step.brief}.`,
    step.kind === 'lift' &&
      isInLift(state) &&
      leavingLiftWords(bearingOnward(line, step.alongM)),
    ...(step.kind === 'arrive' && byHand
      ? arrivalHelp(line.route).map(help => `${help}.`)
      : []),
  ];
  return {
    text: sentences.filter(Boolean).join(' '),
    heard: byHand ? {heardByHand: Math.max(heardByHand, stepIndex)} : {},
  };
}
