export * from './crossings';
export * from './instructions';
export * from './notices';
export type {Onward} from './onward';
export {STRAIGHT_UNDER_DEG, type Wording} from './turns';
export * from './arrival';
export * from './cues';
export * from './hazards';
