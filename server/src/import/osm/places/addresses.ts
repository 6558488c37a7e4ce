import {type Addresses, lowest, metresBetween} from '@navmap/engine';

import type {OsmRelation, Tags} from '../extract';
import {type IndexedMap, isBuilding} from '../indexed/IndexedMap';
import {ElementIndex} from '../indexed/indexes';
import type {MapElement} from '../indexed/MapElement';
import {oneLine} from '../notes';

export const streetOf = (tags: Tags) =>
  tags['addr:street'] ?? tags['addr:place'];

export const houseNumberOf = (tags: Tags) =>
  tags['addr:housenumber']?.replace(/\s*[;,]\s*/g, ', ');

/** "Markt 40". Only a whole address counts. */
export function addressOf(tags: Tags, street = streetOf(tags)) {
  const number = street && houseNumberOf(tags);
  const address = number ? `${street} ${number}` : tags['addr:full'];
  return address ? oneLine(address) : undefined;
}

/** Some countries put a house's street in a relation, and not on the house. */
function streetsByMember(relations: OsmRelation[]) {
  return new Map(
    relations
      .filter(({tags}) => tags.type === 'associatedStreet')
      .flatMap(({tags, members}) =>
        members.map(({type, id}) => [type[0] + id, tags.name] as const),
      ),
  );
}

export class AddressBook {
  readonly addressed: MapElement[];
  private readonly addresses = new Map<MapElement, string>();
  private readonly nodes: ElementIndex;

  constructor(
    private readonly map: IndexedMap,
    relations: OsmRelation[],
  ) {
    const streets = streetsByMember(relations);
    for (const element of map.tagged('addr:housenumber addr:full')) {
      const {tags} = element;
      const address = addressOf(
        tags,
        streetOf(tags) ?? streets.get(element.id),
      );
      if (address) {
        this.addresses.set(element, address);
      }
    }
    this.addressed = [...this.addresses.keys()];
    this.nodes = new ElementIndex(
      this.addressed.filter(({shape}) => shape === 'node'),
    );
  }

  /** Of one of `addressed`. */
  addressOf(element: MapElement): string {
    return this.addresses.get(element)!;
  }

  /** Many cities put the address on a door, or on a node inside the building. */
  nodesIn(building: MapElement): MapElement[] {
    return this.nodes.heldBy(building);
  }

  /** Its own address, else its building's, else only its street. */
  find(element: MapElement, tags: Tags, building?: MapElement): string {
    const street = streetOf(tags);
    const onItsStreet = (other: MapElement) =>
      this.addresses.has(other) && (!street || street === streetOf(other.tags));
    const borrowed = () => {
      const lender =
        !building || onItsStreet(building)
          ? building
          : lowest(this.nodesIn(building).filter(onItsStreet), node =>
              metresBetween(node.point, element.point),
            );
      return lender && this.addresses.get(lender);
    };
    const address =
      this.addresses.get(element) ?? addressOf(tags) ?? borrowed() ?? street;
    if (address) {
      return address;
    }
    const nearest = this.map.streetAt(element.point);
    return nearest && nearest !== tags.name ? `Near ${nearest}` : '';
  }

  packed(): Addresses {
    const points = new Float64Array(2 * this.addressed.length);
    this.addressed.forEach(({point}, at) => {
      const {lat, lng} = this.map.latLng(point);
      points[2 * at] = lng;
      points[2 * at + 1] = lat;
    });
    const ofBuilding = Uint8Array.from(this.addressed, ({shape, tags}) =>
      Number(shape === 'area' && isBuilding(tags)),
    );
    return {labels: [...this.addresses.values()], points, ofBuilding};
  }
}
