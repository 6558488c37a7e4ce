import type {Tags} from '../osm/extract';

/** Keys that tell elements apart, and that no reader of the network looks at. */
const ASIDE =
  /^(name|addr|source|note|ref|created_by|check_date|wiki\w+|lit|maxspeed|lanes|turn|parking|description|fixme)(:|$)/;

/** Reads each set of tags once. Most ways and doors of a city are tagged alike, but for their names. */
export function remembered<Facts>(read: (tags: Tags) => Facts) {
  const known = new Map<string, Facts>();
  const isAside = new Map<string, boolean>();
  function byContent(tags: Tags): Facts {
    let content = '';
    for (const key in tags) {
      if (!(isAside.get(key) ?? isAside.set(key, ASIDE.test(key)).get(key))) {
        content += `${key}\0${tags[key]}\0`;
      }
    }
    let facts = known.get(content);
    if (facts === undefined) {
      facts = read(tags);
      known.set(content, facts);
    }
    return facts;
  }
  // Elements with equal tags mostly share one object.
  const seen = new Map<Tags, Facts>();
  return (tags: Tags) =>
    seen.get(tags) ?? seen.set(tags, byContent(tags)).get(tags)!;
}
