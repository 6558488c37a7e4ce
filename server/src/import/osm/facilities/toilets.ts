import type {Tags} from '../extract';
import type {MapElement} from '../indexed/MapElement';
import type {IndexedMap} from '../indexed/IndexedMap';
import {ElementIndex} from '../indexed/indexes';
import {isOutOfUse, parseAccess, parseLevels} from '../vocabulary';
import {finding, isOpenToAll, mention, type Finding} from './finding';

export const isToilet = (tags: Tags) =>
  tags.amenity === 'toilets' ||
  tags.building === 'toilets' ||
  /^(toilets?|restrooms?)$/.test(tags.room ?? '');

function usersWords({male, female, unisex}: Tags) {
  const [men, women] = [male, female].map(value =>
    /^(yes|only)$/.test(value ?? ''),
  );
  return unisex !== 'yes' && men !== women && (men ? 'For men' : 'For women');
}

/** A toilet block or room is often drawn round the nodes that map the same toilets. */
function withoutOutlines(toilets: MapElement[]): [MapElement, Tags][] {
  const index = new ElementIndex(toilets);
  const sameFloor = (a: MapElement, b: MapElement) =>
    !a.tags.level ||
    !b.tags.level ||
    String(parseLevels(a.tags.level)) === String(parseLevels(b.tags.level));
  const outlines = new Set<MapElement>();
  const merged = toilets.map((toilet): [MapElement, Tags] => {
    const outline =
      toilet.shape === 'node'
        ? index.holding(toilet).find(area => sameFloor(area, toilet))
        : undefined;
    if (outline) {
      outlines.add(outline);
    }
    return [toilet, {...outline?.tags, ...toilet.tags}];
  });
  return merged.filter(([toilet]) => !outlines.has(toilet));
}

export function mappedToilets(map: IndexedMap): Finding[] {
  return withoutOutlines(map.tagged('amenity building room', isToilet))
    .filter(([, tags]) => isOpenToAll(tags))
    .map(([element, tags]) =>
      finding(
        'toilet',
        element,
        // The door may be level while the cubicle is too small.
        parseAccess(
          tags['toilets:wheelchair'] === 'no'
            ? 'no'
            : (tags.wheelchair ?? tags['toilets:wheelchair']),
        ),
        tags,
        tags.name,
        usersWords(tags),
        tags['toilets:position'] === 'urinal' && 'Urinals only',
      ),
    );
}

/** A toilet that a place's `toilets:*` tags speak of. */
export function mentionedToilet(element: MapElement, tags: Tags) {
  const access = parseAccess(tags['toilets:wheelchair']);
  const exists = /^(yes|customers)$/.test(tags.toilets ?? '');
  if (
    isToilet(tags) ||
    tags.toilets === 'no' ||
    (!exists && access === 'unknown')
  ) {
    return undefined;
  }
  const own: Tags = {
    access:
      tags['toilets:access'] ??
      (tags.toilets === 'customers' ? 'customers' : undefined),
    fee: tags['toilets:fee'],
    charge: tags['toilets:charge'],
    centralkey: tags['toilets:centralkey'] ?? tags.centralkey,
    level: tags['toilets:level'],
    opening_hours: tags['toilets:opening_hours'],
  };
  if (!isOpenToAll(own) || isOutOfUse(tags)) {
    return undefined;
  }
  if (access === 'no' && !exists) {
    return mention(
      'toilet',
      element,
      access,
      {},
      'No accessible toilet; the map does not say if there is another',
    );
  }
  return mention('toilet', element, access, own);
}
