export * from './needs';
export * from './preview';
export * from './refusals';
