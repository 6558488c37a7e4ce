import {mdiMessageAlertOutline, mdiNavigationVariant} from '@mdi/js';
import {hasDoors, isHouseOrStreet, SHOWING_SAVED_DATA} from '@navmap/core';
import {useState} from 'react';

import Button from '@/components/Button';
import Failure from '@/components/Failure';
import Loading from '@/components/Loading';
import Page from '@/components/Page';
import SpokenNotice from '@/components/SpokenNotice';
import {useEdition} from '@/hooks/useEdition';
import {usePlace} from '@/hooks/usePlace';
import {usePosition} from '@/hooks/usePosition';
import type {ScreenProps} from '@/navigation/screens';

import EntranceChooser from './components/EntranceChooser';
import FavouriteStar from './components/FavouriteStar';
import AccessSection from './sections/AccessSection';
import ContactSection from './sections/ContactSection';
import EntrancesSection from './sections/EntrancesSection';
import FacilitiesSection from './sections/FacilitiesSection';
import IntroSection from './sections/IntroSection';

export default function PlaceDetailScreen({
  navigation,
  route,
}: ScreenProps<'PlaceDetail'>) {
  const {placeId, facilityId} = route.params;
  const {data: place, error, showingSaved, refetch} = usePlace(placeId);
  const edition = useEdition();
  const {position} = usePosition('ambient');
  const [choosing, setChoosing] = useState(false);

  if (!place) {
    return (
      <Page title="Place">
        {error ? (
          <Failure error={error} onRetry={refetch} />
        ) : (
          <Loading label="Loading the place" />
        )}
      </Page>
    );
  }
  const opened = place.standalone
    ? place.facilities.at(0)
    : place.facilities.find(({id}) => id === facilityId);
  const isPremises = hasDoors(place) && !isHouseOrStreet(place);
  const go = (
    <Button
      title="Go"
      icon={mdiNavigationVariant}
      onPress={() =>
        place.entrances.length > 0
          ? setChoosing(true)
          : navigation.navigate(
              'RoutePreview',
              opened ? {placeId, facilityId: opened.id} : {placeId},
            )
      }
    />
  );
  return (
    <Page
      title={place.name}
      showsTitle={false}
      footer={
        edition === 'blind' ? (
          <FavouriteStar place={place}>{go}</FavouriteStar>
        ) : (
          go
        )
      }>
      {showingSaved && (
        <SpokenNotice text={SHOWING_SAVED_DATA} className="mx-5 mb-3" />
      )}
      <IntroSection place={place} from={position} opened={opened} />
      <ContactSection place={place} refresh={refetch} />
      {isPremises && !place.isPartial && <AccessSection place={place} />}
      {hasDoors(place) && place.entrances.length > 0 && (
        <EntrancesSection place={place} />
      )}
      {(isPremises ||
        place.facilities.some(({type}) => type !== 'entrance')) && (
        <FacilitiesSection place={place} />
      )}
      <Button
        title="Feedback on this place"
        icon={mdiMessageAlertOutline}
        look="plain"
        className="mx-5 mt-6"
        onPress={() =>
          navigation.navigate('Feedback', {
            place: {id: placeId, name: place.name},
          })
        }
      />
      {choosing && (
        <EntranceChooser
          place={place}
          position={position}
          askedFor={opened}
          onClose={() => setChoosing(false)}
          onChoose={goal => {
            setChoosing(false);
            navigation.navigate('RoutePreview', goal);
          }}
        />
      )}
    </Page>
  );
}
