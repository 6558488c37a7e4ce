import {boundsContain, distanceM, METRES_PER_DEGREE} from '@navmap/core';
import {aFacility, CENTRE} from '@testing/fixtures';
import fc from 'fast-check';

import {
  cameraFitting,
  dpPerDegree,
  MAX_ZOOM,
  MIN_ZOOM,
  visibleBounds,
} from '../camera';
import {clusterFacilities, MAX_MARKERS} from '../clusters';

const share = fc.integer({min: 0, max: 1000}).map(n => n / 1000);
const views = fc
  .record({
    zoom: fc.integer({min: MIN_ZOOM + 3, max: MAX_ZOOM}),
    width: fc.integer({min: 320, max: 1400}),
    height: fc.integer({min: 200, max: 1400}),
    spots: fc.array(fc.tuple(share, share), {maxLength: 400, size: 'max'}),
  })
  .map(({zoom, spots, ...size}) => {
    const camera = {centre: CENTRE, zoom};
    const [west, south, east, north] = visibleBounds(camera, size);
    const facilities = spots.map(([x, y], index) =>
      aFacility('toilet', {
        id: `t${index}`,
        lng: west + x * (east - west),
        lat: south + y * (north - south),
      }),
    );
    return {camera, size, facilities};
  });

it('puts each facility in one marker, within the bound, and no marker on another', () => {
  fc.assert(
    fc.property(views, ({camera, size, facilities}) => {
      const clusters = clusterFacilities(facilities, camera, size, []);
      const ids = some => some.map(({id}) => id).sort();
      expect(ids(clusters.flat())).toEqual(ids(facilities));
      expect(clusters.length).toBeLessThanOrEqual(MAX_MARKERS);
      const dpPerM =
        dpPerDegree(camera.zoom) /
        METRES_PER_DEGREE /
        Math.cos((CENTRE.lat * Math.PI) / 180);
      const gaps = clusters.flatMap(([a], index) =>
        clusters.slice(0, index).map(([b]) => distanceM(a, b) * dpPerM),
      );
      expect(Math.min(...gaps)).toBeGreaterThanOrEqual(48);
    }),
    {seed: 3, numRuns: 40},
  );
});

it('leaves markers where they stood, whatever order the facilities come in', () => {
  fc.assert(
    fc.property(views, ({camera, size, facilities}) => {
      const before = clusterFacilities(facilities, camera, size, []);
      const after = clusterFacilities(
        [...facilities].reverse(),
        camera,
        size,
        before,
      );
      const anchors = clusters => clusters.map(([{id}]) => id).sort();
      expect(anchors(after)).toEqual(anchors(before));
    }),
    {seed: 3, numRuns: 20},
  );
});

it('fits a camera around bounds, and around a single point', () => {
  const size = {width: 350, height: 340};
  const margin = {x: 20, y: 20};
  const view = visibleBounds(
    cameraFitting([6.08, 50.77, 6.09, 50.78], size, margin),
    size,
  );
  expect(boundsContain(view, {lng: 6.08, lat: 50.77})).toBe(true);
  expect(boundsContain(view, {lng: 6.09, lat: 50.78})).toBe(true);
  expect(view[3] - view[1]).toBeLessThan(0.012);
  expect(cameraFitting([6, 50, 6, 50], size, margin).zoom).toBe(MAX_ZOOM);
});
