export * from './utterance';
