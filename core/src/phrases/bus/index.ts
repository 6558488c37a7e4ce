export * from './arrivals';
