export * from './landmarks';
export * from './layers';
export * from './radar';
