export * from './createDirectory';
export * from './createLocator';
export * from './search';
export {type Steps} from '../collections/steps';
export * from './withPlaceAccess';
export * from './withStops';
