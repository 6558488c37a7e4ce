import type {Tags} from '../extract';
import {isBuilding} from '../indexed/IndexedMap';
import {oneLine} from '../notes';
import {isLift, isOutOfUse, isPrivate} from '../vocabulary';

const any = (values: string) =>
  new RegExp(`^(${values.trim().split(/\s+/).join('|')})$`);

/** Street furniture and the like: often named, never a destination. Toilets and bays are facilities. */
const NOT_PLACES = any(`
  no vacant toilets parking_space parking_entrance reception_desk help_desk bench waste_basket
  waste_disposal recycling vending_machine bicycle_parking motorcycle_parking bicycle_rental
  bicycle_repair_station car_sharing charging_station clock drinking_water shelter post_box telephone
  grit_bin bbq shower photo_booth elevator artwork information camp_pitch outdoor_seating picnic_table
  fitness_station`);

/** Their doors are house doors, or nobody's. */
const NOT_PUBLIC_BUILDINGS = any(`
  house detached semidetached_house terrace bungalow residential apartments garage garages shed hut
  service construction greenhouse bunker transformer_tower toilets`);

/** Worth finding even with no name. */
const NAMELESS = new Map([
  ['pharmacy', 'Pharmacy'],
  ['post_office', 'Post office'],
  ['police', 'Police'],
  ['hospital', 'Hospital'],
  ['library', 'Library'],
  ['supermarket', 'Supermarket'],
  ['cafe', 'Café'],
  ['restaurant', 'Restaurant'],
  ['cinema', 'Cinema'],
  ['doctors', 'Doctor'],
  ['taxi', 'Taxi rank'],
]);

export const isStation = (tags: Tags) =>
  tags.railway === 'station' ||
  tags.railway === 'halt' ||
  tags.public_transport === 'station';

export const isInformationOffice = (tags: Tags) =>
  tags.tourism === 'information' &&
  /^(office|visitor_centre)$/.test(tags.information ?? '');

/** In order of how well each says what the place is for. */
const USE_KEYS = [
  'amenity',
  'shop',
  'healthcare',
  'tourism',
  'leisure',
  'craft',
  'office',
  'university',
];

/** What a place is used for, if its tags say more than that it is a building. */
export function useOf(tags: Tags): string | undefined {
  for (const key of USE_KEYS) {
    const value = tags[key]?.split(';')[0].trim().toLowerCase();
    if (value && !NOT_PLACES.test(value)) {
      const isVague =
        value === 'yes' || (key === 'office' && value !== 'government');
      return isVague ? key : value.replace(/\s+/g, '_');
    }
  }
  if (isInformationOffice(tags)) {
    return 'information';
  }
  if (isStation(tags)) {
    return 'station';
  }
  if (/^(castle|monument|city_gate|ruins)$/.test(tags.historic ?? '')) {
    return tags.historic;
  }
  return tags.place === 'square' ? 'square' : undefined;
}

function buildingCategory(tags: Tags): string | undefined {
  const {building = ''} = tags;
  const isPublic =
    isBuilding(tags) &&
    !NOT_PUBLIC_BUILDINGS.test(building) &&
    tags.amenity !== 'toilets' &&
    // A building "named" 3 or B is only labelled.
    /\p{L}.*\p{L}/u.test(tags.name ?? '');
  if (!isPublic) {
    return undefined;
  }
  return building === 'yes' ? 'building' : building.toLowerCase();
}

/** The name and category of what is a place, else undefined. */
export function identityOf(tags: Tags) {
  const category = useOf(tags) ?? buildingCategory(tags);
  // A private firm is still somewhere to go; a private garden or car park is not.
  const isPrivateGround =
    isPrivate(tags) && (tags.leisure !== undefined || category === 'parking');
  if (!category || isPrivateGround || isOutOfUse(tags) || isLift(tags)) {
    return undefined;
  }
  const name = oneLine(tags.name ?? tags['name:en'] ?? '');
  if (category === 'atm') {
    // Its name is its bank's, and it must not be taken for the branch.
    const bank = name || (tags.brand ?? tags.operator);
    return {category, name: bank ? `Cash machine, ${bank}` : 'Cash machine'};
  }
  const found = name || (tags.brand ?? NAMELESS.get(category));
  return found ? {category, name: found} : undefined;
}
