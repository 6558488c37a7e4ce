import {
  type Bounds,
  boundsAround,
  boundsContain,
  type LatLng,
} from '@navmap/core';

/** A record may lie this far beyond the edge of the map. */
const MARGIN_M = 2000;

/** What is wrong with a position, if anything. */
export function positionFault(
  {lat, lng}: LatLng,
  bounds: Bounds,
): string | undefined {
  const [west, south] = boundsAround(
    {lng: bounds[0], lat: bounds[1]},
    MARGIN_M,
  );
  const [, , east, north] = boundsAround(
    {lng: bounds[2], lat: bounds[3]},
    MARGIN_M,
  );
  const city: Bounds = [west, south, east, north];
  if (boundsContain(city, {lat, lng})) {
    return undefined;
  }
  const where = `Latitude ${lat}, longitude ${lng} is outside the city`;
  const span = (from: number, to: number) =>
    `${from.toFixed(3)} to ${to.toFixed(3)}`;
  return boundsContain(city, {lat: lng, lng: lat})
    ? `${where}: latitude and longitude are swapped.`
    : `${where}, which spans latitude ${span(bounds[1], bounds[3])} and longitude ${span(bounds[0], bounds[2])}.`;
}
