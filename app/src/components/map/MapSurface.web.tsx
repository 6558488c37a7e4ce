import {lazy, Suspense} from 'react';

import type {MapSurfaceProps} from './surfaceTypes';

// MapLibre is half of the preview's code, and the blind edition never needs it.
const BrowserMap = lazy(() => import('./browser/BrowserMap'));

export default function MapSurface(props: MapSurfaceProps) {
  return (
    <Suspense>
      <BrowserMap {...props} />
    </Suspense>
  );
}
