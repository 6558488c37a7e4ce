export * from './access';
export * from './connection';
export * from './layers';
export * from './measures';
export * from './radar';
