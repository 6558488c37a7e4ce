import {
  capitalised,
  FACILITY_NOUNS,
  type Entrance,
  type Facility,
  type Place,
} from '@navmap/core';

import {isPublicDoor} from '../doors/doorTags';
import {streetSide} from '../doors/streetSide';
import {nodesOn} from '../ground/features';
import type {Ground} from '../ground/Ground';
import {accessFields} from '../notes';
import {streetOf, type AddressBook} from '../places/addresses';
import {editionsOf} from '../recordRules';
import type {PlacedFinding} from './findFacilities';

/** The spot itself; for a facility that is a building, its door or its street side. */
function wayIn(ground: Ground, {feature, point}: PlacedFinding) {
  if (feature.shape !== 'area' || ground.buildingOf(feature) !== feature) {
    return point;
  }
  const door = nodesOn(feature).find(node => isPublicDoor(node.tags));
  return (
    door?.point ?? streetSide(ground, feature, feature, streetOf(feature.tags))
  );
}

/**
 * Gives each facility its id, and each that stands alone a place and an entrance of its own.
 * `takenIds` are those of the places and doors.
 */
export function facilityRecords(
  ground: Ground,
  addresses: AddressBook,
  findings: PlacedFinding[],
  takenIds: Set<string>,
  updatedAt: string,
) {
  const facilities: Facility[] = [];
  const places: Place[] = [];
  const entrances: Entrance[] = [];
  for (const found of findings) {
    const {feature, type, site, floor, note} = found;
    // Routes are closed by a lift's or ramp's own id, so those always keep it.
    const isOnNetwork = type === 'lift' || type === 'ramp';
    const keepsId = found.mentioned
      ? !site && !takenIds.has(feature.id)
      : isOnNetwork || !takenIds.has(feature.id);
    const id = keepsId ? feature.id : `${feature.id}-${type}`;
    takenIds.add(id);
    const common = {
      id,
      ...ground.latLng(found.point),
      ...accessFields(found.access),
    };
    facilities.push({
      ...common,
      placeId: site?.feature.id ?? id,
      type,
      floor,
      note,
      editions: editionsOf(type),
    });
    if (site) {
      continue;
    }
    const building = ground.buildingOf(feature);
    const street = streetOf(feature.tags) ?? ground.streetAt(found.point);
    const name =
      capitalised(FACILITY_NOUNS[type]) + (street ? ` on ${street}` : '');
    places.push({
      ...common,
      name,
      address: addresses.find(feature, feature.tags, building),
      category: type,
      buildingId: building?.id ?? null,
      accessibilityNote: note,
      standalone: true,
      updatedAt,
    });
    entrances.push({
      ...common,
      ...ground.latLng(wayIn(ground, found)),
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
