import {
  centimetreWords,
  MOBILITY_AIDS,
  NEED_RANGES,
  type Needs,
  needsWords,
  slopeWords,
} from '@navmap/core';
import {useAtom} from 'jotai';

import {avoidStairsAtom, wheelchairLimitsAtom} from '@/atoms/needs';
import Choice from '@/components/Choice';
import Group from '@/components/Group';
import Section from '@/components/Section';
import Stepper from '@/components/Stepper';
import Words from '@/components/Words';
import {useEdition} from '@/hooks/useEdition';

import SwitchRow from '../components/SwitchRow';

const LIMITS = [
  {need: 'maxKerbCm', name: 'Highest kerb', step: 1, words: centimetreWords},
  {need: 'maxSlopePercent', name: 'Steepest slope', step: 1, words: slopeWords},
  {need: 'minWidthCm', name: 'Least width', step: 5, words: centimetreWords},
] as const;

const areSame = (a: Needs, b: Needs) =>
  a.avoidCobbles === b.avoidCobbles &&
  LIMITS.every(({need}) => a[need] === b[need]);

function WheelchairNeeds() {
  const [needs, setNeeds] = useAtom(wheelchairLimitsAtom);
  return (
    <>
      <Group role="radiogroup" label="Mobility aid" className="gap-2 pb-2">
        {MOBILITY_AIDS.map(aid => (
          <Choice
            key={aid.name}
            title={aid.name}
            label={`${aid.name}. ${needsWords(aid.needs)}`}
            checked={areSame(aid.needs, needs)}
            onPress={() => setNeeds(aid.needs)}
          />
        ))}
      </Group>
      {LIMITS.map(({need, name, step, words}) => (
        <Stepper
          key={need}
          name={name}
          value={needs[need]}
          range={{...NEED_RANGES[need], step}}
          words={words}
          onChange={value => setNeeds({...needs, [need]: value})}
        />
      ))}
      <SwitchRow
        title="Avoid cobbles"
        detail="Unless the way round is much longer"
        on={needs.avoidCobbles}
        onTurn={avoidCobbles => setNeeds({...needs, avoidCobbles})}
      />
      <Words variant="small" tone="muted" className="pt-3">
        Routes never take stairs. A limit holds only where the map has a figure.
      </Words>
    </>
  );
}

function BlindNeeds() {
  const [avoidStairs, setAvoidStairs] = useAtom(avoidStairsAtom);
  return (
    <SwitchRow
      title="Avoid stairs"
      detail="Escalators too"
      on={avoidStairs}
      onTurn={setAvoidStairs}
    />
  );
}

export default function NeedsSection() {
  return (
    <Section title="My needs">
      {useEdition() === 'blind' ? <BlindNeeds /> : <WheelchairNeeds />}
    </Section>
  );
}
