// What OpenStreetMap tags mean, said once for places, doors and the walking network.
export * from './access';
export * from './barriers';
export * from './crossings';
export * from './levels';
export * from './measures';
export * from './times';
export * from './values';
