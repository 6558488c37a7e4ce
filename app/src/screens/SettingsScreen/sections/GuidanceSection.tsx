import {useAtom} from 'jotai';

import {tellsLayersAtom, vibratesAtom} from '@/atoms/guidance';
import Section from '@/components/Section';

import SwitchRow from '../components/SwitchRow';

export default function GuidanceSection() {
  const [vibrates, setVibrates] = useAtom(vibratesAtom);
  const [tellsLayers, setTellsLayers] = useAtom(tellsLayersAtom);
  return (
    <Section title="During guidance">
      <SwitchRow
        title="Vibration"
        detail="Once for a turn, twice for a crossing, three times on arrival"
        on={vibrates}
        onTurn={setVibrates}
      />
      <SwitchRow
        title="Layers on the way"
        detail="Says what your layers show as you pass it"
        on={tellsLayers}
        onTurn={setTellsLayers}
      />
    </Section>
  );
}
