import type {
  Access,
  Facility,
  NamedFacility,
  RoadCrossing,
  SurroundingPlace,
  SurroundingsAnswer,
} from '../contract';
import {type PlaceGroup, placeGroupOf} from './placeKinds';

type PlaceLandmark = SurroundingPlace & {type: PlaceGroup};
type FacilityLandmark = NamedFacility & {yieldsTo?: PlaceGroup};
type CrossingLandmark = RoadCrossing & {type: 'crossing'; floor: null};

/** Anything that a layer can tell of. */
export type Landmark = PlaceLandmark | FacilityLandmark | CrossingLandmark;

export const isPlace = (landmark: Landmark): landmark is PlaceLandmark =>
  'category' in landmark;

/** A place and one of its facilities may share an OSM id. */
export const landmarkKey = ({type, id}: Landmark) => `${type} ${id}`;

/** A facility is no more usable than the way to it. */
export const usableAccess = (
  facility: Pick<Facility, 'access' | 'wayInNotAccessible'>,
): Access => (facility.wayInNotAccessible ? 'no' : facility.access);

/** What the blind edition's layers choose from. Of a place's mapped doors only the best is kept, and it yields to the place. */
export function landmarksOf(
  facilities: readonly NamedFacility[],
  {places, crossings}: SurroundingsAnswer,
): Landmark[] {
  const placeOfId = new Map(places.map(place => [place.id, place]));
  const doorOfPlace = new Map<string, FacilityLandmark>();
  const others: NamedFacility[] = [];
  for (const facility of facilities) {
    const place = placeOfId.get(facility.placeId);
    if (facility.type !== 'entrance') {
      others.push(facility);
    } else if (
      !facility.approximate &&
      (!doorOfPlace.has(facility.placeId) || facility.id === place?.entranceId)
    ) {
      doorOfPlace.set(facility.placeId, {
        ...facility,
        yieldsTo: place && placeGroupOf(place.category),
      });
    }
  }
  return [
    ...places.map(place => ({...place, type: placeGroupOf(place.category)})),
    ...doorOfPlace.values(),
    ...others,
    ...crossings.map(one => ({...one, type: 'crossing', floor: null}) as const),
  ];
}
