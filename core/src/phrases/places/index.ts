export * from './access';
export * from './indoor';
export * from './places';
export * from './whereAmI';
