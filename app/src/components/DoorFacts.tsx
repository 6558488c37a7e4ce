import {
  doorAccessWords,
  doorFacts,
  doorTitle,
  doorWarning,
  type Edition,
  type Entrance,
  type Place,
} from '@navmap/core';

import {useEdition} from '@/hooks/useEdition';

import AccessBadge from './AccessBadge';
import Words from './Words';

/** All that a door's row shows, as the name of a control. */
export function doorLabel(
  door: Entrance,
  place: Place | undefined,
  edition: Edition,
): string {
  return [
    doorTitle(door, place),
    doorAccessWords(door, place, edition),
    ...doorFacts(door, place),
    doorWarning(door, place, edition),
  ]
    .filter(Boolean)
    .join(', ');
}

/** What goes under a door's title, wherever it is listed. */
export default function DoorFacts({
  door,
  place,
}: {
  door: Entrance;
  place: Place | undefined;
}) {
  const edition = useEdition();
  const access = doorAccessWords(door, place, edition);
  const facts = doorFacts(door, place);
  const warning = doorWarning(door, place, edition);
  return (
    <>
      {access && <AccessBadge access={door.access} text={access} />}
      {facts.length > 0 && (
        <Words variant="small" tone="muted">
          {facts.join(' · ')}
        </Words>
      )}
      {warning && (
        <Words variant="tag" tone="bad">
          {warning}
        </Words>
      )}
    </>
  );
}
