export * from './advanceGuidance';
export {
  GUIDANCE_TOPICS,
  type GuidanceEffect,
  type GuidanceInput,
} from './events';
export {obstaclesAhead} from './obstacles';
export * from './simulation';
export type {Guidance, Obstacle, RouteGoal, Sight} from './state';
export * from './tripPlan';
export {LONGEST_UTTERANCE_MS} from './utterances';
export * from './view';
