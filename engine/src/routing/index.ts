export * from './createRouter';
export type {Router} from './Router';
export {TURN_FROM_DEG} from './rules/types';
