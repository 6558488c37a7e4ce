import Config from 'react-native-config';

/** Why no map can be drawn, or null. Google's map crashes the app when it is mounted with no key. */
export function mapProblem(): string | null {
  return Config.GOOGLE_MAPS_API_KEY
    ? null
    : 'No map: this copy of the app has no Google Maps key.';
}
