import {moved} from '@navmap/core';

import {createDirectory} from '../createDirectory';
import {withPlaceAccess} from '../withPlaceAccess';

export const HERE = {lat: 50.7766, lng: 6.0837};
export const east = (metres: number) => moved(HERE, 90, metres);

const record = (fields: any) => ({
  ...HERE,
  access: 'unknown',
  accessible: fields.access === 'yes',
  ...fields,
});

export const place = (id: string, name: string, fields = {}) =>
  record({
    id,
    name,
    address: '',
    category: 'shop',
    buildingId: null,
    standalone: false,
    ...fields,
  });

export const door = (id: string, placeId: string, fields = {}) =>
  record({id, placeId, floor: 0, approximate: false, note: '', ...fields});

/** With no position, it stands where its place does. */
export const facility = (
  id: string,
  placeId: string,
  type: string,
  fields = {},
) =>
  record({
    id,
    placeId,
    type,
    lat: undefined,
    editions: ['blind', 'wheelchair'],
    ...fields,
  });

export const directoryOf = (records: any, options = {}) =>
  createDirectory(
    withPlaceAccess({
      places: [],
      entrances: [],
      facilities: [],
      beacons: [],
      crossings: [],
      closures: [],
      indoorMaps: [],
      ...records,
      facilities: (records.facilities ?? []).map(one => {
        const {lat, lng} = one.lat
          ? one
          : records.places.find(({id}) => id === one.placeId);
        return {...one, lat, lng};
      }),
    }),
    HERE,
    options,
  );

export const ids = (records: {id: string}[]) => records.map(({id}) => id);
