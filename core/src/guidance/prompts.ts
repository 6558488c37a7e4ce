import {
  aheadWords,
  leavingLiftWords,
  reminderWords,
  setOffWords,
  thenWords,
} from '../phrases/guidance/prompts';
import {STRAIGHT_UNDER_DEG} from '../phrases/route/turns';
import {bearingOnward, type Course, type CourseStep} from './course';
import {AT_STEP_M, isInLift, PAST_STEP_M} from './following';
import {type Guidance, isByHand, type Telling} from './state';

/** Half the walk between two fixes, so that the set distance is met on average. */
const LEAD_M = 1;
/** Steps this close are told together, as far as the horizon from the first. */
const CHAIN_GAP_M = 15;
const CHAIN_HORIZON_M = 20;
/** Steps this close share one cue. */
const ONE_CUE_M = 5;
/** Past a step by more than this, its words are outdated. */
const LATEST_CUE_M = 4;
const LATEST_TURN_M = 12;
/** Stairs and crossings have a length, so the traveller may still be on them. */
const LATEST_WARNING_M = 20;
const REMINDER_EVERY_M = 150;
/** No reminder comes this soon before an announcement. */
const REMINDER_CLEARANCE_M = 50;

export interface Prompt {
  text: string;
  told: readonly Telling[];
}

const metresTo = ({course, progress}: Guidance, index: number) =>
  course.steps[index].alongM - progress.alongM;

const needsCue = ({kind, turnAngleDeg}: CourseStep) =>
  kind !== 'arrive' &&
  (kind !== 'turn' || Math.abs(turnAngleDeg) >= STRAIGHT_UNDER_DEG);

/** Not told yet, and not so far behind that its words would mislead. */
export function isStillToTell(state: Guidance, index: number): boolean {
  const isTurn = state.course.steps[index].kind === 'turn';
  return (
    state.told[index] === 'untold' &&
    metresTo(state, index) >= -(isTurn ? LATEST_TURN_M : LATEST_WARNING_M)
  );
}

function chainEnd({steps}: Course, head: number): number {
  let last = head;
  while (
    last + 1 < steps.length &&
    // The last, unmapped stretch says itself where it ends.
    !(steps[last].kind === 'unmapped' && steps[last + 1].kind === 'arrive') &&
    steps[last + 1].alongM - steps[last].alongM < CHAIN_GAP_M &&
    steps[last + 1].alongM - steps[head].alongM <= CHAIN_HORIZON_M
  ) {
    last++;
  }
  return last;
}

/** A step and those close behind it: in full the first time, and briefly after that. */
function tell(state: Guidance, head: number): Prompt {
  const {course} = state;
  const {steps} = course;
  const aheadM = metresTo(state, head);
  const sharesCue = (index: number) =>
    aheadM <= AT_STEP_M &&
    steps[index].alongM - steps[head].alongM <= ONE_CUE_M &&
    !steps.slice(head, index).some(({kind}) => kind === 'lift');

  let last = chainEnd(course, head);
  while (
    last > head &&
    state.told[last] !== 'untold' &&
    !(sharesCue(last) && needsCue(steps[last]))
  ) {
    last--;
  }
  const told = [...state.told];
  const sentences: string[] = [];
  for (let index = head; index <= last; index++) {
    const step = steps[index];
    // The arrival itself names the door.
    const inFull = told[index] === 'untold' && step.kind !== 'arrive';
    const words = inFull ? step.instruction : step.brief;
    sentences.push(
      index === head
        ? aheadWords(aheadM <= AT_STEP_M ? null : aheadM, words)
        : thenWords(step.alongM - steps[index - 1].alongM, words),
    );
    told[index] = sharesCue(index) ? 'cued' : 'announced';
    if (step.kind === 'lift' && sharesCue(index)) {
      sentences.push(leavingLiftWords(bearingOnward(course, step.alongM)));
    }
  }
  return {text: sentences.join(' '), told};
}

/** The cue or the announcement that is due now. */
export function duePrompt(state: Guidance): Prompt | null {
  const {course, told, stepIndex, announceDistanceM} = state;
  const last = isInLift(state) ? stepIndex : course.steps.length - 1;
  for (let index = 1; index <= last; index++) {
    const step = course.steps[index];
    const aheadM = metresTo(state, index);
    if (aheadM > announceDistanceM + LEAD_M) {
      break;
    }
    const isNext = index <= stepIndex || told[index - 1] === 'cued';
    const due =
      told[index] === 'untold'
        ? (index <= stepIndex || (isNext && aheadM < CHAIN_GAP_M)) &&
          isStillToTell(state, index) &&
          (step.kind !== 'arrive' || aheadM >= CHAIN_GAP_M)
        : told[index] === 'announced' &&
          needsCue(step) &&
          aheadM <= AT_STEP_M &&
          aheadM >= -LATEST_CUE_M;
    if (due) {
      return tell(state, index);
    }
  }
  return null;
}

/** Where the traveller is taken to be. On a leg reached by hand, that is its start. */
export function standingAtM(state: Guidance): number {
  const {course, progress, stepIndex} = state;
  const fromM = course.steps[stepIndex - 1].alongM;
  const onThisLeg =
    progress.alongM >= fromM &&
    progress.alongM < course.steps[stepIndex].alongM + PAST_STEP_M;
  return onThisLeg || !isByHand(state) ? progress.alongM : fromM;
}

export function setOffPrompt(state: Guidance): string {
  const {course, stepIndex, heading = null} = state;
  const atM = standingAtM(state);
  const [depart, ...rest] = course.steps;
  const firstMove = rest.find(({kind}) => kind !== 'start_caution')!;
  return setOffWords(
    bearingOnward(course, atM),
    heading,
    // A step that is close must not wait for the name of the street.
    stepIndex === 1 && firstMove.alongM - atM >= CHAIN_GAP_M ? depart : null,
  );
}

/** For Repeat, Next and Previous. Where the way on is not plain, it comes first. */
export function currentPrompt(state: Guidance): Prompt {
  const {course, stepIndex} = state;
  const step = course.steps[stepIndex];
  const before = course.steps[stepIndex - 1];
  const atM = standingAtM(state);
  const aheadM = step.alongM - atM;
  const settingOff =
    ['depart', 'start_caution', 'lift'].includes(before.kind) &&
    atM - before.alongM < CHAIN_GAP_M;
  const sentences = [
    settingOff && setOffPrompt(state),
    aheadWords(aheadM <= AT_STEP_M ? null : aheadM, step.instruction),
    step.kind === 'lift' &&
      isInLift(state) &&
      leavingLiftWords(bearingOnward(course, step.alongM)),
  ];
  return {text: sentences.filter(Boolean).join(' '), told: state.told};
}

/** On a long leg: how far it goes on, and where the next reminder is due. */
export function dueReminder(state: Guidance) {
  const {progress, remindAtM, stepIndex, announceDistanceM} = state;
  const aheadM = metresTo(state, stepIndex);
  if (
    progress.alongM < remindAtM ||
    aheadM < announceDistanceM + REMINDER_CLEARANCE_M
  ) {
    return null;
  }
  return {
    text: reminderWords(aheadM),
    nextAtM: progress.alongM + REMINDER_EVERY_M,
  };
}
