export * from './collections';
export * from './geometry';
export * from './pack';
export * from './places';
export * from './routing';
