import {aheadWords, leavingLiftWords, setOffWords} from '../phrases/guidance';
import {arrivalHelp, hazardWords, keepTrafficWords} from '../phrases/route';
import {CHAIN_GAP_M, cueWords, isAtStep, type Prompt} from './prompts';
import {bearingOnward} from './routeLine';
import {type Guidance, isByHand, isInLift} from './state';
import {
  AT_STEP_M,
  courseOverGround,
  currentLeg,
  standingAtM,
} from './whereabouts';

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
  const more = hasTime ? leg.brief : leg.side && keepTrafficWords(leg.side);
  return setOffWords(
    {
      bearing: bearingOnward(line, fromM),
      heading,
      course: isByHand(state) ? null : courseOverGround(state),
    },
    leg.kind === 'depart' ? more : undefined,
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
  const isAtHand = aheadM <= AT_STEP_M;
  // Drift can put someone who waits at the kerb out in the road.
  const isStillCrossing = before.crossing && !byHand && atM < before.endM;
  const sentences = [
    isStillCrossing && `${before.brief}.`,
    settingOff && setOffPrompt(state),
    ...hazards.map(hazard => `${hazardWords(hazard)}.`),
    !isAtKerb &&
      (isAtHand
        ? cueWords(state, stepIndex, step.instruction)
        : aheadWords(aheadM, step.instruction)),
    isAtKerb
      ? cueWords(state, stepIndex, step.brief)
      : step.crossing && byHand && `${step.brief}.`,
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
