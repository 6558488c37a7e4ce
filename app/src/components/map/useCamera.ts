import {useCallback, useMemo, useState} from 'react';

import {type Camera, clampZoom} from './camera';

/** Stays with `resting`, which may follow the traveller, until the map is moved. Zooming keeps following. */
export function useCamera<Resting extends Camera | null>(resting: Resting) {
  const [chosen, choose] = useState<Partial<Camera>>({});
  const {lat, lng} = chosen.centre ?? resting?.centre ?? {};
  const zoom = chosen.zoom ?? resting?.zoom;
  const camera = useMemo(
    () => (zoom === undefined ? null : {centre: {lat, lng}, zoom}),
    [lat, lng, zoom],
  ) as Camera | Resting;
  return {
    camera,
    moveTo: choose as (to: Camera) => void,
    zoomTo: useCallback(
      (to: number) => choose(was => ({...was, zoom: clampZoom(to)})),
      [],
    ),
    rest: useCallback(() => choose({}), []),
  };
}
