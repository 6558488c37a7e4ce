import {
  countWithin,
  COVERAGE_WORDS,
  type Layer,
  layersSwitchedWords,
  SHOWING_SAVED_DATA,
} from '@navmap/core';
import {useEffect, useRef} from 'react';
import {AccessibilityInfo, Platform, View} from 'react-native';

import Button from '@/components/Button';
import Notice from '@/components/Notice';
import Section from '@/components/Section';
import Words from '@/components/Words';
import {useFacilitiesAround} from '@/hooks/useFacilitiesAround';
import {useLayers} from '@/hooks/useLayers';
import {usePosition} from '@/hooks/usePosition';

import LayerSwitch from '../components/LayerSwitch';
import {useLatestSpoken} from '../useLatestSpoken';

export default function LayersSection({takesFocus}: {takesFocus: boolean}) {
  const {layers, isOn, turn} = useLayers();
  const {position} = usePosition('ambient');
  const {counts, coverage, showingSaved, radiusM} =
    useFacilitiesAround(position);
  const say = useLatestSpoken('layers');
  const first = useRef<View>(null);

  useEffect(() => {
    if (takesFocus && first.current) {
      if (Platform.OS === 'web') {
        first.current.focus();
      } else {
        AccessibilityInfo.sendAccessibilityEvent(first.current, 'focus');
      }
    }
  }, [takesFocus]);

  const countWords = (some: readonly Layer[]) =>
    countWithin(
      some.reduce((sum, {id}) => sum + counts[id], 0),
      coverage,
      radiusM,
    );
  const turnAloud = (some: readonly Layer[], on: boolean) => {
    turn(some, on);
    say(layersSwitchedWords(some, on, countWords(some)));
  };

  return (
    <Section title="Layers">
      <Words variant="small" tone="muted">
        Choose what Radar lists and speaks. Ordinary places are always listed.
      </Words>
      {layers.map((layer, index) => (
        <LayerSwitch
          key={layer.id}
          ref={index === 0 ? first : undefined}
          layer={layer}
          on={isOn(layer)}
          countWords={countWords([layer])}
          onTurn={on => turnAloud([layer], on)}
        />
      ))}
      <View className="flex-row flex-wrap gap-2 pt-3">
        {[true, false].map(on => (
          <Button
            key={String(on)}
            title={on ? 'All on' : 'All off'}
            look="secondary"
            className="grow"
            onPress={() => turnAloud(layers, on)}
          />
        ))}
      </View>
      {showingSaved && <Notice text={SHOWING_SAVED_DATA} className="mt-3" />}
      {coverage !== 'complete' && coverage !== 'loading' && (
        <Notice text={COVERAGE_WORDS[coverage]} className="mt-3" />
      )}
    </Section>
  );
}
