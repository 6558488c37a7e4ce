import {
  distanceM,
  type PlaceDetail,
  rankEntrances,
  REFUSAL_WORDS,
  refusalAdvice,
  type RouteRefusal,
  writtenDistance,
} from '@navmap/core';
import {View} from 'react-native';

import Announced from '@/components/Announced';
import Button from '@/components/Button';
import Heading from '@/components/Heading';
import Section from '@/components/Section';
import Words from '@/components/Words';

import Destination from '../components/Destination';
import DoorOffer from '../components/DoorOffer';

/** Why there is no route, and the doors that have one. The traveller chooses: nothing is switched for them. */
export default function RefusalSection({
  refusal,
  place,
  entranceId,
  onStartAtCentre,
}: {
  refusal: RouteRefusal;
  place: PlaceDetail | undefined;
  entranceId: string | undefined;
  onStartAtCentre?: () => void;
}) {
  const title = REFUSAL_WORDS[refusal.code];
  const wanted = place?.entrances.find(({id}) => id === entranceId);
  const isAboutDoor = 'otherEntrances' in refusal;
  const others = isAboutDoor ? rankEntrances(refusal.otherEntrances, null) : [];
  const alternative = 'alternative' in refusal ? refusal.alternative : null;
  const advice = isAboutDoor ? refusalAdvice(refusal) : null;
  const gap =
    wanted &&
    alternative &&
    writtenDistance(distanceM(wanted, alternative.entrance));
  return (
    <>
      <View className="gap-3 border-b-8 border-field px-5 pb-5">
        <Announced text={advice ? `${title}. ${advice}` : title}>
          <Heading variant="title" tone="bad">
            {title}
          </Heading>
          {advice && <Words tone="muted">{advice}</Words>}
        </Announced>
        {place && wanted && (
          <Destination placeName={place.name} door={wanted} place={place} />
        )}
        {!isAboutDoor && onStartAtCentre && (
          <Button
            title="Start from the city centre"
            look="secondary"
            onPress={onStartAtCentre}
          />
        )}
      </View>
      {others.length > 0 && (
        <Section title="Other entrances">
          {others.map(door => (
            <DoorOffer key={door.id} door={door} place={place} />
          ))}
        </Section>
      )}
      {alternative && (
        <Section title="Another building">
          <DoorOffer
            door={alternative.entrance}
            place={alternative.place}
            heading={alternative.place.name}
          />
          {gap && (
            <Words variant="small" tone="muted" className="pt-2">
              {`${gap} from the door you chose`}
            </Words>
          )}
        </Section>
      )}
    </>
  );
}
