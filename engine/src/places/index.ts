export * from './createDirectory';
export * from './createLocator';
export * from './search';
export * from './withPlaceAccess';
export * from './withStops';
