import {mdiMagnify} from '@mdi/js';
import {
  LIMITS,
  NO_MATCHING_PLACES,
  placeCountWords,
  SHOWING_SAVED_DATA,
} from '@navmap/core';
import {useEffect, useRef, useState} from 'react';
import {type ScrollView, View} from 'react-native';

import Button from '@/components/Button';
import EmptyState from '@/components/EmptyState';
import Failure from '@/components/Failure';
import Heading from '@/components/Heading';
import Loading from '@/components/Loading';
import Page from '@/components/Page';
import SpokenNotice from '@/components/SpokenNotice';
import Words from '@/components/Words';
import {useOnLeave} from '@/hooks/useOnLeave';
import {usePosition} from '@/hooks/usePosition';
import {useBlindSpoken} from '@/hooks/useSpoken';

import {EVERYTHING} from './categories';
import CategoryFilter from './components/CategoryFilter';
import ResultRow from './components/ResultRow';
import SearchBar from './components/SearchBar';
import {usePlaceSearch} from './usePlaceSearch';

export default function SearchScreen() {
  const [text, setText] = useState('');
  const [category, setCategory] = useState(EVERYTHING);
  const {position} = usePosition('ambient');
  const {places, error, retry, outdated} = usePlaceSearch(
    text,
    category.id,
    position,
  );
  // The field takes the focus on arrival, but not on the way back from a place.
  const [wasLeft, setWasLeft] = useState(false);
  useOnLeave(() => setWasLeft(true));
  const page = useRef<ScrollView>(null);
  useEffect(() => page.current?.scrollTo({y: 0, animated: false}), [text]);

  const typed = text.trim() !== '';
  const count = places && !error && !outdated ? places.length : null;
  const found = count ? placeCountWords(count, LIMITS.searchResults) : null;
  useBlindSpoken(
    (typed || category.id) && (count === 0 ? NO_MATCHING_PLACES : found),
    'search',
  );
  const around = position ? 'Nearby' : 'In the city centre';
  const asked = outdated ? 'Searching' : (found ?? 'Results');

  return (
    <Page
      title="Find a place"
      takesFocus={wasLeft}
      scrollRef={page}
      header={<SearchBar text={text} onChange={setText} />}>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1 px-5 pt-3">
        <Heading level={1}>{typed || error ? asked : around}</Heading>
        <CategoryFilter category={category} onChange={setCategory} />
      </View>
      {!places && <Loading label="Looking for places" />}
      {places && places.length > 0 && (
        <View className="px-5">
          {error && <SpokenNotice text={SHOWING_SAVED_DATA} className="mt-3" />}
          {category.id && category.id !== 'place' && (
            <Words variant="small" tone="muted" className="pt-2">
              {`The access given is the place's. Open it for its ${category.name.toLowerCase()}.`}
            </Words>
          )}
          {places.map(place => (
            <ResultRow key={place.id} place={place} from={position} />
          ))}
        </View>
      )}
      {error && <Failure error={error} onRetry={retry} />}
      {places?.length === 0 && !error && (
        <EmptyState
          icon={mdiMagnify}
          title={NO_MATCHING_PLACES}
          text={
            category.id
              ? `The filter is set to ${category.name}.`
              : 'Try fewer words, or a kind of place such as pharmacy.'
          }>
          {category.id && (
            <Button
              title="Clear filter"
              look="secondary"
              onPress={() => setCategory(EVERYTHING)}
            />
          )}
        </EmptyState>
      )}
    </Page>
  );
}
