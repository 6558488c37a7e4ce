import type {WayAhead} from '../contract';
import {turnDeg} from '../geometry';
import {
  FACING_RIGHT_WAY,
  passedWords,
  reminderWords,
} from '../phrases/guidance';
import {afterCrossingWords, hazardWords} from '../phrases/route';
import {
  ACROSS_M,
  announceAheadM,
  CHAIN_GAP_M,
  cueAheadM,
  isAtStep,
  isShortLeg,
  isStillToTell,
  metresTo,
  needsCue,
  type Prompt,
} from './prompts';
import {setOffFromM} from './repeat';
import {bearingOnward, type PlacedHazard} from './routeLine';
import type {Guidance} from './state';
import {walkedDuringM} from './utterances';
import {AT_STEP_M, currentLeg} from './whereabouts';

const ANNOUNCEMENT_LASTS_M = 12;
const FACING_WITHIN_DEG = 15;
const TURNING_ON_THE_SPOT_M = 10;
const LATEST_CONFIRMATION_M = 25;
const LATEST_CATCHING_UP_M = 40;
const HAZARD_AHEAD_M = 12;
/** A hazard that reads like the last of its kind is not said again within this. */
const SAME_HAZARD_M = 40;
const SHORTEST_COBBLES_ON_FOOT_M = 30;
const REMINDER_EVERY_M = 150;
/** No reminder comes this soon before an announcement. */
const REMINDER_CLEARANCE_M = 50;

/** The words would be over before the next cue is due, and the next announcement. */
export function hasTimeFor(
  state: Guidance,
  text: string,
  announcesAheadM = announceAheadM,
): boolean {
  const {line, told, stepIndex} = state;
  const index = told.findIndex(
    (status, at) =>
      isStillToTell(state, at) ||
      (status === 'announced' &&
        needsCue(line.steps[at]) &&
        (at >= stepIndex || isAtStep(state, at))),
  );
  const freeM =
    index < 0
      ? line.lengthM - state.progress.alongM
      : metresTo(state, index) -
        (told[index] === 'untold'
          ? announcesAheadM(state, index)
          : cueAheadM(line.steps[index]));
  return freeM >= walkedDuringM(state, text);
}

/** A short leg has no set distance to keep, so its announcement can wait for as long as it still ends in time. */
function latestAnnouncementM(state: Guidance, index: number): number {
  const [before, step] = state.line.steps.slice(index - 1, index + 1);
  const dueM = announceAheadM(state, index);
  return isShortLeg(state, step.alongM - before.alongM)
    ? Math.min(dueM, cueAheadM(step) + ANNOUNCEMENT_LASTS_M)
    : dueM;
}

/** What is underfoot is told before what lies ahead, where that makes no step late. */
export const canGoFirst = (state: Guidance, text: string) =>
  hasTimeFor(state, text, latestAnnouncementM);

/** The compass points along the way on. */
export function isFacingOnward(state: Guidance): boolean {
  const {line, heading = null} = state;
  const bearing = bearingOnward(line, setOffFromM(state));
  return (
    heading !== null && Math.abs(turnDeg(heading, bearing)) <= FACING_WITHIN_DEG
  );
}

/** For someone who turns on the spot before setting off. */
export function dueFacing(state: Guidance): string | null {
  const {turningAtM, progress} = state;
  return turningAtM !== null &&
    Math.abs(progress.alongM - turningAtM) < TURNING_ON_THE_SPOT_M &&
    isFacingOnward(state)
    ? FACING_RIGHT_WAY
    : null;
}

const isLongLeg = (state: Guidance) =>
  metresTo(state, state.stepIndex) >=
  state.settings.announceDistanceM + REMINDER_CLEARANCE_M;

function reminder(state: Guidance, way: WayAhead | undefined) {
  const {line, progress, stepIndex} = state;
  return {
    text: reminderWords(metresTo(state, stepIndex), way, line.steps[stepIndex]),
    nextAtM: progress.alongM + REMINDER_EVERY_M,
  };
}

/** After a road, for someone who cannot see where they came out. Once the next step is cued, it would be heard as that one's end. */
export function dueConfirmation(state: Guidance): Prompt | null {
  const {line, stepIndex, confirmed, progress, told} = state;
  const step = line.steps[stepIndex - 1];
  const beyondM = progress.alongM - step.endM;
  const words =
    line.route.profile === 'walk_blind' &&
    step.crossing?.road === 'road' &&
    confirmed < stepIndex - 1 &&
    told[stepIndex] !== 'cued' &&
    beyondM >= ACROSS_M &&
    beyondM <= LATEST_CONFIRMATION_M &&
    afterCrossingWords(step);
  if (!words) {
    return null;
  }
  const heard = {confirmed: stepIndex - 1};
  if (!isLongLeg(state)) {
    return {text: `${words}.`, heard};
  }
  // The street has just been named.
  const {text, nextAtM} = reminder(state, undefined);
  return {text: `${words}. ${text}`, heard: {...heard, remindAtM: nextAtM}};
}

/** A step that went by while the voice was busy. She has yet to hear its road and its side, and the match may be wrong. */
export function duePassedStep(state: Guidance): Prompt | null {
  const index = state.told.findIndex(
    (status, at) =>
      status === 'untold' &&
      -metresTo(state, at) <= LATEST_CATCHING_UP_M &&
      !isStillToTell(state, at),
  );
  if (index < 0) {
    return null;
  }
  const told = [...state.told];
  told[index] = 'cued';
  return {
    text: passedWords(state.line.steps[index].instruction),
    heard: {told},
  };
}

function isEcho({line}: Guidance, hazard: PlacedHazard, index: number) {
  return line.hazards
    .slice(0, index)
    .some(
      earlier =>
        earlier.kind === hazard.kind &&
        earlier.rise === hazard.rise &&
        hazard.alongM - earlier.endM < SAME_HAZARD_M &&
        (hazard.cm ?? 0) === (earlier.cm ?? 0) &&
        hazard.raised === earlier.raised &&
        (hazard.percent ?? 0) <= (earlier.percent ?? 0) &&
        hazard.lengthM < CHAIN_GAP_M,
    );
}

/** Those that begin shortly, together. One that lies round a corner waits for the turn. */
export function dueHazards(state: Guidance): Prompt | null {
  const {line, progress, hazardsTold, stepIndex, told} = state;
  const isBlind = line.route.profile === 'walk_blind';
  const leg = currentLeg(state);
  // In the road she needs her ears for the traffic.
  if (isBlind && leg.crossing && progress.alongM < leg.endM) {
    return null;
  }
  const next = line.steps[stepIndex];
  const turnsFirst = needsCue(next) && told[stepIndex] !== 'cued';
  const horizonM = Math.min(
    progress.alongM + HAZARD_AHEAD_M,
    turnsFirst || (isBlind && next.crossing) ? next.alongM - 1 : Infinity,
  );
  const sentences = new Set<string>();
  let index = hazardsTold;
  for (; line.hazards[index]?.alongM <= horizonM; index++) {
    const hazard = line.hazards[index];
    const leftM = hazard.endM - Math.max(hazard.alongM, progress.alongM);
    const isTrifle =
      isBlind &&
      hazard.kind === 'cobbles' &&
      leftM < SHORTEST_COBBLES_ON_FOOT_M;
    if (leftM >= -AT_STEP_M && !isTrifle && !isEcho(state, hazard, index)) {
      sentences.add(
        `${hazardWords({...hazard, lengthM: Math.max(0, leftM)})}.`,
      );
    }
  }
  return sentences.size > 0
    ? {text: [...sentences].join(' '), heard: {hazardsTold: index}}
    : null;
}

/** On a long leg: the street, how far it goes on and what comes next. Also where the next reminder is due. */
export function dueReminder(state: Guidance) {
  const {progress, remindAtM} = state;
  return progress.alongM >= remindAtM && isLongLeg(state)
    ? reminder(state, currentLeg(state).onward)
    : null;
}
