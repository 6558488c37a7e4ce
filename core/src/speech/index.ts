export * from './queue';
export * from './speakingTime';
export * from './utterance';
