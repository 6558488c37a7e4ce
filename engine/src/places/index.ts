export * from './createDirectory';
export * from './createLocator';
