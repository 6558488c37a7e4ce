import {type Facility, facilityTypes, type PlaceDetail} from '@navmap/core';

import PlaceFacilityRow from '@/components/PlaceFacilityRow';
import Section from '@/components/Section';
import Words from '@/components/Words';

const byTypeThenFloor = (a: Facility, b: Facility) =>
  facilityTypes.indexOf(a.type) - facilityTypes.indexOf(b.type) ||
  (a.floor ?? 0) - (b.floor ?? 0);

export default function FacilitiesSection({place}: {place: PlaceDetail}) {
  const facilities = place.facilities
    .filter(({type}) => type !== 'entrance')
    .sort(byTypeThenFloor);
  return (
    <Section title="Facilities">
      {facilities.length === 0 && (
        <Words tone="muted">None are mapped. There may still be some.</Words>
      )}
      {facilities.map(facility => (
        <PlaceFacilityRow key={facility.id} facility={facility} place={place} />
      ))}
    </Section>
  );
}
