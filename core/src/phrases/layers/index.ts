export * from './layers';
export * from './radar';
