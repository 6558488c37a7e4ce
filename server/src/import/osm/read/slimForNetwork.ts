import type {OsmExtract, Tags} from '../extract';

/** Keys that say what a thing is called or looks like, and nothing of getting past it. They are most of a city's tags. */
const ONLY_DESCRIBES =
  /^(addr|contact|roof|heritage|source|website|phone|email|fax|url|image|wikidata|wikipedia|wikimedia_commons|brand|operator|network|species|genus|leaf_type|leaf_cycle|check_date|start_date|note|fixme|building:(levels|colour|material))(:|$)/;

/**
 * Drops what the walking network has no use for, in place, and lets elements with equal tags share them.
 * That is a third of the extract's memory.
 */
export function slimForNetwork(extract: OsmExtract): OsmExtract {
  const isKept = new Map<string, boolean>();
  const shared = new Map<string, Tags>();
  function slim(tags: Tags): Tags {
    const keys = Object.keys(tags).filter(
      key =>
        isKept.get(key) ?? isKept.set(key, !ONLY_DESCRIBES.test(key)).get(key),
    );
    const content = keys.reduce(
      (text, key) => `${text}${key}\0${tags[key]}\0`,
      '',
    );
    let own = shared.get(content);
    if (!own) {
      // With no prototype it is a plain table, in which a key that is absent is found to be so sooner.
      const table = Object.create(null);
      keys.forEach(key => (table[key] = tags[key]));
      shared.set(content, (own = table as Tags));
    }
    return own;
  }
  const {nodes, ways, areas} = extract;
  nodes.tags.forEach((tags, node) => nodes.tags.set(node, slim(tags)));
  // A closed way's area has the way's own tags, and the areas are in the order of their ways.
  let area = 0;
  for (const way of ways) {
    const own = slim(way.tags);
    if (areas[area]?.tags === way.tags) {
      areas[area++].tags = own;
    }
    way.tags = own;
  }
  extract.relations = extract.relations.filter(
    ({tags}) => tags.type === 'multipolygon',
  );
  return extract;
}
