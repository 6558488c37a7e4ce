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
import {IndexedMap} from './indexed/IndexedMap';
import {type StoredPaths, storePaths} from './indexed/storedPaths';
import {indoorMaps} from './indoorMaps';
import {accessFields, mappersWords, noteOf} from './notes';
import {packLines} from './indexed/packLines';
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
  paths: StoredPaths;
  /** Its buildings with courtyards, and other areas drawn from several ways, are missing. */
  lacksRelations: boolean;
}

function streetsOf(map: IndexedMap): Streets {
  const {streets} = map;
  return {
    names: streets.flatMap(({nodeLists, tags}) => nodeLists.map(() => tags.name!)),
    ...packLines(
      map,
      streets.flatMap(({nodeLists}) => nodeLists),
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
  const map = new IndexedMap(extract);
  const addresses = new AddressBook(map);
  const sites = findSites(map, bounds);
  const doorsOf = doorFinder(map, sites, relations);
  const doorsBySite = new Map(sites.all.map(site => [site, doorsOf(site)]));

  const placeOf = (site: Site): Place => {
    const {element, tags, building} = site;
    return {
      id: element.id,
      name: site.name,
      address: addresses.find(element, tags, building),
      ...map.latLng(element.point),
      category: site.category,
      buildingId: building?.id ?? null,
      ...accessFields(parseAccess(tags.wheelchair)),
      accessibilityNote: noteOf(...mappersWords(tags)),
      standalone: false,
      updatedAt,
    };
  };
  const places = sites.all.map(placeOf);
  const entrances = entrancesOf(map, doorsBySite);
  const standalone = facilityRecords(
    map,
    addresses,
    findFacilities(map, sites, doorsBySite, bounds),
    new Set([...places, ...entrances].map(({id}) => id)),
    updatedAt,
  );

  return {
    info: cityInfo(map, sites, extract, name),
    records: {
      places: [...places, ...standalone.places],
      entrances: [...entrances, ...standalone.entrances],
      facilities: standalone.facilities,
      beacons: [],
      crossings: [],
      closures: [],
      indoorMaps: indoorMaps(map),
    },
    addresses: {
      labels: addresses.addressed.map(({tags}) => addressOf(tags)!),
points: new Float64Array(),
    },
    streets: streetsOf(map),
    basemap: buildBasemap(map),
    paths: storePaths(map),
    lacksRelations: lacksRelations(extract),
  };
}
