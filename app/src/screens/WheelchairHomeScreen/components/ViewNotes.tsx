import {
  mdiLayersOffOutline,
  mdiMagnifyPlusOutline,
  mdiMapMarkerOffOutline,
  mdiMapMarkerQuestionOutline,
  mdiMapSearchOutline,
  mdiTimerSand,
  mdiWifiOff,
} from '@mdi/js';
import {
  COVERAGE_WORDS,
  EMPTY_VIEW_WORDS,
  type EmptyReason,
  emptyReason,
  hiddenWords,
  SHOWING_SAVED_DATA,
} from '@navmap/core';

import {STREET_ZOOM} from '@/components/map/camera';
import {useDevice} from '@/device/useDevice';
import {useLayers} from '@/hooks/useLayers';
import {useThroughLayers} from '@/hooks/useThroughLayers';

import type {HomeMap} from '../useHomeMap';
import ViewNote, {type NoteAction} from './ViewNote';

const ICONS: Record<EmptyReason, string> = {
  layers_off: mdiLayersOffOutline,
  none_mapped: mdiMapSearchOutline,
  too_wide: mdiMagnifyPlusOutline,
  outside_city: mdiMapMarkerQuestionOutline,
  no_position: mdiMapMarkerOffOutline,
  offline: mdiWifiOff,
  loading: mdiTimerSand,
};

/** Why the view is empty, or may hold less than there is. */
export default function ViewNotes({home}: {home: HomeMap}) {
  const {view, locationProblem} = home;
  const city = home.city.data;
  const {openSystemSettings} = useDevice();
  const {layers, turn} = useLayers();
  const filtered = useThroughLayers(view.facilities);

  const actions: Partial<Record<EmptyReason, NoteAction>> = {
    layers_off: {title: 'Show all', onPress: () => turn(layers, true)},
    too_wide: {
      title: 'Street level',
      onPress: () => home.zoomTo(STREET_ZOOM),
    },
    outside_city: city && {
      title: `Go to ${city.name}`,
      onPress: () => home.moveTo({centre: city.centre, zoom: STREET_ZOOM}),
    },
  };
  const empty = emptyReason(filtered, view.coverage);
  const emptyText =
    empty &&
    [EMPTY_VIEW_WORDS[empty], hiddenWords(filtered.hidden, view.coverage)]
      .filter(Boolean)
      .join('. ');
  const partlySaved = view.coverage === 'offline' && empty !== 'offline';
  const offlineText = [
    view.showingSaved && empty !== 'offline' && SHOWING_SAVED_DATA,
    partlySaved && COVERAGE_WORDS.offline,
  ]
    .filter(Boolean)
    .join('. ');

  return (
    <>
      {locationProblem && (
        <ViewNote
          icon={mdiMapMarkerOffOutline}
          text={locationProblem}
          action={{
            title: 'Settings',
            label: 'Settings of the phone',
            onPress: openSystemSettings,
          }}
          onClose={home.dismissLocationProblem}
        />
      )}
      {offlineText ? <ViewNote icon={mdiWifiOff} text={offlineText} /> : null}
      {emptyText && (
        <ViewNote
          icon={ICONS[empty]}
          text={emptyText}
          action={actions[empty]}
        />
      )}
    </>
  );
}
