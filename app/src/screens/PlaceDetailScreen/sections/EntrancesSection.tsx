import {doorTitle, type PlaceDetail, rankEntrances} from '@navmap/core';

import DoorFacts from '@/components/DoorFacts';
import Row from '@/components/Row';
import RowIcon from '@/components/RowIcon';
import Section from '@/components/Section';
import {FACILITY_ICONS} from '@/constant/facilityIcons';

export default function EntrancesSection({place}: {place: PlaceDetail}) {
  return (
    <Section title="Entrances">
      {rankEntrances(place.entrances, null).map(door => (
        <Row
          key={door.id}
          title={doorTitle(door, place)}
          leading={<RowIcon path={FACILITY_ICONS.entrance} />}>
          <DoorFacts door={door} place={place} />
        </Row>
      ))}
    </Section>
  );
}
