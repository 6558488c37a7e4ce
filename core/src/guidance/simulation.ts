import type {Route} from '../contract';
import {continueWords} from '../phrases/guidance';
import {arrivalHelp, hazardWords} from '../phrases/route';
import {layOutRoute} from './routeLine';
import {intoUtterances} from './utterances';

/** A leg shorter than this is not worth its words. */
const SHORTEST_SPOKEN_LEG_M = 2;

export interface Simulation {
  status: 'playing' | 'paused' | 'finished';
  stepIndex: number;
  stepCount: number;
}

type SimulationEvent =
  {type: 'pause' | 'resume' | 'skip'} | {type: 'spoken'; stepIndex: number};

/** Each step of the route with what is read for it: the hazards of its leg, and what helps at the door. */
export function simulationScript(route: Route, startNote?: string) {
  const line = layOutRoute(route);
  return line.steps.map((step, index) => {
    const nextM = (line.steps[index + 1] ?? step).alongM;
    const legM = nextM - step.alongM;
    const sentences = [
      index === 0 && startNote?.replace(/\.$/, ''),
      step.instruction,
      ...(step.kind === 'arrive' ? arrivalHelp(route) : []),
      legM >= SHORTEST_SPOKEN_LEG_M && continueWords(legM),
      ...line.hazards
        .filter(({alongM}) => alongM >= step.alongM && alongM < nextM)
        .map(hazardWords),
    ];
    const text = `${[...new Set(sentences)].filter(Boolean).join('. ')}.`;
    return {
      step,
      remainingM: line.lengthM - step.alongM,
      text,
      utterances: intoUtterances(text),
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
