import type {Route} from '../contract';
import {reminderWords} from '../phrases/guidance/prompts';
import {layOutCourse} from './course';

/** A leg shorter than this is not worth its words. */
const SHORTEST_SPOKEN_LEG_M = 2;

export interface Simulation {
  status: 'playing' | 'paused' | 'finished';
  stepIndex: number;
  stepCount: number;
}

type SimulationEvent =
  {type: 'pause' | 'resume' | 'skip'} | {type: 'spoken'; stepIndex: number};

/** Each step of the route with what is read for it. */
export function simulationScript(route: Route, startNote?: string) {
  const course = layOutCourse(route);
  const opening = startNote ? `${startNote.replace(/\.$/, '')}. ` : '';
  return course.steps.map((step, index) => {
    const legM = (course.steps[index + 1] ?? step).alongM - step.alongM;
    const words = `${index === 0 ? opening : ''}${step.instruction}.`;
    return {
      step,
      remainingM: course.lengthM - step.alongM,
      text:
        legM < SHORTEST_SPOKEN_LEG_M
          ? words
          : `${words} ${reminderWords(legM)}`,
    };
  });
}

export function startSimulation(stepCount: number): Simulation {
  return {status: 'playing', stepIndex: 0, stepCount};
}

function moveOn(state: Simulation): Simulation {
  return state.stepIndex + 1 < state.stepCount
    ? {...state, stepIndex: state.stepIndex + 1}
    : {...state, status: 'finished'};
}

/** While it is `playing`, the step at `stepIndex` is being read; otherwise there is silence. */
export function advanceSimulation(
  state: Simulation,
  event: SimulationEvent,
): Simulation {
  const {status} = state;
  switch (event.type) {
    case 'pause':
      return status === 'playing' ? {...state, status: 'paused'} : state;
    case 'resume':
      return status === 'finished'
        ? startSimulation(state.stepCount)
        : {...state, status: 'playing'};
    case 'skip':
      return moveOn(state);
    case 'spoken':
      return status === 'playing' && event.stepIndex === state.stepIndex
        ? moveOn(state)
        : state;
  }
}
