export * from './account';
export * from './bus';
export * from './city';
export * from './common';
export * from './limits';
export * from './queries';
export * from './records';
export * from './route';
