import {
  distanceM,
  isOwnLimit,
  type LatLng,
  type PlaceDetail,
  rankEntrances,
  REFUSAL_WORDS,
  refusalAdvice,
  type RouteRefusal,
  writtenDistance,
} from '@navmap/core';
import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';

import Announced from '@/components/Announced';
import Button from '@/components/Button';
import Heading from '@/components/Heading';
import Section from '@/components/Section';
import Words from '@/components/Words';
import {useEdition} from '@/hooks/useEdition';
import type {Goal, ScreenParameters, ScreenProps} from '@/navigation/screens';

import Destination from '../components/Destination';
import Offer from '../components/Offer';
import type {Start} from '../useRouteStart';

/** Why there is no route, and what has one. The traveller chooses: nothing is switched for them. */
export default function RefusalSection({
  refusal,
  asked,
  place,
  start,
  centre,
}: {
  refusal: RouteRefusal;
  asked: ScreenParameters['RoutePreview'];
  place: PlaceDetail | undefined;
  start: Start;
  centre: LatLng | undefined;
}) {
  const navigation = useNavigation<ScreenProps<'RoutePreview'>['navigation']>();
  const isBlind = useEdition() === 'blind';
  const title = REFUSAL_WORDS[refusal.code];
  const advice = refusalAdvice(refusal, start.origin);
  const offers = 'otherEntrances' in refusal ? refusal : undefined;
  const {cause, alternative, otherEntrances = []} = offers ?? {};
  const nearestPath = cause?.kind === 'start' && cause.nearestPath;
  const door = place?.entrances.find(
    ({id}) => 'entranceId' in asked && id === asked.entranceId,
  );
  const facility = place?.facilities.find(
    ({id}) => 'facilityId' in asked && id === asked.facilityId,
  );
  const wanted = facility ?? door ?? place;
  /** On top of this screen, so that Back returns to the choice. */
  const open = (goal: Goal) =>
    navigation.push('RoutePreview', {...goal, from: asked.from});
  return (
    <>
      <View className="gap-3 px-5">
        {place && (
          <Destination
            placeName={place.name}
            place={place}
            facility={facility}
            door={door}
          />
        )}
        <Announced text={advice ? `${title}. ${advice}` : title}>
          <Heading variant="title" tone="bad">
            {title}
          </Heading>
          {advice !== '' && <Words>{advice}</Words>}
        </Announced>
        {'canGoAnyway' in refusal &&
          refusal.canGoAnyway &&
          'placeId' in asked && (
            <Button
              title="Go to the door anyway"
              look="secondary"
              onPress={() => open({...asked, anyway: true})}
            />
          )}
        {isOwnLimit(cause, isBlind) && (
          <Button
            title="My needs"
            look="secondary"
            onPress={() => navigation.navigate('Settings', {section: 'needs'})}
          />
        )}
        {nearestPath && (
          <Button
            title="Show the route from that path"
            look="secondary"
            onPress={() => {
              const {lat, lng, floor} = nearestPath;
              navigation.setParams({
                from: {
                  name: 'the nearest usable path',
                  lat,
                  lng,
                  floor: floor ?? undefined,
                },
              });
            }}
          />
        )}
        {!offers &&
          refusal.code !== 'none_nearby' &&
          centre &&
          distanceM(centre, start.origin) > 0 && (
            <Button
              title="Start from the city centre"
              look="secondary"
              onPress={() =>
                navigation.setParams({
                  from: {name: 'the city centre', ...centre},
                })
              }
            />
          )}
      </View>
      {otherEntrances.length > 0 && (
        <Section title="Other entrances">
          {rankEntrances(otherEntrances, null).map(other => (
            <Offer
              key={other.id}
              entrance={other}
              place={place}
              onChoose={open}
            />
          ))}
        </Section>
      )}
      {alternative && (
        <Section
          title={
            alternative.facility ? 'The nearest other one' : 'Another building'
          }>
          <Offer
            {...alternative}
            heading={alternative.place.name}
            onChoose={open}
          />
          {wanted && (
            <Words variant="small" tone="muted" className="pt-2">
              {`${writtenDistance(distanceM(wanted, alternative.facility ?? alternative.entrance))} from the ${door ? 'door' : 'one'} you chose`}
            </Words>
          )}
        </Section>
      )}
    </>
  );
}
