import {mdiLayersOutline, mdiMapMarkerDistance} from '@mdi/js';
import {capitalised, floorWords, writtenDistance} from '@navmap/core';
import {View} from 'react-native';

import Icon from '../Icon';
import Words from '../Words';

export default function TripFacts({
  remainingM,
  floor,
}: {
  remainingM: number;
  floor: number | null;
}) {
  const facts = [
    {icon: mdiMapMarkerDistance, text: `${writtenDistance(remainingM)} to go`},
  ];
  if (floor !== null) {
    facts.push({icon: mdiLayersOutline, text: capitalised(floorWords(floor))});
  }
  return (
    <View accessible className="flex-row flex-wrap gap-x-5 gap-y-1">
      {facts.map(({icon, text}) => (
        <View key={icon} className="flex-row items-center gap-2">
          <Icon path={icon} tone="muted" size={20} />
          <Words variant="label">{text}</Words>
        </View>
      ))}
    </View>
  );
}
