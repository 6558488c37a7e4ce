import {causing, type GuidanceChange, quietly} from './events';
import {isAtStep, needsCue} from './prompts';
import {type Guidance, isInLift, isOnRoute} from './state';

/** At the step itself, whether or not the voice is free. */
export function vibrateAtStep(state: Guidance): GuidanceChange {
  const {line, felt, stepIndex, signal} = state;
  if (!isOnRoute(state) || signal.status !== 'good') {
    return quietly(state);
  }
  const last = isInLift(state) ? stepIndex : stepIndex + 1;
  const index = line.steps.findIndex(
    (step, at) =>
      at > felt && at <= last && needsCue(step) && isAtStep(state, at),
  );
  if (index < 0) {
    return quietly(state);
  }
  const cue = line.steps[index].kind === 'crossing' ? 'crossing' : 'turn';
  return causing({...state, felt: index}, {type: 'vibrate', cue});
}
