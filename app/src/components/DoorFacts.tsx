import {
  doorAccessWords,
  doorFacts,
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
  const access = doorAccessWords(door, place, edition);
  return [door.name, access, ...doorFacts(door)].join(', ');
}

/** What goes under a door's name, wherever it is listed. */
export default function DoorFacts({
  door,
  place,
}: {
  door: Entrance;
  place: Place | undefined;
}) {
  const edition = useEdition();
  const facts = doorFacts(door);
  return (
    <>
      <AccessBadge
        access={door.access}
        text={doorAccessWords(door, place, edition)}
      />
      {facts.length > 0 && (
        <Words variant="small" tone="muted">
          {facts.join(' · ')}
        </Words>
      )}
    </>
  );
}
