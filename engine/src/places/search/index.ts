// All that the app takes from the engine.
export * from './savedPlaceSearch';
