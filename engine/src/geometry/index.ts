export * from './BoxIndex';
export * from './ObstacleMap';
export * from './plane';
export * from './PointIndex';
export * from './sightlines';
