import {type Facility, facilityTypes} from '@navmap/core';
import {useNavigation} from '@react-navigation/native';

import PlaceFacilityRow from '@/components/PlaceFacilityRow';
import Section from '@/components/Section';
import Words from '@/components/Words';
import type {KnownPlace} from '@/hooks/usePlace';

const byTypeThenFloor = (a: Facility, b: Facility) =>
  facilityTypes.indexOf(a.type) - facilityTypes.indexOf(b.type) ||
  (a.floor ?? 0) - (b.floor ?? 0);

export default function FacilitiesSection({place}: {place: KnownPlace}) {
  const navigation = useNavigation();
  const listsDoors = place.entrances.length === 0;
  const facilities = place.facilities
    .filter(
      ({type, fromPlace}) => type !== 'entrance' || (listsDoors && !fromPlace),
    )
    .sort(byTypeThenFloor);
  return (
    <Section title="Facilities">
      {facilities.map(facility => (
        <PlaceFacilityRow
          key={facility.id}
          facility={facility}
          place={place}
          onGo={() =>
            navigation.navigate('RoutePreview', {
              placeId: place.id,
              facilityId: facility.id,
            })
          }
        />
      ))}
      {place.isPartial ? (
        <Words tone="muted" className="pt-2">
          Only part of this place is saved. The rest needs a connection.
        </Words>
      ) : (
        facilities.length === 0 && (
          <Words tone="muted">None are mapped. There may still be some.</Words>
        )
      )}
    </Section>
  );
}
