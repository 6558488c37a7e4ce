import {BLUETOOTH_NOTES} from '@navmap/core';
import {useAtom} from 'jotai';

import {
  announceDistanceAtom,
  radarRadiusAtom,
  RANGES,
  speechRateAtom,
} from '@/atoms/settings';
import Notice from '@/components/Notice';
import Section from '@/components/Section';
import Stepper, {percent} from '@/components/Stepper';
import {useEdition} from '@/hooks/useEdition';

import {useBluetoothState} from '../useBluetoothState';

const metres = (value: number) => `${value} metres`;

export default function PreferencesSection() {
  const edition = useEdition();
  const bluetooth = useBluetoothState();
  const [distanceM, setDistanceM] = useAtom(announceDistanceAtom);
  const [rate, setRate] = useAtom(speechRateAtom);
  const [radiusM, setRadiusM] = useAtom(radarRadiusAtom);
  return (
    <Section title="Speech">
      <Stepper
        name="Announcement distance"
        value={distanceM}
        range={RANGES.announceDistanceM}
        words={metres}
        onChange={setDistanceM}
      />
      <Stepper
        name="Speech rate"
        value={rate}
        range={RANGES.speechRate}
        words={percent}
        alwaysSpoken
        onChange={setRate}
      />
      {edition === 'blind' && (
        <Stepper
          name="Radar radius"
          value={radiusM}
          range={RANGES.radarRadiusM}
          words={metres}
          onChange={setRadiusM}
        />
      )}
      {bluetooth !== 'on' && (
        <Notice text={BLUETOOTH_NOTES[bluetooth]} className="mt-3" />
      )}
    </Section>
  );
}
