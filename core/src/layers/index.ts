export * from './areas';
export * from './coverage';
export * from './filter';
export * from './landmarks';
export * from './placeKinds';
export * from './switching';
export * from './table';
