import type {Tags} from '../extract';

/** Takes each key, followed by its value. */
export type TagMaker = (keysAndValues: string[]) => Tags;

function filled(tags: Record<string, string>, keysAndValues: string[]): Tags {
  for (let at = 0; at < keysAndValues.length; at += 2) {
    tags[keysAndValues[at]] = keysAndValues[at + 1];
  }
  return tags;
}

export const allTags: TagMaker = keysAndValues => filled({}, keysAndValues);

/** Keys that say what a thing is called or looks like, and nothing of getting past it. They are most of a city's tags. */
const ONLY_DESCRIBES =
  /^(addr|contact|roof|heritage|source|website|phone|email|fax|url|image|wikidata|wikipedia|wikimedia_commons|brand|operator|network|species|genus|leaf_type|leaf_cycle|check_date|start_date|note|fixme|building:(levels|colour|material))(:|$)/;
/** Left in place of tags that were all dropped, as an element with none is taken for a part of another. */
const DESCRIBED = ['note', ''];

/** Drops what the walking network has no use for, and lets elements with equal tags share them. */
export function networkTags(): TagMaker {
  const isKept = new Map<string, boolean>();
  const shared = new Map<string, Tags>();
  return keysAndValues => {
    let kept: string[] = [];
    for (let at = 0; at < keysAndValues.length; at += 2) {
      const key = keysAndValues[at];
      if (
        isKept.get(key) ??
        isKept.set(key, !ONLY_DESCRIBES.test(key)).get(key)
      ) {
        kept.push(key, keysAndValues[at + 1]);
      }
    }
    if (kept.length === 0 && keysAndValues.length > 0) {
      kept = DESCRIBED;
    }
    const content = kept.join('\0');
    let tags = shared.get(content);
    if (!tags) {
      // With no prototype it is a plain table, in which a key that is absent is found to be so sooner.
      tags = filled(Object.create(null), kept);
      shared.set(content, tags);
    }
    return tags;
  };
}
