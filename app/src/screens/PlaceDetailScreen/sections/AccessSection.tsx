import {accessSummary, type PlaceDetail, whichDoorWords} from '@navmap/core';
import {View} from 'react-native';

import Notice from '@/components/Notice';
import Section from '@/components/Section';
import Words from '@/components/Words';
import {useEdition} from '@/hooks/useEdition';

export default function AccessSection({place}: {place: PlaceDetail}) {
  const edition = useEdition();
  const whichDoor = whichDoorWords(place, edition);
  return (
    <Section title="Accessibility">
      {accessSummary(place, edition).map(({subject, finding}) => (
        <View
          key={subject}
          accessible
          className="flex-row flex-wrap justify-between gap-x-4 py-2">
          <Words tone="muted">{subject}</Words>
          <Words variant="label" className="shrink">
            {finding}
          </Words>
        </View>
      ))}
      {whichDoor && <Notice text={whichDoor} className="mt-2" />}
    </Section>
  );
}
