export * from './contract';
export * from './geometry';
export * from './guidance';
export * from './layers';
export * from './phrases';
export * from './positioning';
export * from './radar';
export * from './speech';
