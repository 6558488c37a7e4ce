export * from './BoxIndex';
export * from './ObstacleMap';
export * from './plane';
export * from './PointIndex';
export {
  hypot,
  indexByBox,
  meetingFraction,
  metresBetweenLines,
  metresToLine,
  rayCrosses,
  searchAround,
  sideOf,
  skewDeg,
} from './sightlines';
