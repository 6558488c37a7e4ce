import {boundsContain, distanceM, METRES_PER_DEGREE} from '@navmap/core';
import {aFacility, CENTRE} from '@testing/fixtures';
import fc from 'fast-check';

import {
  cameraFitting,
  dpPerDegree,
  MAX_ZOOM,
  MIN_ZOOM,
  northStretch,
  visibleBounds,
} from '../camera';
import {clusterFacilities, MAX_MARKERS} from '../clusters';
import {layoutMarkers} from '../layoutMarkers';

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

const ids = some => some.map(({id}) => id).sort();

it('puts each facility in one marker, within the bound, and no marker on another', () => {
  fc.assert(
    fc.property(views, ({camera, facilities}) => {
      const clusters = clusterFacilities(facilities, camera, []);
      expect(ids(clusters.flat())).toEqual(ids(facilities));
      expect(clusters.length).toBeLessThanOrEqual(MAX_MARKERS / 2);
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
    fc.property(views, ({camera, facilities}) => {
      const before = clusterFacilities(facilities, camera, []);
      const after = clusterFacilities(
        [...facilities].reverse(),
        camera,
        before,
      );
      const anchors = clusters => clusters.map(([{id}]) => id).sort();
      expect(anchors(after)).toEqual(expect.arrayContaining(anchors(before)));
      // Zoomed out, some of them merge, and some have been switched off.
      const half = facilities.filter((_, index) => index % 2);
      const wider = {...camera, zoom: camera.zoom - 1};
      expect(ids(clusterFacilities(half, wider, before).flat())).toEqual(
        ids(half),
      );
    }),
    {seed: 3, numRuns: 20},
  );
});

it('keeps entrances in sight, and no name on a marker or on another name', () => {
  let named = 0;
  fc.assert(
    fc.property(views, ({camera, size, facilities}) => {
      const mixed = facilities.slice(0, 60).map((one, index) => ({
        ...one,
        type: index % 4 ? 'entrance' : 'toilet',
        placeName: 'Name '.repeat(1 + (index % 6)),
      }));
      const [entrances, others] = ['entrance', 'toilet'].map(type =>
        clusterFacilities(
          mixed.filter(one => one.type === type),
          camera,
          [],
        ),
      );
      const markers = layoutMarkers({entrances, others}, camera, size, 1.4);
      const dp = dpPerDegree(camera.zoom);
      const boxAt = (
        {lat, lng},
        width,
        height,
        {rightDp = 0, downDp = 0} = {},
      ) => ({
        x: lng * dp + rightDp,
        y: (-lat * dp) / Math.cos((CENTRE.lat * Math.PI) / 180) + downDp,
        width,
        height,
      });
      const faces = markers.map(({at}) => boxAt(at, 30, 30));
      const captions = markers.flatMap(({at, caption}) =>
        caption ? [boxAt(at, caption.widthDp, caption.heightDp, caption)] : [],
      );
      const covered = (a, boxes) =>
        boxes.filter(
          b =>
            a !== b &&
            Math.abs(a.x - b.x) < (a.width + b.width) / 2 &&
            Math.abs(a.y - b.y) < (a.height + b.height) / 2,
        );
      named += captions.length;
      expect(
        captions.flatMap(one => covered(one, [...faces, ...captions])),
      ).toEqual([]);
      const toilets = faces.filter(
        (_, at) => markers[at].cluster[0].type === 'toilet',
      );
      const gaps = faces.flatMap(a =>
        toilets.filter(b => a !== b).map(b => Math.hypot(a.x - b.x, a.y - b.y)),
      );
      expect(Math.min(...gaps)).toBeGreaterThan(32);
    }),
    {seed: 3, numRuns: 60},
  );
  expect(named).toBeGreaterThan(50);
});

it("keeps an entrance's badge out from under a toilet", () => {
  const camera = {centre: CENTRE, zoom: 17};
  const dp = dpPerDegree(camera.zoom);
  const southWest = {lat: CENTRE.lat - 20 / dp, lng: CENTRE.lng - 24 / dp};
  const [, {at}] = layoutMarkers(
    {
      entrances: [[aFacility('entrance', southWest)]],
      others: [[aFacility('toilet', CENTRE)]],
    },
    camera,
    {width: 360, height: 400},
    1,
  );
  // The badge is 6 dp in radius, 11 dp right of the middle and above it. The toilet is 18 dp in radius.
  const right = (at.lng - CENTRE.lng) * dp + 11;
  const up = (at.lat - CENTRE.lat) * dp * northStretch(CENTRE) + 11;
  expect(Math.hypot(right, up)).toBeGreaterThan(6 + 18);
});

it('names a place at the edge of the view on its inner side', () => {
  const camera = {centre: CENTRE, zoom: 19};
  const shops = [-160, 160].map(eastDp =>
    aFacility('entrance', {
      id: `${eastDp}`,
      placeName: 'Market Pharmacy',
      lat: CENTRE.lat,
      lng: CENTRE.lng + eastDp / dpPerDegree(camera.zoom),
    }),
  );
  const markers = layoutMarkers(
    {entrances: shops.map(shop => [shop]), others: []},
    camera,
    {width: 360, height: 400},
    1,
  );
  expect(markers.map(({caption}) => Math.sign(caption?.rightDp))).toEqual([
    1, -1,
  ]);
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
