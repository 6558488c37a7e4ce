import {BLUETOOTH_NOTES} from '@navmap/core';

import {
  announceDistanceAtom,
  radarRadiusAtom,
  RANGES,
  speechRateAtom,
  textScaleAtom,
} from '@/atoms/settings';
import Notice from '@/components/Notice';
import Section from '@/components/Section';
import {useEdition} from '@/hooks/useEdition';
import {useSystemTextScale} from '@/hooks/useTextScale';

import Stepper from '../components/Stepper';
import {useBluetoothState} from '../useBluetoothState';

const metres = (value: number) => `${value} metres`;
const percent = (value: number) => `${Math.round(value * 100)}%`;

export default function PreferencesSection() {
  const edition = useEdition();
  const bluetooth = useBluetoothState();
  const systemTextScale = useSystemTextScale();
  return (
    <Section title="Speech and text">
      <Stepper
        name="Announcement distance"
        setting={announceDistanceAtom}
        range={RANGES.announceDistanceM}
        words={metres}
      />
      <Stepper
        name="Speech rate"
        setting={speechRateAtom}
        range={RANGES.speechRate}
        words={percent}
        alwaysSpoken
      />
      {edition === 'blind' && (
        <Stepper
          name="Radar radius"
          setting={radarRadiusAtom}
          range={RANGES.radarRadiusM}
          words={metres}
        />
      )}
      <Stepper
        name="Text size"
        setting={textScaleAtom}
        range={{...RANGES.textScale, min: systemTextScale}}
        words={percent}
      />
      {bluetooth !== 'on' && (
        <Notice text={BLUETOOTH_NOTES[bluetooth]} className="mt-3" />
      )}
    </Section>
  );
}
