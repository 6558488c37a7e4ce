import type {CityInfo, Place} from '@navmap/core';
import {
  type Addresses,
  type Basemap,
  type CityRecords,
  type Streets,
} from '@navmap/engine';

import {buildBasemap} from './buildBasemap';
import {cityInfo} from './cityInfo';
import {entrancesOf} from './doors/entrancesOf';
import {doorFinder} from './doors/findDoors';
import type {OsmExtract} from './extract';
import {facilityRecords} from './facilities/facilityRecords';
import {findFacilities} from './facilities/findFacilities';
import {Ground} from './ground/Ground';
import {type StoredGround, storeGround} from './ground/storedGround';
import {indoorMaps} from './indoorMaps';
import {accessFields, mappersWords, noteOf} from './notes';
import {packLines, packPoints} from './packed';
import {AddressBook, addressOf} from './places/addresses';
import {findSites, type Site} from './places/findSites';
import {lacksRelations} from './read/checkWhole';
import {parseAccess} from './tagValues';

export interface OsmCity {
  info: CityInfo;
  records: CityRecords;
  addresses: Addresses;
  streets: Streets;
  basemap: Basemap;
  ground: StoredGround;
  /** Its buildings with courtyards, and other areas drawn from several ways, are missing. */
  lacksRelations: boolean;
}

function streetsOf(ground: Ground): Streets {
  const {streets} = ground;
  return {
    names: streets.flatMap(({parts, tags}) => parts.map(() => tags.name!)),
    ...packLines(
      ground,
      streets.flatMap(({parts}) => parts),
    ),
  };
}

/** `name` is used only where the data does not name the city. */
export function buildOsmCity(
  extract: OsmExtract,
  {name = 'City'}: {name?: string} = {},
): OsmCity {
  const {bounds, relations} = extract;
  const updatedAt = new Date().toISOString();
  const ground = new Ground(extract);
  const addresses = new AddressBook(ground);
  const sites = findSites(ground, bounds);
  const doorsOf = doorFinder(ground, sites, relations);
  const doorsBySite = new Map(sites.all.map(site => [site, doorsOf(site)]));

  const placeOf = (site: Site): Place => {
    const {feature, tags, building} = site;
    return {
      id: feature.id,
      name: site.name,
      address: addresses.find(feature, tags, building),
      ...ground.latLng(feature.point),
      category: site.category,
      buildingId: building?.id ?? null,
      ...accessFields(parseAccess(tags.wheelchair)),
      accessibilityNote: noteOf(...mappersWords(tags)),
      standalone: false,
      updatedAt,
    };
  };
  const places = sites.all.map(placeOf);
  const entrances = entrancesOf(ground, doorsBySite);
  const standalone = facilityRecords(
    ground,
    addresses,
    findFacilities(ground, sites, doorsBySite, bounds),
    new Set([...places, ...entrances].map(({id}) => id)),
    updatedAt,
  );

  return {
    info: cityInfo(ground, sites, extract, name),
    records: {
      places: [...places, ...standalone.places],
      entrances: [...entrances, ...standalone.entrances],
      facilities: standalone.facilities,
      beacons: [],
      crossings: [],
      closures: [],
      indoorMaps: indoorMaps(ground),
    },
    addresses: {
      labels: addresses.addressed.map(({tags}) => addressOf(tags)!),
      points: packPoints(
        ground,
        addresses.addressed.map(({point}) => point),
      ),
    },
    streets: streetsOf(ground),
    basemap: buildBasemap(ground),
    ground: storeGround(ground),
    lacksRelations: lacksRelations(extract),
  };
}
