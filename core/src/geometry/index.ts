export * from './plane';
export * from './sphere';
