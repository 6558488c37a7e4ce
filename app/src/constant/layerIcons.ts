import {
  mdiBank,
  mdiBasket,
  mdiBed,
  mdiBookOpenVariant,
  mdiBus,
  mdiCash,
  mdiCoffee,
  mdiContentCut,
  mdiDramaMasks,
  mdiDumbbell,
  mdiEmail,
  mdiGlassMugVariant,
  mdiHandsPray,
  mdiMapMarker,
  mdiMedicalBag,
  mdiPill,
  mdiSchool,
  mdiShopping,
  mdiSilverwareForkKnife,
  mdiTrain,
  mdiTree,
  mdiTshirtCrew,
  mdiWalk,
  mdiWrench,
} from '@mdi/js';
import {type LayerType, type PlaceKind, placeKindOf} from '@navmap/core';

import {FACILITY_ICONS} from './facilityIcons';

const PLACE_ICONS: Record<PlaceKind, string> = {
  restaurant: mdiSilverwareForkKnife,
  cafe: mdiCoffee,
  bar: mdiGlassMugVariant,
  groceries: mdiBasket,
  clothes: mdiTshirtCrew,
  shop: mdiShopping,
  pharmacy: mdiPill,
  health: mdiMedicalBag,
  money: mdiCash,
  post: mdiEmail,
  care: mdiContentCut,
  authority: mdiBank,
  service: mdiWrench,
  library: mdiBookOpenVariant,
  station: mdiTrain,
  stop: mdiBus,
  hotel: mdiBed,
  culture: mdiDramaMasks,
  worship: mdiHandsPray,
  school: mdiSchool,
  park: mdiTree,
  sport: mdiDumbbell,
  other: mdiMapMarker,
};

export const placeIcon = (category: string) =>
  PLACE_ICONS[placeKindOf(category)];

export const LAYER_ICONS: Record<LayerType, string> = {
  ...FACILITY_ICONS,
  crossing: mdiWalk,
  food: PLACE_ICONS.restaurant,
  shops: PLACE_ICONS.shop,
  services: PLACE_ICONS.health,
  stops: PLACE_ICONS.stop,
  other: PLACE_ICONS.other,
};
