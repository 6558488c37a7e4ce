import {type Edition, type FacilityType, facilityLayersOf} from '@navmap/core';

export interface Category {
  id?: FacilityType | 'place';
  name: string;
}

const EVERYTHING: Category = {name: 'Everything'};

/** The kinds of facility that an edition has, whichever layers are on. */
export function categoriesOf(edition: Edition): Category[] {
  return [
    EVERYTHING,
    {id: 'place', name: 'Places'},
    ...facilityLayersOf(edition).map(({type, name}) => ({
      id: type,
      // The search also finds doors of unknown access.
      name: type === 'entrance' ? 'Entrances' : name,
    })),
  ];
}

export interface Filters {
  category: Category;
  accessibleOnly: boolean;
}

export const NO_FILTERS: Filters = {
  category: EVERYTHING,
  accessibleOnly: false,
};

/** "Toilets, Accessible only". Empty with no filter. */
export const filterNames = ({category, accessibleOnly}: Filters) =>
  [category.id && category.name, accessibleOnly && 'Accessible only']
    .filter(Boolean)
    .join(', ');
