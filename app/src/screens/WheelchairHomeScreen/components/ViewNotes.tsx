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
  noneInViewWords,
  SHOWING_SAVED_DATA,
} from '@navmap/core';

import {cameraShowing, STREET_ZOOM} from '@/components/map/camera';
import type {FacilitiesInView} from '@/components/map/useFacilitiesInView';
import {useDevice} from '@/device/useDevice';
import {useLayers} from '@/hooks/useLayers';
import {useThroughLayers} from '@/hooks/useThroughLayers';

import {nearestUsable} from '../useAround';
import type {HomeMap} from '../useHomeMap';
import ViewNote, {type NoteAction} from './ViewNote';

const ICONS: Record<EmptyReason, string> = {
  layers_off: mdiLayersOffOutline,
  none_in_view: mdiMapSearchOutline,
  too_wide: mdiMagnifyPlusOutline,
  outside_city: mdiMapMarkerQuestionOutline,
  no_position: mdiMapMarkerOffOutline,
  offline: mdiWifiOff,
  loading: mdiTimerSand,
};

/** Why the view is empty, or may hold less than there is. */
export default function ViewNotes({
  home,
  view,
}: {
  home: HomeMap;
  view: FacilitiesInView;
}) {
  const {locationProblem} = home;
  const city = home.city.data;
  const {openSystemSettings} = useDevice();
  const {layers, isOn, turn} = useLayers();
  const filtered = useThroughLayers(view.facilities);
  const empty = emptyReason(filtered, view.coverage);
  const inReach = useThroughLayers(home.around.inReach);
  const {origin} = home.around;
  const nearest =
    empty === 'none_in_view' && origin
      ? nearestUsable(inReach.shown, origin)
      : null;

  const actions: Partial<Record<EmptyReason, NoteAction>> = {
    layers_off: {title: 'Show all', onPress: () => turn(layers, true)},
    none_in_view:
      nearest && origin
        ? {
            title: 'Show it',
            onPress: () =>
              home.moveTo(cameraShowing([origin, nearest.facility], home.size)),
          }
        : {
            title: 'Look wider',
            onPress: () => home.zoomTo((home.camera?.zoom ?? STREET_ZOOM) - 1),
          },
    too_wide: {
      title: 'Street level',
      onPress: () => home.zoomTo(STREET_ZOOM),
    },
    outside_city: city && {
      title: `Go to ${city.name}`,
      onPress: () => home.moveTo({centre: city.centre, zoom: STREET_ZOOM}),
    },
  };
  const emptyText =
    empty === 'none_in_view'
      ? noneInViewWords(layers.filter(isOn), nearest?.awayM ?? null)
      : empty &&
        [
          EMPTY_VIEW_WORDS[empty],
          empty === 'layers_off' && hiddenWords(filtered.hidden, view.coverage),
        ]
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
      {empty && emptyText && (
        <ViewNote
          icon={ICONS[empty]}
          text={emptyText}
          action={actions[empty]}
        />
      )}
    </>
  );
}
