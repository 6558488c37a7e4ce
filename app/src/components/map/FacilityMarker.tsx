import {facilityFacts, facilityTitle, holdingsWords} from '@navmap/core';
import {memo} from 'react';

import {type Cluster, holdingsOf} from './clusters';
import ClusterFace from './faces/ClusterFace';
import CountFace from './faces/CountFace';
import FacilityFace from './faces/FacilityFace';
import MapMarker from './MapMarker';

function appearance(cluster: Cluster, small: boolean) {
  const [first] = cluster;
  if (cluster.length === 1) {
    return {
      label: [facilityTitle(first), ...facilityFacts(first, 'wheelchair')].join(
        ', ',
      ),
      face: (
        <FacilityFace type={first.type} access={first.access} small={small} />
      ),
    };
  }
  const holdings = holdingsOf(cluster);
  return {
    label: `Group of ${cluster.length}: ${holdingsWords(holdings)}`,
    face: small ? (
      <CountFace count={cluster.length} />
    ) : (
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
    small,
    onPress,
  }: {
    cluster: Cluster;
    small: boolean;
    onPress: (cluster: Cluster) => void;
  }) {
    const {label, face} = appearance(cluster, small);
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
    before.small === after.small &&
    before.cluster.length === after.cluster.length &&
    before.cluster.every((one, index) => one === after.cluster[index]),
);
