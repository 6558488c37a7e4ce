export * from './itinerary';
export * from './lesserRoute';
