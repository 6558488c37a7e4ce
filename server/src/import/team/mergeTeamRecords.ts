import type {Bounds} from '@navmap/core';
import {type CityRecords, groupBy} from '@navmap/engine';

import {quoted, Row} from '../table/Row';
import {correctedRecords} from './applyTeamRecords';
import {
  INDOOR,
  skippedColumns,
  statedKind,
  type Subject,
  subjectOf,
} from './columns';
import {
  correctRecord,
  fieldsIn,
  isSame,
  type Outcome,
  shareDoor,
} from './correctRecord';
import {History} from './History';
import {mergeFloors} from './mergeFloors';
import {Overlay} from './Overlay';
import {readExportedRow} from './readExportedRow';
import {type Shape, shapesInRow} from './readShapes';
import {readStatement, statedTime, type Statement} from './readStatement';
import type {TeamRow} from './readTeamFiles';
import {type Correction, copyOf, KINDS, type TeamRecords} from './teamRecords';

const OUTCOMES: Outcome[] = ['added', 'corrected', 'removed', 'unchanged'];

/** The team's records once the rows are taken in. It throws at the first fault, and never changes `team`. */
export function mergeTeamRecords(
  {records, bounds}: {records: CityRecords; bounds: Bounds},
  team: TeamRecords | undefined,
  rows: TeamRow[],
): {team: TeamRecords; summary: string} {
  const overlay = new Overlay(records, copyOf(team));
  const now = new Date();
  const context = {bounds, now: now.toISOString()};
  const history = new History(overlay.team, now.getTime());
  const skipped = [
    ...new Set(rows.flatMap(row => (row instanceof Row ? row.header : []))),
  ].flatMap(header =>
    skippedColumns(header).map(
      name => `column ${quoted(name)} of ${header.file} was not read`,
    ),
  );
  const {subjects, shapes} = sortRows(rows, overlay);
  const outcomes: Outcome[] = [];
  const changed: Statement[] = [];

  for (const kind of KINDS) {
    const ofKind = subjects.filter(subject => subject.kind === kind);
    for (const [id, same] of groupBy(ofKind, subject => subject.id)) {
      const before = overlay.known(kind, id);
      const statements = same.map(
        (subject): Statement =>
          readExportedRow(subject, overlay, history) ?? {
            subject,
            stated: readStatement(subject, before),
            time: statedTime(subject.row),
            origin: 'typed',
          },
      );
      const sharings =
        kind === 'entrance' ? takeSharings(statements, before) : [];
      checkAgreement(statements);
      const whole = together(statements);
      const results = [
        {
          statement: whole,
          outcome: correctRecord(overlay, whole, context),
        },
        ...sharings.map(statement => {
          const {placeId, removed} = statement.stated;
          return {
            statement,
            outcome: shareDoor(overlay, id, placeId!, !removed),
          };
        }),
      ].filter(({outcome}) => outcome !== 'unchanged');
      outcomes.push(results[0]?.outcome ?? 'unchanged');
      changed.push(...results.map(({statement}) => statement));
    }
  }
  checkPlaces(overlay, changed);
  checkDoorNames(overlay, changed);

  const counts = groupBy(
    [...outcomes, ...mergeFloors(overlay, history, shapes, bounds)],
    outcome => outcome,
  );
  history.noteChanges();
  const tally = OUTCOMES.map(
    outcome => `${counts.get(outcome)?.length ?? 0} ${outcome}`,
  );
  const outdated =
    history.outdated > 0
      ? [
          `${history.outdated} of the values that you did not edit changed after the export, and stayed so`,
        ]
      : [];
  return {
    team: overlay.team,
    summary: [tally.join(', '), ...outdated, ...skipped].join('; '),
  };
}

function sortRows(rows: TeamRow[], overlay: Overlay) {
  const subjects: Subject[] = [];
  const shapes: Shape[] = [];
  for (const row of rows) {
    if (!(row instanceof Row)) {
      shapes.push(row);
      continue;
    }
    const kind = statedKind(row);
    if (kind === INDOOR.kind) {
      shapes.push(...shapesInRow(row));
    } else {
      subjects.push(subjectOf(row, kind, overlay));
    }
  }
  return {subjects, shapes};
}

/** A new record may be spread over rows, so they are taken together. */
function together(statements: Statement[]): Statement {
  return {
    ...(statements.find(({origin}) => origin !== 'untouched') ?? statements[0]),
    stated: Object.assign({}, ...statements.map(({stated}) => stated)),
  };
}

/** Where a door's row names another place than its owner, `placeId` and `removed` are about that place alone. */
function takeSharings(statements: Statement[], door?: Correction): Statement[] {
  let owner = door?.placeId;
  return statements.flatMap(statement => {
    const {placeId, removed, ...ofDoor} = statement.stated;
    owner ??= placeId;
    if (placeId === undefined || placeId === owner) {
      return [];
    }
    statement.stated = ofDoor;
    return {...statement, stated: {placeId, removed}};
  });
}

function checkAgreement(statements: Statement[]): void {
  const firstToSay = new Map<string, Statement>();
  for (const statement of statements) {
    for (const field of fieldsIn(statement.stated)) {
      const earlier = firstToSay.get(field) ?? statement;
      firstToSay.set(field, earlier);
      if (!isSame(field, earlier.stated, statement.stated)) {
        const {row, id} = earlier.subject;
        statement.subject.row.fail(
          field,
          `${row.header.file}, row ${row.number}, gives ${id} another ${field}.`,
        );
      }
    }
  }
}

/** After all rows, so that files and rows may come in any order. */
function checkPlaces(overlay: Overlay, changed: Statement[]): void {
  for (const {subject, stated, origin} of changed) {
    const {placeId, removed} = stated;
    const needsPlace = placeId && !removed && origin !== 'untouched';
    if (needsPlace && !overlay.current('place', placeId)) {
      subject.row.reject('placeId', 'is not the id of any place.');
    }
  }
}

/** A traveller who hears two doors by one name cannot choose between them. */
function checkDoorNames(overlay: Overlay, changed: Statement[]): void {
  const {team} = overlay;
  const named = changed.filter(
    ({subject: {kind, id}}) =>
      kind === 'entrance' &&
      (team.corrections.entrance.get(id)?.name || !overlay.mapDoors.has(id)),
  );
  if (named.length === 0) {
    return;
  }
  const {entrances} = correctedRecords(new Overlay(overlay.map, team));
  const doors = groupBy(entrances, ({id}) => id);
  const keyOf = (door: {placeId: string; name: string}) =>
    `${door.placeId}\n${door.name.toLowerCase()}`;
  const namesakes = groupBy(entrances, keyOf);
  for (const {subject} of named.toReversed()) {
    for (const door of doors.get(subject.id) ?? []) {
      const twin = namesakes.get(keyOf(door))!.find(({id}) => id !== door.id);
      if (twin) {
        subject.row.fail(
          'name',
          `Door ${twin.id} of ${door.placeId} is called ${quoted(twin.name)} too. Give this one a name of its own.`,
        );
      }
    }
  }
}
