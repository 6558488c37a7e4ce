/** The blind edition's layers of places. */
export type PlaceGroup = 'food' | 'shops' | 'services' | 'stops' | 'other';

/** Kinds of place that look alike on the map, each with its layer and its categories. */
const KINDS = {
  restaurant: ['food', 'restaurant fast_food food_court canteen'],
  cafe: ['food', 'cafe ice_cream'],
  bar: ['food', 'bar pub biergarten'],
  groceries: [
    'shops',
    `supermarket convenience grocery greengrocer bakery pastry butcher deli cheese dairy seafood
    health_food frozen_food confectionery chocolate tea coffee beverages alcohol wine marketplace`,
  ],
  clothes: [
    'shops',
    'clothes boutique shoes bag leather fashion_accessories jewelry jeweller watches second_hand',
  ],
  shop: [
    'shops',
    `shop mall department_store variety_store general retail kiosk newsagent tobacco e-cigarette lottery
    books stationery gift party toys games video_games video music musical_instrument art antiques
    collector frame craft fabric sewing wool florist garden_centre pet baby_goods charity erotic chemist
    cosmetics perfumery hairdresser_supply furniture bed carpet kitchen houseware interior_decoration
    lighting curtain appliance doityourself hardware paint electrical electronics hifi computer camera
    photo mobile_phone telecommunication sports outdoor bicycle car car_parts motorcycle ticket`,
  ],
  pharmacy: ['services', 'pharmacy'],
  health: [
    'services',
    `hospital clinic doctors doctor dentist healthcare centre laboratory physiotherapist psychotherapist
    occupational_therapist speech_therapist podiatrist midwife alternative rehabilitation blood_donation
    optician optometrist hearing_aids medical_supply nursing_home veterinary`,
  ],
  money: ['services', 'bank atm bureau_de_change money_transfer pawnbroker'],
  post: ['services', 'post_office parcel_locker'],
  care: ['services', 'hairdresser beauty massage tattoo tanning_salon'],
  authority: [
    'services',
    'government townhall courthouse police embassy social_facility information',
  ],
  service: [
    'services',
    `laundry dry_cleaning tailor shoemaker locksmith key_cutter copyshop photographer travel_agency
    funeral_directors electronics_repair car_repair car_rental car_wash fuel`,
  ],
  library: ['services', 'library'],
  station: ['stops', 'station train_station tram_stop'],
  stop: ['stops', 'bus_stop bus_station ferry_terminal taxi'],
  hotel: ['other', 'hotel hostel guest_house motel'],
  culture: ['other', 'museum gallery theatre cinema arts_centre castle'],
  worship: [
    'other',
    'place_of_worship church cathedral chapel mosque synagogue temple',
  ],
  school: [
    'other',
    'school kindergarten college university institute lecture_hall language_school music_school',
  ],
  park: ['other', 'park garden playground'],
  sport: ['other', 'sports_centre fitness_centre swimming_pool stadium'],
  other: ['other', ''],
} as const satisfies Record<string, [PlaceGroup, string]>;

export type PlaceKind = keyof typeof KINDS;

const KIND_OF_CATEGORY = new Map(
  (Object.keys(KINDS) as PlaceKind[]).flatMap(kind =>
    KINDS[kind][1].split(/\s+/).map(category => [category, kind] as const),
  ),
);

/** Mappers invent categories, and one that is not known here is still a place. */
export const placeKindOf = (category: string): PlaceKind =>
  KIND_OF_CATEGORY.get(category) ?? 'other';

export const placeGroupOf = (category: string): PlaceGroup =>
  KINDS[placeKindOf(category)][0];
