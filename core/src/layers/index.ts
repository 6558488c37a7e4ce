export * from './areas';
export * from './coverage';
export * from './filter';
export * from './switching';
export * from './table';
