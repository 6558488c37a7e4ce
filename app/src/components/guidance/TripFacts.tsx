import {mdiLayersOutline, mdiMapMarkerDistance} from '@mdi/js';
import {capitalised, floorWords, writtenDistance} from '@navmap/core';
import {View} from 'react-native';

import Icon from '../Icon';
import Words from '../Words';

export default function TripFacts({
  remainingM,
  floor,
}: {
  remainingM: number | null;
  floor: number | null;
}) {
  const facts = [];
  if (remainingM !== null) {
    const text = `${writtenDistance(remainingM)} to go`;
    facts.push({icon: mdiMapMarkerDistance, text});
  }
  if (floor !== null) {
    facts.push({icon: mdiLayersOutline, text: capitalised(floorWords(floor))});
  }
  if (facts.length === 0) {
    return null;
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
