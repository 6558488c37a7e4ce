export * from './access';
export * from './connection';
export * from './measures';
