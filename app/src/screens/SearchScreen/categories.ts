import {type Edition, type FacilityType, layersOf} from '@navmap/core';

export interface Category {
  id?: FacilityType | 'place';
  name: string;
}

export const EVERYTHING: Category = {name: 'Everything'};

/** The kinds of facility that an edition has, whichever layers are on. */
export function categoriesOf(edition: Edition): Category[] {
  return [
    EVERYTHING,
    {id: 'place', name: 'Places'},
    ...layersOf(edition).map(({type, name}) => ({
      id: type,
      // The search also finds doors of unknown access.
      name: type === 'entrance' ? 'Entrances' : name,
    })),
  ];
}
