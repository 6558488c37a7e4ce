export * from './createRouter';
export * from './rules/corrections';
export * from './rules/profiles';
export * from './rules/types';
export * from './rules/wheelchair';
export * from './search/groups';
export * from './search/landmarks';
export * from './search/prices';
