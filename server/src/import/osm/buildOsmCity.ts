import {boundsContain, type CityInfo, type Place} from '@navmap/core';
import type {Addresses, Basemap, CityRecords, Streets} from '@navmap/engine';

import {buildBasemap} from './buildBasemap';
import {cityInfo} from './cityInfo';
import {entrancesOf} from './doors/entrancesOf';
import {doorFinder} from './doors/findDoors';
import type {OsmExtract, OsmRelation} from './extract';
import {facilityRecords} from './facilities/facilityRecords';
import {findFacilities} from './facilities/findFacilities';
import {IndexedMap} from './indexed/IndexedMap';
import {type StoredPaths, storePaths} from './indexed/storedPaths';
import {indoorMaps, stationsOf} from './indoorMaps';
import {accessFields, mappersWords, noteOf} from './notes';
import {AddressBook} from './places/addresses';
import {findSites, type Site} from './places/findSites';
import {findStops} from './places/findStops';
import {findHouses} from './addresses/houses';
import {placeFacts} from './places/placeFacts';
import {stopPlace} from './places/stopPlaces';
import {streetLines, streetPlaces} from './addresses/streets';
import {lacksRelations} from './read/checkWhole';
import {roadCrossings} from './roadCrossings';
import {levelsOf, parseAccess} from './vocabulary';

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

const LINE_ROLE = /^(|outer|inner)$/;

/** The ways that a route follows or an outline is made of are most of all members, and say nothing of a place. */
const withoutLines = (relation: OsmRelation): OsmRelation =>
  /^(route|multipolygon|boundary)$/.test(relation.tags.type ?? '')
    ? {
        ...relation,
        members: relation.members.filter(
          ({type, role}) => type !== 'way' || !LINE_ROLE.test(role),
        ),
      }
    : relation;

/** All that `describeCity` needs of an extract. */
export const indexCity = (extract: OsmExtract) => ({
  map: new IndexedMap(extract),
  bounds: extract.bounds,
  relations: extract.relations.map(withoutLines),
  copyright: extract.copyright,
  lacksRelations: lacksRelations(extract),
});

export const buildOsmCity = (
  extract: OsmExtract,
  {name = 'City'}: {name?: string} = {},
) => describeCity(indexCity(extract), name);

/** `name` is used only where the data does not name the city. */
export function describeCity(
  city: ReturnType<typeof indexCity>,
  name: string,
): OsmCity {
  const {map, bounds, relations} = city;
  const updatedAt = new Date().toISOString();
  const addresses = new AddressBook(map, relations);
  const sites = findSites(map, bounds);
  const stations = stationsOf(sites);
  const doorsOf = doorFinder(map, sites, relations);
  const doorsBySite = new Map(sites.all.map(site => [site, doorsOf(site)]));

  const placeOf = (site: Site): Place => {
    const {element, tags, building} = site;
    const isOnItsFloors =
      site.category === 'station' || levelsOf(tags).length > 0;
    const holder =
      building ?? (isOnItsFloors ? stations.holding(element).at(0) : undefined);
    return {
      id: element.id,
      name: site.name,
      address: addresses.find(element, tags, building),
      ...map.latLng(element.point),
      category: site.category,
      buildingId: holder?.id ?? null,
      ...accessFields(parseAccess(tags.wheelchair)),
      accessibilityNote: noteOf(...mappersWords(tags)),
      standalone: false,
      updatedAt,
      ...placeFacts(site.name, tags),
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
  const info = cityInfo(map, sites, city, name);
  const others = [
    ...findStops(map, relations)
      .map(stop => stopPlace(map, stop, info.name))
      .filter(({place}) => boundsContain(bounds, place)),
    ...streetPlaces(map, bounds),
    ...findHouses(map, addresses, sites, bounds),
  ];
  others.forEach(({place}) => (place.updatedAt = updatedAt));

  return {
    info,
    records: {
      places: places.concat(
        standalone.places,
        others.map(({place}) => place),
      ),
      entrances: entrances.concat(
        standalone.entrances,
        others.flatMap(other => other.entrances),
      ),
      facilities: standalone.facilities,
      beacons: [],
      indoorMaps: indoorMaps(map, stations),
      crossings: roadCrossings(map).filter(one => boundsContain(bounds, one)),
      closures: [],
    },
    addresses: addresses.packed(),
    streets: streetLines(map),
    basemap: buildBasemap(map),
    paths: storePaths(map),
    lacksRelations: city.lacksRelations,
  };
}
