export * from './lines';
export * from './watch';
