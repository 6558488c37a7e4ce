export * from './DisjointSets';
export * from './groupBy';
