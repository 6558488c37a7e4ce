export * from './createDirectory';
export * from './createLocator';
export * from './search';
export {type Steps} from './steps';
export * from './withPlaceAccess';
export * from './withStops';
