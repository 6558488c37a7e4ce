import {type Bounds, boundsContain, type Entrance} from '@navmap/core';
import {boxArea, groupBy, lowest, metresBetween} from '@navmap/engine';

import {doorNames} from '../doors/doorNames';
import {isHouseDoor} from '../doors/doorTags';
import {mappedEntrance} from '../doors/entrancesOf';
import {frontOf, openAirSpot} from '../doors/streetSide';
import {nearbyGroups} from '../indexed/groups';
import type {IndexedMap} from '../indexed/IndexedMap';
import type {MapElement} from '../indexed/MapElement';
import {parseAccess} from '../vocabulary';
import {type AddressBook, addressOf, streetOf} from '../places/addresses';
import {
  type Destination,
  guessedEntrance,
  plainPlace,
} from '../places/Destination';
import type {Site, Sites} from '../places/findSites';
import {interpolatedHouses} from '../places/interpolation';

/** Farther apart, one address is two houses, as in two villages with a Church Street each. */
const SAME_HOUSE_M = 300;

/** A door says best where its house is; then the largest building; then a node or a plot. */
function rankOf({shape, tags, box}: MapElement): number {
  if (shape === 'node') {
    return isHouseDoor(tags) ? 0 : 2;
  }
  return tags.building ? 1 + 1 / (1 + boxArea(box)) : 3;
}

class HouseFinder {
  private readonly streetNames = new Map<string | undefined, string>();

  constructor(
    private readonly map: IndexedMap,
    private readonly book: AddressBook,
    private readonly sites: Sites,
  ) {}

  private doorsOf(house: MapElement, address: string, building?: MapElement) {
    const {book, sites} = this;
    const outline = building ?? house;
    const doors = outline.taggedNodes.filter(
      node => isHouseDoor(node.tags) && !sites.of(node),
    );
    if (doors.length === 0) {
      return doors;
    }
    const numbered = doors.filter(({tags}) => addressOf(tags) === address);
    if (numbered.length > 0) {
      return numbered;
    }
    const plain = doors.filter(({tags}) => !tags['addr:housenumber']);
    if (outline === house) {
      return plain;
    }
    // In a block with several numbers, each door is the nearest one's.
    const neighbours = book.nodesIn(outline);
    return plain.filter(door => {
      const nearest = lowest(neighbours, ({point}) =>
        metresBetween(point, door.point),
      );
      return !nearest || book.addressOf(nearest) === address;
    });
  }

  /** Houses share the name of their guessed door, to save memory. */
  private guessName(street: string | undefined): string {
    const name =
      this.streetNames.get(street) ??
      (street ? `Entrance on ${street}` : 'Entrance');
    this.streetNames.set(street, name);
    return name;
  }

  private entrancesOf(site: Site, id: string): Entrance[] {
    const {map} = this;
    const {element, building, name, tags} = site;
    const doors = this.doorsOf(element, name, building).map(node => ({
      node,
      shared: false,
    }));
    if (doors.length > 0) {
      const names = doorNames(map, site, doors);
      return doors.map(({node}, at) =>
        mappedEntrance(map, id, node, names[at]),
      );
    }
    const outline = building ?? element;
    const {point, street} =
      outline.shape === 'node'
        ? {point: openAirSpot(map, element), street: undefined}
        : frontOf(map, element, outline, streetOf(tags));
    return [guessedEntrance(map, id, this.guessName(street), point)];
  }

  houseAt(element: MapElement, name: string): Destination {
    const {map} = this;
    const {tags} = element;
    const id = `${element.id}-address`;
    const category = 'address';
    const building = map.buildingOf(element);
    const place = plainPlace(map, element.point, {
      id,
      name,
      address: name,
      category,
    });
    place.buildingId = building?.id ?? null;
    if (element === building) {
      place.access = parseAccess(tags.wheelchair);
      place.accessible = place.access === 'yes';
    }
    const site = {element, tags, name, category, building, twins: []};
    return {place, entrances: this.entrancesOf(site, id)};
  }
}

/** Every mapped address once. One that only named places have needs no house, since it finds them. */
export function findHouses(
  map: IndexedMap,
  book: AddressBook,
  sites: Sites,
  bounds: Bounds,
): Destination[] {
  const finder = new HouseFinder(map, book, sites);
  const byAddress = groupBy(book.addressed, element => book.addressOf(element));
  const houses: Destination[] = [];
  for (const [address, elements] of byAddress) {
    const unnamed = elements.filter(element => {
      const site = sites.of(element);
      // A place that is mapped twice has only one of the two addresses.
      return (
        !site || (site.element !== element && addressOf(site.tags) !== address)
      );
    });
    for (const same of nearbyGroups(unnamed, SAME_HOUSE_M)) {
      houses.push(
        finder.houseAt(
          same.length > 1 ? lowest(same, rankOf)! : same[0],
          address,
        ),
      );
    }
  }
  for (const {line, street, number, point} of interpolatedHouses(map)) {
    const name = `${street} ${number}`;
    const id = `${line.id}-${number}-address`;
    if (!byAddress.has(name)) {
      byAddress.set(name, []);
      houses.push({
        place: plainPlace(map, point, {
          id,
          name,
          address: name,
          category: 'address',
        }),
        entrances: [
          guessedEntrance(map, id, 'Entrance', openAirSpot(map, {point})),
        ],
      });
    }
  }
  return houses.filter(({place}) => boundsContain(bounds, place));
}
