import {
  type Edition,
  type Facility,
  facilityAccessWords,
  facilityNotes,
  facilityWords,
  hasAccessToTell,
  usableAccess,
} from '@navmap/core';

import {useEdition} from '@/hooks/useEdition';

import AccessBadge from './AccessBadge';
import Words from './Words';

/** All that a facility's row shows, as the name of a control. */
export function facilityRowLabel(facility: Facility, edition: Edition): string {
  return [
    facilityWords(facility),
    ...(hasAccessToTell(facility.type)
      ? [facilityAccessWords(facility, edition)]
      : []),
    ...facilityNotes(facility),
  ].join(', ');
}

/** What goes under a facility's title, wherever its place lists it. */
export default function FacilityFacts({facility}: {facility: Facility}) {
  const edition = useEdition();
  const notes = facilityNotes(facility);
  return (
    <>
      {hasAccessToTell(facility.type) && (
        <AccessBadge
          access={usableAccess(facility)}
          text={facilityAccessWords(facility, edition)}
        />
      )}
      {notes.length > 0 && (
        <Words variant="small" tone="muted">
          {notes.join('\n')}
        </Words>
      )}
    </>
  );
}
