import {mdiFlag, mdiStairs} from '@mdi/js';
import {accessStates, facilityTypes} from '@navmap/core';

import {
  clusterFace,
  countFace,
  entrancesFace,
  facilityFace,
  markerFace,
  signFace,
  travellerFace,
  TURN_FACE,
} from '../faces/faces';

it('never gives two different pictures one look, since the browser keeps a picture for each', () => {
  const typeSets = facilityTypes.reduce(
    (sets, type) => [...sets, ...sets.map(set => [...set, type])],
    [[]],
  );
  const faces = [
    ...facilityTypes.flatMap(type =>
      accessStates.map(access => facilityFace(type, access)),
    ),
    ...[2, 99, 100, 1000].flatMap(count => [
      countFace(count),
      entrancesFace(count),
      ...typeSets.map(types => clusterFace(count, types)),
    ]),
    signFace(mdiFlag, 'ink', 17),
    signFace(mdiFlag, 'ink', 12),
    signFace(mdiFlag, 'bad', 12),
    signFace(mdiStairs, 'bad', 12),
    travellerFace(true),
    travellerFace(false),
    TURN_FACE,
    ...['cafe', 'bank'].map(placeCategory =>
      markerFace({
        type: 'entrance',
        access: 'yes',
        fromPlace: true,
        placeCategory,
      }),
    ),
  ];
  const byLook = new Map(faces.map(face => [face.look, face.shapes]));
  expect(faces.map(({look}) => byLook.get(look))).toEqual(
    faces.map(({shapes}) => shapes),
  );
});
