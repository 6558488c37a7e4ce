import {
  ALL_LAYER_IDS,
  countWithin,
  COVERAGE_WORDS,
  type Layer,
  layerFilter,
  layersOf,
  layersSwitchedWords,
  SHOWING_SAVED_DATA,
} from '@navmap/core';
import {useCallback, useEffect, useMemo, useRef} from 'react';
import {AccessibilityInfo, Platform, View} from 'react-native';

import Button from '@/components/Button';
import Heading from '@/components/Heading';
import Notice from '@/components/Notice';
import Section from '@/components/Section';
import Words from '@/components/Words';
import {useLandmarksAround} from '@/hooks/useLandmarksAround';
import {useTurnLayers} from '@/hooks/useLayers';
import {usePosition} from '@/hooks/usePosition';

import LayerSwitches from '../components/LayerSwitches';
import {useLatestSpoken} from '../useLatestSpoken';

export default function LayersSection({takesFocus}: {takesFocus: boolean}) {
  const layers = layersOf('blind');
  const turn = useTurnLayers();
  const {position} = usePosition('ambient');
  const {inRange, coverage, showingSaved, radiusM} =
    useLandmarksAround(position);
  const {counts, total} = useMemo(
    () => layerFilter(inRange, 'blind')(ALL_LAYER_IDS),
    [inRange],
  );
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

  const within = (count: number) => countWithin(count, coverage, radiusM);
  const turnAloud = useCallback(
    (some: readonly Layer[], on: boolean, countWords: string) => {
      turn(some, on);
      say(layersSwitchedWords(some, on, countWords));
    },
    [turn, say],
  );
  const switching = {
    countWordsOf: (layer: Layer) => within(counts[layer.id]),
    onTurn: turnAloud,
  };

  return (
    <Section title="Layers">
      <Words variant="small" tone="muted">
        Choose what Radar lists, and what is told on the way. A place and its
        entrance count as one.
      </Words>
      <View className="flex-row flex-wrap gap-2 pt-3">
        {[true, false].map(on => (
          <Button
            key={String(on)}
            title={on ? 'All on' : 'All off'}
            look="secondary"
            className="grow"
            onPress={() => turnAloud(layers, on, within(total))}
          />
        ))}
      </View>
      <Heading level={3} variant="label" tone="deep" className="pt-5">
        Facilities and crossings
      </Heading>
      <LayerSwitches
        {...switching}
        layers={layers.filter(layer => !layer.ofPlaces)}
        firstRef={first}
      />
      <Heading level={3} variant="label" tone="deep" className="pt-5">
        Places
      </Heading>
      <LayerSwitches
        {...switching}
        layers={layers.filter(layer => layer.ofPlaces)}
      />
      {showingSaved && <Notice text={SHOWING_SAVED_DATA} className="mt-3" />}
      {coverage !== 'complete' && coverage !== 'loading' && (
        <Notice text={COVERAGE_WORDS[coverage]} className="mt-3" />
      )}
    </Section>
  );
}
