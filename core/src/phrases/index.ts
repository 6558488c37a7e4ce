export * from './bus';
export * from './connection';
export * from './guidance';
export * from './layers';
export * from './measures';
export * from './places';
export * from './planning';
export * from './route';
