export * from './DisjointSets';
export * from './groupBy';
export * from './steps';
