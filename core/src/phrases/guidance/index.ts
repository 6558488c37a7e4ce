export * from './door';
export * from './obstacles';
export * from './onTheWay';
export * from './prompts';
export * from './trouble';
