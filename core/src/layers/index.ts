export * from './filter';
export * from './switching';
export * from './table';
