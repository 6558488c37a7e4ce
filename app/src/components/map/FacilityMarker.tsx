import {
  facilityAccessWords,
  facilityFacts,
  facilityTitle,
  holdingsWords,
} from '@navmap/core';
import {memo} from 'react';

import {type Cluster, holdingsOf} from './clusters';
import {
  clusterFace,
  countFace,
  entrancesFace,
  markerFace,
  shrunk,
} from './faces/faces';
import type {PlacedMarker} from './layoutMarkers';
import MapMarker from './MapMarker';

function appearance(cluster: Cluster, small: boolean) {
  const [first] = cluster;
  if (cluster.length === 1) {
    const face = markerFace(first);
    return {
      label: [
        facilityTitle(first),
        facilityAccessWords(first, 'wheelchair'),
        ...facilityFacts(first),
      ].join(', '),
      face: small ? shrunk(face) : face,
    };
  }
  const holdings = holdingsOf(cluster);
  const label = `Group of ${cluster.length}: ${holdingsWords(holdings)}`;
  if (small) {
    return {label, face: countFace(cluster.length)};
  }
  return {
    label,
    face:
      first.type === 'entrance'
        ? entrancesFace(cluster.length)
        : clusterFace(
            cluster.length,
            holdings.map(({type}) => type),
          ),
  };
}

const holdSame = (a: Cluster, b: Cluster) =>
  a === b ||
  (a.length === b.length && a.every((one, index) => one === b[index]));

/** A toggle makes clusters anew, but only those that it changed are drawn again. */
export default memo(
  function FacilityMarker({
    cluster,
    at,
    caption,
    small,
    onPress,
  }: PlacedMarker & {small: boolean; onPress: (cluster: Cluster) => void}) {
    return (
      <MapMarker
        at={at}
        {...appearance(cluster, small)}
        caption={caption}
        level={cluster[0].type === 'entrance' ? 'entrance' : 'facility'}
        onPress={() => onPress(cluster)}
      />
    );
  },
  (before, after) =>
    before.onPress === after.onPress &&
    before.small === after.small &&
    before.at.lat === after.at.lat &&
    before.at.lng === after.at.lng &&
    before.caption?.rightDp === after.caption?.rightDp &&
    before.caption?.downDp === after.caption?.downDp &&
    holdSame(before.cluster, after.cluster),
);
