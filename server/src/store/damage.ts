import type {PartKind} from './parts';

const MAP =
  'The stored map is damaged. Import the map again, or restore a backup.';
const TIMETABLE =
  'The stored timetable is damaged. Import the timetable again, or restore a backup.';

const DAMAGE: Record<PartKind, string> = {
  map: MAP,
  map_source: MAP,
  timetable: TIMETABLE,
  timetable_source: TIMETABLE,
  team: 'Your stored records are damaged. Restore a backup, or import them all again with --replace.',
  choices:
    'The stored name and time zone are damaged. Give --name or --time-zone to an import again.',
};

/** What is damaged, and what mends it. */
export const describeDamage = (kinds: string[]) => [
  ...new Set(kinds.map(kind => DAMAGE[kind as PartKind])),
];
