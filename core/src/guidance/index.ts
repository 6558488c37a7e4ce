export * from './advanceGuidance';
export * from './simulation';
export {
  type Guidance,
  GUIDANCE_TOPICS,
  type GuidanceEffect,
  type GuidanceInput,
  type RerouteFailure,
  startGuidance,
} from './state';
export * from './view';
