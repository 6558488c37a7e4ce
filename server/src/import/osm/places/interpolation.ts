import {between, lengthOf, metresBetween, type XY} from '@navmap/engine';

import type {IndexedMap} from '../indexed/IndexedMap';
import type {MapElement} from '../indexed/MapElement';
import {streetOf} from './addresses';

/** More between two mapped numbers is a slip of the mapper's. */
const MOST_NUMBERS_BETWEEN = 250;

interface InterpolatedHouse {
  line: MapElement;
  street: string;
  number: string;
  point: XY;
}

/** The numbers strictly between two, in order from the first. */
function numbersBetween(from: string, to: string, rule: string): string[] {
  const [first, last] = [from, to].map(text => /^(\d+) ?([a-z]?)$/i.exec(text));
  if (!first || !last) {
    return [];
  }
  const byLetter = rule === 'alphabetic';
  const hasCapitals = /[A-Z]/.test(first[2] + last[2]);
  const beforeA = (hasCapitals ? 'A' : 'a').charCodeAt(0) - 1;
  const [start, end] = [first, last].map(([, digits, letter]) =>
    byLetter ? letter.charCodeAt(0) || beforeA : Number(digits),
  );
  const step = /^(odd|even)$/.test(rule) ? 2 : Number(rule) || 1;
  const steps = Math.abs(end - start) / step;
  if (
    !Number.isInteger(steps) ||
    steps > MOST_NUMBERS_BETWEEN ||
    (byLetter && first[1] !== last[1])
  ) {
    return [];
  }
  return Array.from({length: steps - 1}, (_, at) => {
    const value = start + Math.sign(end - start) * step * (at + 1);
    return byLetter ? first[1] + String.fromCharCode(value) : String(value);
  });
}

function pointAlong(line: XY[], share: number): XY {
  let left = lengthOf(line) * share;
  for (let at = 1; at < line.length; at++) {
    const metres = metresBetween(line[at - 1], line[at]);
    if (metres > left) {
      return between(line[at - 1], line[at], left / metres);
    }
    left -= metres;
  }
  return line[0];
}

/** The houses that an `addr:interpolation` line stands for, spaced evenly between its numbered nodes. */
export function interpolatedHouses(map: IndexedMap): InterpolatedHouse[] {
  const lines = map
    .tagged('addr:interpolation')
    .filter(({shape, nodeLists}) => shape === 'line' && nodeLists.length === 1);
  return lines.flatMap(line => {
    const numbered = line.taggedNodes.filter(
      ({tags}) => tags['addr:housenumber'],
    );
    return numbered.slice(1).flatMap((to, at) => {
      const from = numbered[at];
      const street = streetOf(from.tags) ?? streetOf(line.tags);
      const [start, end] = [from, to].map(({nodes}) =>
        line.nodes.indexOf(nodes[0]),
      );
      const stretch = line.parts[0].slice(start, end + 1);
      const numbers = numbersBetween(
        from.tags['addr:housenumber']!,
        to.tags['addr:housenumber']!,
        line.tags['addr:interpolation']!,
      );
      return street === undefined
        ? []
        : numbers.map((number, rank) => ({
            line,
            street,
            number,
            point: pointAlong(stretch, (rank + 1) / (numbers.length + 1)),
          }));
    });
  });
}
