
import {lowest, metresBetween} from '@navmap/engine';

import type {Tags} from '../extract';
import type {MapElement} from '../indexed/MapElement';
import type {IndexedMap} from '../indexed/IndexedMap';
import {ElementIndex} from '../indexed/indexes';
import {oneLine} from '../notes';

export const streetOf = (tags: Tags) =>
  tags['addr:street'] ?? tags['addr:place'];

const hasAddress = (tags: Tags) =>
  (tags['addr:housenumber'] && streetOf(tags)) || tags['addr:full'];

/** "Markt 40". Only a whole address counts. */
export function addressOf(tags: Tags): string | undefined {
  const street = streetOf(tags);
  const number = tags['addr:housenumber'];
  const address =
    street && number
      ? `${street} ${number.replace(/\s*[;,]\s*/g, ', ')}`
      : tags['addr:full'];
  return address && oneLine(address);
}

export class AddressBook {
  readonly addressed: MapElement[];
  private readonly nodes: ElementIndex;

  constructor(private readonly map: IndexedMap) {
    this.addressed = map.tagged('addr:housenumber addr:full', hasAddress);
    this.nodes = new ElementIndex(
      this.addressed.filter(({shape}) => shape === 'node'),
    );
  }

  /** Its own address, else its building's, else only its street. */
  find(element: MapElement, tags: Tags, building?: MapElement): string {
    const street = streetOf(tags);
    const onItsStreet = (other: MapElement) =>
      hasAddress(other.tags) && (!street || street === streetOf(other.tags));
    const borrowed = () => {
      if (!building || onItsStreet(building)) {
        return building;
      }
      // Many cities put the address on a door, or on a node inside the building.
      return lowest(this.nodes.heldBy(building).filter(onItsStreet), node =>
        metresBetween(node.point, element.point),
      );
    };
    const address =
      addressOf(tags) ?? addressOf(borrowed()?.tags ?? {}) ?? street;
    if (address) {
      return address;
    }
    const nearest = this.map.streetAt(element.point);
    return nearest && nearest !== tags.name ? `Near ${nearest}` : '';
  }
}
