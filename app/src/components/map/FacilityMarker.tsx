import {facilityFacts, facilityTitle, holdingsWords} from '@navmap/core';
import {memo} from 'react';

import {type Cluster, holdingsOf} from './clusters';
import {clusterFace, countFace, facilityFace, shrunk} from './faces/faces';
import MapMarker from './MapMarker';

function appearance(cluster: Cluster, small: boolean) {
  const [first] = cluster;
  if (cluster.length === 1) {
    const face = facilityFace(first.type, first.access);
    return {
      label: [facilityTitle(first), ...facilityFacts(first, 'wheelchair')].join(
        ', ',
      ),
      face: small ? shrunk(face) : face,
    };
  }
  const holdings = holdingsOf(cluster);
  return {
    label: `Group of ${cluster.length}: ${holdingsWords(holdings)}`,
    face: small
      ? countFace(cluster.length)
      : clusterFace(
          cluster.length,
          holdings.map(({type}) => type),
        ),
  };
}

/** A toggle makes every cluster anew, but only those that it changed are drawn again. */
export default memo(
  function FacilityMarker({
    cluster,
    small,
    onPress,
  }: {
    cluster: Cluster;
    small: boolean;
    onPress: (cluster: Cluster) => void;
  }) {
    return (
      <MapMarker
        at={cluster[0]}
        {...appearance(cluster, small)}
        level="facility"
        onPress={() => onPress(cluster)}
      />
    );
  },
  (before, after) =>
    before.onPress === after.onPress &&
    before.small === after.small &&
    before.cluster.length === after.cluster.length &&
    before.cluster.every((one, index) => one === after.cluster[index]),
);
