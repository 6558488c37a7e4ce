export * from './access';
export * from './doors';
export * from './hours';
export * from './indoor';
export * from './places';
export * from './whereAmI';
