import {editions} from '@navmap/core';
import {useAtom} from 'jotai';

import {editionAtom} from '@/atoms/settings';
import Choice from '@/components/Choice';
import Group from '@/components/Group';
import Section from '@/components/Section';
import {EDITIONS} from '@/constant/editions';

export default function EditionSection() {
  const [chosen, choose] = useAtom(editionAtom);
  return (
    <Section title="Edition">
      <Group role="radiogroup" label="Edition" className="gap-2">
        {editions.map(edition => (
          <Choice
            key={edition}
            title={EDITIONS[edition].name}
            checked={edition === chosen}
            onPress={() => choose(edition)}
          />
        ))}
      </Group>
    </Section>
  );
}
