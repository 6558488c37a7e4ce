export * from './needs';
export * from './preview';
