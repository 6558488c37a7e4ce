import type {Access, Edition, NamedFacility, Place} from '@navmap/core';

import {readSavedFacilities, readSavedSurroundings} from './areaReads';

/** What the saved areas know of a place. Its doors and facilities may be only some of those that it has. */
type PlaceOutline = Place & {facilities: NamedFacility[]};

const withAccess = (access: Access) => ({access, accessible: access === 'yes'});

const NOT_SAVED = {
  address: '',
  buildingId: null,
  accessibilityNote: '',
  updatedAt: '',
};

/** Every place that has a marker or a row in an area saved in the last 7 days. It reads them all, so call it only offline. */
export function readSavedOutlines(edition: Edition): PlaceOutline[] {
  const outlines = new Map<string, PlaceOutline>();
  for (const place of readSavedSurroundings().places) {
    const {id, name, category, lat, lng, towards, access, floor} = place;
    outlines.set(id, {
      ...{id, name, category, lat, lng, towards},
      ...NOT_SAVED,
      ...withAccess(access),
      floor: floor ?? undefined,
      standalone: false,
      facilities: [],
    });
  }
  for (const facility of readSavedFacilities()) {
    const {placeId: id, lat, lng, standalone, fromPlace} = facility;
    const outline = outlines.get(id) ?? {
      ...{id, lat, lng, standalone},
      ...NOT_SAVED,
      ...withAccess('unknown'),
      name: facility.placeName,
      category: facility.placeCategory,
      facilities: [],
    };
    if (standalone || fromPlace) {
      Object.assign(outline, withAccess(facility.access));
    }
    if (facility.editions.includes(edition)) {
      outline.facilities.push(facility);
      outlines.set(id, outline);
    }
  }
  return [...outlines.values()];
}
