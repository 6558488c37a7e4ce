import {mdiMapMarkerRemoveOutline} from '@mdi/js';
import {
  distanceM,
  type Entrance,
  type Place,
  type PlaceDetail,
  rankEntrances,
  REFUSAL_TITLES,
  refusalAdvice,
  type RouteRefusal,
  writtenDistance,
} from '@navmap/core';

import Announced from '@/components/Announced';
import Button from '@/components/Button';
import DoorFacts, {doorLabel} from '@/components/DoorFacts';
import EmptyState from '@/components/EmptyState';
import Row from '@/components/Row';
import Section from '@/components/Section';
import {useEdition} from '@/hooks/useEdition';

/** Why there is no route, and the doors that have one. The traveller chooses: nothing is switched for them. */
export default function RefusalSection({
  refusal,
  place,
  entranceId,
  onChoose,
  onStartAtCentre,
}: {
  refusal: RouteRefusal;
  place: PlaceDetail | undefined;
  entranceId: string;
  onChoose: (door: {placeId: string; entranceId: string}) => void;
  onStartAtCentre?: () => void;
}) {
  const edition = useEdition();
  const title = REFUSAL_TITLES[refusal.code];
  const wanted = place?.entrances.find(({id}) => id === entranceId);
  const isAboutDoor = 'otherEntrances' in refusal;
  const others = isAboutDoor ? rankEntrances(refusal.otherEntrances, null) : [];
  const alternative = 'alternative' in refusal ? refusal.alternative : null;
  const advice = isAboutDoor ? refusalAdvice(refusal) : refusal.message;

  const offer = (door: Entrance, of: Place | undefined, where?: string) => (
    <Row
      key={door.id}
      title={where ?? door.name}
      detail={where && door.name}
      label={[where, doorLabel(door, of, edition)].filter(Boolean).join(', ')}
      onPress={() => onChoose({placeId: door.placeId, entranceId: door.id})}>
      <DoorFacts door={door} place={of} />
    </Row>
  );
  return (
    <>
      <Announced text={`${title}. ${advice}`}>
        <EmptyState
          icon={mdiMapMarkerRemoveOutline}
          title={title}
          text={
            isAboutDoor && place && wanted
              ? `To ${place.name}, ${wanted.name}.\n${advice}`
              : advice
          }>
          {!isAboutDoor && onStartAtCentre && (
            <Button
              title="Start from the city centre"
              look="secondary"
              onPress={onStartAtCentre}
            />
          )}
        </EmptyState>
      </Announced>
      {others.length > 0 && (
        <Section title="Other entrances">
          {others.map(door => offer(door, place))}
        </Section>
      )}
      {alternative && (
        <Section title="Another building nearby">
          {offer(
            alternative.entrance,
            alternative.place,
            wanted
              ? `${alternative.place.name}, ${writtenDistance(distanceM(wanted, alternative.entrance))} from it`
              : alternative.place.name,
          )}
        </Section>
      )}
    </>
  );
}
