import {
  capitalised,
  FACILITY_NOUNS,
  type Entrance,
  type Facility,
  type Place,
} from '@navmap/core';

import {isPublicDoor} from '../doors/doorTags';
import {streetSide} from '../doors/streetSide';
import type {IndexedMap} from '../indexed/IndexedMap';
import {accessFields} from '../notes';
import {streetOf, type AddressBook} from '../places/addresses';
import {known} from '../places/placeFacts';
import {editionsOf} from '../recordRules';
import type {PlacedFinding} from './findFacilities';

/** The spot itself; for a facility that is a building, its door or its street side. */
function wayIn(map: IndexedMap, {element, point}: PlacedFinding) {
  if (element.shape !== 'area' || map.buildingOf(element) !== element) {
    return point;
  }
  const door = element.taggedNodes.find(node => isPublicDoor(node.tags));
  return (
    door?.point ?? streetSide(map, element, element, streetOf(element.tags))
  );
}

/**
 * Gives each facility its id, and each that stands alone a place and an entrance of its own.
 * `takenIds` are those of the places and doors.
 */
export function facilityRecords(
  map: IndexedMap,
  addresses: AddressBook,
  findings: PlacedFinding[],
  takenIds: Set<string>,
  updatedAt: string,
) {
  const facilities: Facility[] = [];
  const places: Place[] = [];
  const entrances: Entrance[] = [];
  for (const found of findings) {
    const {element, type, site, floor, note, openingHours} = found;
    // Routes are closed by a lift's or ramp's own id, so those always keep it.
    const isOnNetwork = type === 'lift' || type === 'ramp';
    const keepsId = found.mentioned
      ? !site && !takenIds.has(element.id)
      : isOnNetwork || !takenIds.has(element.id);
    const id = keepsId ? element.id : `${element.id}-${type}`;
    takenIds.add(id);
    const isNameable =
      !found.mentioned && (type === 'toilet' || type === 'service_desk');
    const ownName =
      isNameable && site?.element !== element ? element.tags.name : undefined;
    const common = {
      id,
      ...map.latLng(found.point),
      ...accessFields(found.access),
    };
    facilities.push({
      ...common,
      placeId: site?.element.id ?? id,
      type,
      floor,
      note,
      editions: editionsOf(type),
      ...known({
        name: ownName,
        openingHours,
        approximate: found.mentioned || undefined,
      }),
    });
    if (site) {
      continue;
    }
    const building = map.buildingOf(element);
    const street = streetOf(element.tags) ?? map.streetAt(found.point);
    const name =
      capitalised(FACILITY_NOUNS[type]) + (street ? ` on ${street}` : '');
    places.push({
      ...common,
      name,
      address: addresses.find(element, element.tags, building),
      category: type,
      buildingId: building?.id ?? null,
      accessibilityNote: note,
      standalone: true,
      updatedAt,
      ...known({floor: floor ?? undefined, openingHours}),
    });
    entrances.push({
      ...common,
      ...map.latLng(wayIn(map, found)),
      placeId: id,
      name,
      floor,
      stepFree: found.access === 'yes',
      approximate: false,
      shared: false,
      note: '',
    });
  }
  return {facilities, places, entrances};
}
