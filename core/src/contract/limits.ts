/** What the API takes and gives. Past one of these comes a refusal that names it. */
export const LIMITS = {
  bodyBytes: 16 * 1024,
  searchTextLength: 200,
  searchResults: 30,
  nearbyRadiusM: 1000,
  nearbyPlaces: 200,
  facilitiesBoxSideM: 25_000,
  surroundingsBoxSideM: 5000,
  beaconRadiusM: 1000,
  /** From the start to the door, in a straight line. */
  routeLengthM: 20_000,
  lowestFloor: -20,
  highestFloor: 200,
  favouritesPerUser: 500,
  /** For one client of one server, unless `NAVMAP_RATE_LIMIT` says otherwise. */
  requestsPerMinute: 1200,
  tokenUnusedDays: 180,
  codeLifetimeMinutes: 10,
  triesPerCode: 5,
  codesPerContactPerHour: 5,
  codesPerContactPerDay: 20,
  codesPerClientPerHour: 60,
  feedbackPerClientPerHour: 120,
} as const;
