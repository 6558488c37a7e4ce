import {type LatLng, nearbyAnswerSchema, type Place} from '@navmap/core';
import {useQuery} from '@tanstack/react-query';
import {useState} from 'react';

import {useApi} from '@/api/useApi';
import {savedQuery, savedResult} from '@/api/useSavedQuery';

/** Places are asked for around the nearest point of a grid, so that one answer serves several moves and can be saved. */
const GRID_POINTS_PER_DEGREE = 2000;
/** The farthest that a traveller can be from a grid point. */
const GRID_SLACK_M = 40;

const NONE: Place[] = [];

const snapped = (degrees: number) =>
  Math.round(degrees * GRID_POINTS_PER_DEGREE) / GRID_POINTS_PER_DEGREE;

export function useNearbyPlaces(position: LatLng, radiusM: number) {
  const api = useApi();
  const at = {lat: snapped(position.lat), lng: snapped(position.lng)};
  const query = useQuery(
    savedQuery({
      key: `radar ${at.lat} ${at.lng} ${radiusM}`,
      schema: nearbyAnswerSchema.pick({places: true, truncated: true}),
      async fetch() {
        const {places, truncated} = await api.nearby(
          at,
          radiusM + GRID_SLACK_M,
          'blind',
        );
        return {places, truncated};
      },
    }),
  );
  const {data, showingSaved} = savedResult(query);
  // The last answer still holds most of what is near, while the next loads or cannot.
  const [last, setLast] = useState(data);
  if (data && data !== last) {
    setLast(data);
  }
  const failed = !data && query.errorUpdateCount > 0;
  return {
    places: (data ?? last)?.places ?? NONE,
    truncated: data?.truncated ?? false,
    loading: !data && !failed,
    failed,
    showingSaved: showingSaved || (failed && last !== undefined),
  };
}
