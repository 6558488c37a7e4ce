export * from './arrivals';
export * from './stops';
export * from './watch';
