import type {Tags} from '../extract';
import type {Feature} from '../ground/features';
import type {Ground} from '../ground/Ground';
import {FeatureIndex} from '../ground/indexes';
import {parseAccess, parseLevels} from '../tagValues';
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
function withoutOutlines(toilets: Feature[]): [Feature, Tags][] {
  const index = new FeatureIndex(toilets);
  const sameFloor = (a: Feature, b: Feature) =>
    !a.tags.level ||
    !b.tags.level ||
    String(parseLevels(a.tags.level)) === String(parseLevels(b.tags.level));
  const outlines = new Set<Feature>();
  const merged = toilets.map((toilet): [Feature, Tags] => {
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

export function mappedToilets(ground: Ground): Finding[] {
  return withoutOutlines(ground.tagged(isToilet))
    .filter(([, tags]) => isOpenToAll(tags))
    .map(([feature, tags]) =>
      finding(
        'toilet',
        feature,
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
export function mentionedToilet(feature: Feature, tags: Tags) {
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
    opening_hours: tags['toilets:opening_hours'] ?? tags.opening_hours,
  };
  if (!isOpenToAll(own)) {
    return undefined;
  }
  if (access === 'no' && !exists) {
    return mention(
      'toilet',
      feature,
      access,
      {},
      'No accessible toilet; the map does not say if there is another',
    );
  }
  const isOutOfReach = access !== 'no' && tags.wheelchair === 'no';
  return mention(
    'toilet',
    feature,
    access,
    own,
    isOutOfReach && 'The place itself is marked not accessible',
  );
}
