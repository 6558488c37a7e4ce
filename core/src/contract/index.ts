export * from './account';
export * from './bus';
export * from './city';
export * from './common';
export * from './records';
export * from './route';
