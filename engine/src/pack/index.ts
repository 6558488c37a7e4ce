export * from './addresses';
export * from './basemap';
export * from './encoding';
export * from './floors';
export * from './hours';
export * from './lines';
export * from './network';
export * from './records';
