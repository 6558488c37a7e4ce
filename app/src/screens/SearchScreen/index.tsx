import {
  mdiCheckboxBlankOutline,
  mdiCheckboxMarked,
  mdiCrosshairsGps,
  mdiFormatListBulleted,
  mdiMapOutline,
} from '@mdi/js';
import {
  type FoundPlace,
  LIMITS,
  missingHouseWords,
  NO_MATCHING_PLACES,
  NO_SAVED_MATCHES,
  placeCountWords,
  SHOWING_SAVED_DATA,
} from '@navmap/core';
import {StackActions} from '@react-navigation/native';
import {useEffect, useRef, useState} from 'react';
import {Keyboard, type ScrollView, View} from 'react-native';

import Failure from '@/components/Failure';
import Heading from '@/components/Heading';
import IconButton from '@/components/IconButton';
import Loading from '@/components/Loading';
import Page from '@/components/Page';
import Row from '@/components/Row';
import RowIcon from '@/components/RowIcon';
import SpokenNotice from '@/components/SpokenNotice';
import {useEdition} from '@/hooks/useEdition';
import {useOnLeave} from '@/hooks/useOnLeave';
import {useBlindSpoken} from '@/hooks/useSpoken';
import {useSteadyPosition} from '@/hooks/useSteadyPosition';
import type {ScreenProps, StartPlace} from '@/navigation/screens';

import {filterNames, NO_FILTERS} from './categories';
import CategoryFilter from './components/CategoryFilter';
import Chip from './components/Chip';
import KindChips from './components/KindChips';
import NoResults from './components/NoResults';
import RecentPlaces from './components/RecentPlaces';
import ResultRow from './components/ResultRow';
import ResultsMap from './components/ResultsMap';
import SearchBar from './components/SearchBar';
import {usePlaceSearch} from './usePlaceSearch';
import {useRecentPlaces} from './useRecentPlaces';

export default function SearchScreen({
  navigation,
  route,
}: ScreenProps<'Search'>) {
  const picksStart = route.params?.picksStart;
  const isSighted = useEdition() === 'wheelchair';
  const [text, setText] = useState('');
  const [filters, setFilters] = useState(NO_FILTERS);
  const [wantsMap, setWantsMap] = useState(false);
  const {position} = useSteadyPosition();
  const {places, missingHouse, usesSaved, error, retry, outdated} =
    usePlaceSearch(text, filters, position);
  const recent = useRecentPlaces();
  // The field takes the focus on arrival, but not on the way back from a place.
  const [wasLeft, setWasLeft] = useState(false);
  useOnLeave(() => setWasLeft(true));
  const page = useRef<ScrollView>(null);
  useEffect(() => page.current?.scrollTo({y: 0, animated: false}), [text]);

  const {category, accessibleOnly} = filters;
  const typed = text.trim() !== '';
  const asks = typed || filterNames(filters) !== '';
  const hasPlaces = places !== undefined && places.length > 0;
  const isEmpty = places?.length === 0 && !error && !usesSaved;
  const found = hasPlaces
    ? placeCountWords(places.length, LIMITS.searchResults)
    : usesSaved
      ? NO_SAVED_MATCHES
      : null;
  useBlindSpoken(
    asks && !outdated ? (isEmpty ? NO_MATCHING_PLACES : found) : null,
    'search',
  );
  const around = usesSaved
    ? 'Saved places'
    : position
      ? 'Nearby'
      : 'In the city centre';
  const settled = typed ? (found ?? 'Results') : around;
  const heading = outdated ? 'Searching' : settled;
  const showsMap = wantsMap && hasPlaces;
  const suggests = !asks && !showsMap;
  const shownRecent = suggests ? recent.places : [];

  const startFrom = (from: StartPlace | null) =>
    navigation.dispatch(
      StackActions.popTo('RoutePreview', {from}, {merge: true}),
    );
  function open(place: FoundPlace) {
    Keyboard.dismiss();
    recent.remember(place);
    const {id, name, lat, lng, floor, facility} = place;
    if (picksStart) {
      startFrom({name, lat, lng, floor});
    } else {
      // With text typed, a filter only narrows the list: she is going to the place.
      const facilityId = typed && category.id ? undefined : facility?.id;
      navigation.navigate('PlaceDetail', {placeId: id, facilityId});
    }
  }

  return (
    <Page
      title={picksStart ? 'Choose a start' : 'Find a place'}
      takesFocus={wasLeft}
      scrollRef={page}
      header={
        <SearchBar
          text={text}
          placeholder={picksStart ? 'Start from' : 'Find a place'}
          onChange={setText}>
          {isSighted && (
            <IconButton
              label={wantsMap ? 'List view' : 'Map view'}
              icon={wantsMap ? mdiFormatListBulleted : mdiMapOutline}
              onPress={() => {
                Keyboard.dismiss();
                setWantsMap(!wantsMap);
              }}
            />
          )}
        </SearchBar>
      }>
      {picksStart && suggests && (
        <Row
          title="My position"
          leading={<RowIcon path={mdiCrosshairsGps} />}
          className="mx-5"
          onPress={() => startFrom(null)}
        />
      )}
      <View className="flex-row flex-wrap gap-2 px-5 pt-3">
        {isSighted && !picksStart && (
          <Chip
            role="checkbox"
            label="Accessible only"
            title="Accessible only"
            hint="Places marked accessible or limited"
            checked={accessibleOnly}
            icon={accessibleOnly ? mdiCheckboxMarked : mdiCheckboxBlankOutline}
            look={accessibleOnly ? 'chosen' : 'plain'}
            onPress={() =>
              setFilters({...filters, accessibleOnly: !accessibleOnly})
            }
          />
        )}
        <CategoryFilter
          category={category}
          onChange={next => setFilters({...filters, category: next})}
        />
      </View>
      {suggests && (
        <KindChips
          onPick={word => {
            Keyboard.dismiss();
            setText(word);
          }}
        />
      )}
      {shownRecent.length > 0 && (
        <RecentPlaces
          places={shownRecent}
          from={position}
          onOpen={open}
          onClear={recent.clear}
        />
      )}
      <View className="gap-2 px-5 pb-1 pt-4">
        <Heading level={1}>{heading}</Heading>
        {usesSaved && hasPlaces && <SpokenNotice text={SHOWING_SAVED_DATA} />}
        {missingHouse && !outdated && (
          <SpokenNotice kind="caution" text={missingHouseWords(missingHouse)} />
        )}
      </View>
      {(!places || (!hasPlaces && usesSaved && !error)) && (
        <Loading label="Looking for places" />
      )}
      {showsMap ? (
        <View className="-mb-6 mt-1 min-h-64 grow">
          <ResultsMap
            key={places.map(({id}) => id).join()}
            places={places}
            traveller={position}
            onOpen={open}
          />
        </View>
      ) : (
        <View className="px-5">
          {places
            ?.filter(place => !shownRecent.some(({id}) => id === place.id))
            .map(place => (
              <ResultRow
                key={place.id}
                place={place}
                from={position}
                onOpen={open}
              />
            ))}
        </View>
      )}
      {error && <Failure error={error} onRetry={retry} />}
      {isEmpty && (
        <NoResults filters={filters} onClear={() => setFilters(NO_FILTERS)} />
      )}
    </Page>
  );
}
