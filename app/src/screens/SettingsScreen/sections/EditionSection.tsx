import {editions} from '@navmap/core';
import {useAtom} from 'jotai';
import {View} from 'react-native';

import {editionAtom} from '@/atoms/settings';
import Choice from '@/components/Choice';
import Section from '@/components/Section';
import {EDITIONS} from '@/constant/editions';

export default function EditionSection() {
  const [chosen, choose] = useAtom(editionAtom);
  return (
    <Section title="Edition">
      <View role="radiogroup" aria-label="Edition" className="gap-2">
        {editions.map(edition => (
          <Choice
            key={edition}
            title={EDITIONS[edition].name}
            checked={edition === chosen}
            onPress={() => choose(edition)}
          />
        ))}
      </View>
    </Section>
  );
}
