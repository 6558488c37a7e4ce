import {facilityFacts, facilityTitle, holdingsWords} from '@navmap/core';
import {memo} from 'react';

import {type Cluster, holdingsOf} from './clusters';
import ClusterFace from './faces/ClusterFace';
import FacilityFace from './faces/FacilityFace';
import MapMarker from './MapMarker';

function appearance(cluster: Cluster) {
  const [first] = cluster;
  if (cluster.length === 1) {
    return {
      label: [facilityTitle(first), ...facilityFacts(first, 'wheelchair')].join(
        ', ',
      ),
      face: <FacilityFace type={first.type} access={first.access} />,
    };
  }
  const holdings = holdingsOf(cluster);
  return {
    label: `Group of ${cluster.length}: ${holdingsWords(holdings)}`,
    face: (
      <ClusterFace
        count={cluster.length}
        types={holdings.map(({type}) => type)}
      />
    ),
  };
}

/** A toggle makes every cluster anew, but only those that it changed are drawn again. */
export default memo(
  function FacilityMarker({
    cluster,
    onPress,
  }: {
    cluster: Cluster;
    onPress: (cluster: Cluster) => void;
  }) {
    const {label, face} = appearance(cluster);
    return (
      <MapMarker
        at={cluster[0]}
        label={label}
        level="facility"
        onPress={() => onPress(cluster)}>
        {face}
      </MapMarker>
    );
  },
  (before, after) =>
    before.onPress === after.onPress &&
    before.cluster.length === after.cluster.length &&
    before.cluster.every((one, index) => one === after.cluster[index]),
);
