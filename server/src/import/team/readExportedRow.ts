import {quoted} from '../table/Row';
import {cellOf, NONE} from './cells';
import type {Subject} from './columns';
import {isSame} from './correctRecord';
import type {History} from './History';
import type {Overlay} from './Overlay';
import {
  fieldKey,
  fieldFingerprint,
  positionIn,
  recordKey,
  sharingKey,
  sharingFingerprint,
  stampedFields,
} from './fingerprints';
import {readStatement, type Statement, statedTime} from './readStatement';
import {unguardText} from './spreadsheetCsv';
import {type Mark, marksIn, fingerprintOf, STAMP} from './stamp';
import {type Correction, type Field, FIELDS} from './teamRecords';

type Marks = Map<Field, Mark>;

// prettier-ignore
const TEXT_FIELDS = ['name', 'address', 'category', 'note', 'accessibilityNote'] as const;

const sourceOf = ({row}: Subject) =>
  fingerprintOf(`${row.header.file} ${row.cell(STAMP)}`);

/** What a row of an export says that is new. Undefined for a row that is to be read as typed. */
export function readExportedRow(
  subject: Subject,
  overlay: Overlay,
  history: History,
): Statement | undefined {
  const {row, kind, id} = subject;
  const stamp = row.cell(STAMP);
  if (!stamp) {
    return undefined;
  }
  const inOrder = marksIn(recordKey(kind, id), stamp);
  if (inOrder) {
    const marks: Marks = new Map(
      stampedFields(kind).flatMap((field, i) =>
        inOrder[i] ? [[field, inOrder[i]]] : [],
      ),
    );
    return recordRow(subject, marks, overlay.known(kind, id), history);
  }
  const placeId = unguardText(row.cell('placeId'));
  const [ofSharing] = marksIn(sharingKey(id, placeId), stamp) ?? [];
  if (ofSharing) {
    return sharingRow(subject, ofSharing, overlay, history);
  }
  // A row that was copied to make a new record brings its stamp along.
  return overlay.original(kind, id)
    ? row.fail(
        STAMP,
        `It is not what the export wrote for ${id}. Export to a new file, or empty this cell to store the whole row as it reads.`,
      )
    : undefined;
}

function recordRow(
  subject: Subject,
  marks: Marks,
  before: Correction | undefined,
  history: History,
): Statement {
  const {row, kind, id} = subject;
  const stated = readStatement(subject, {
    ...before,
    ...untouchedTexts(subject, marks),
  });
  restorePosition(stated, marks.get('lat'));
  const isTeamsOwn = FIELDS[kind].needed.every(
    field => field === 'lng' || marks.get(field)?.changedAt,
  );
  const source = sourceOf(subject);
  let isUntouched = true;
  for (const field of stampedFields(kind).filter(one => one in stated)) {
    const exported = marks.get(field);
    const inFile = fieldFingerprint(stated, field);
    const isEdited = inFile !== exported?.fingerprint;
    isUntouched &&= !isEdited;
    if (isEdited && !before && !isTeamsOwn) {
      row.fail(
        field,
        `It was edited in this file, and the map no longer has the ${kind} ${id}. Delete the row, or empty its ${STAMP} to add the ${kind} as your own.`,
      );
    }
    const isTaken =
      !exported ||
      history.takes({
        key: fieldKey(kind, id, field),
        exported,
        inFile,
        inCity: before && fieldFingerprint(before, field),
        source,
        cityWords: wordsFor(before ?? {}, field),
        fail: cause => row.fail(field, cause),
      });
    if (!isTaken) {
      delete stated[field];
    }
  }
  if (!('lat' in stated)) {
    delete stated.lng;
  }
  const time = statedTime(row);
  const isOldTime =
    !isUntouched &&
    fingerprintOf(time ?? '') === marks.get('updatedAt')?.fingerprint;
  return {
    subject,
    stated,
    time: isOldTime ? undefined : time,
    origin: isUntouched ? 'untouched' : 'edited',
  };
}

/** A door's row for a further place: it says only whether the door serves it. */
function sharingRow(
  subject: Subject,
  exported: Mark,
  overlay: Overlay,
  history: History,
): Statement {
  const {row, kind, id} = subject;
  const stated = readStatement(subject, overlay.known(kind, id));
  const {placeId = '', removed, ...ofDoor} = stated;
  const serves = overlay.usersOf(id).includes(placeId);
  const inFile = sharingFingerprint(!removed);
  const isTaken = history.takes({
    key: sharingKey(id, placeId),
    exported,
    inFile,
    inCity: sharingFingerprint(serves),
    source: sourceOf(subject),
    cityWords: quoted(String(cellOf(!serves))),
    fail: cause => row.fail('removed', cause),
  });
  const isUntouched =
    inFile === exported.fingerprint && Object.keys(ofDoor).length === 0;
  return {
    subject,
    stated: isTaken ? stated : ofDoor,
    origin: isUntouched ? 'untouched' : 'typed',
  };
}

/** The map's text need not keep the rules for typed text, such as their limits on length. */
function untouchedTexts({row}: Subject, marks: Marks): Correction {
  return Object.fromEntries(
    TEXT_FIELDS.map(
      field => [field, unguardText(row.cell(field))] as const,
    ).filter(
      ([field, cell]) =>
        cell !== NONE && fingerprintOf(cell) === marks.get(field)?.fingerprint,
    ),
  );
}

/** Makes a position whole, and gives back the decimals that a spreadsheet has rounded away. */
function restorePosition(stated: Correction, mark: Mark | undefined): void {
  if (!mark || !('lat' in stated || 'lng' in stated)) {
    return;
  }
  const exported = positionIn(mark.fingerprint);
  const inFile = {...exported, ...stated};
  const isRounded = (['lat', 'lng'] as const).every(field => {
    const decimals = String(inFile[field]).split('.')[1]?.length ?? 0;
    const halfStep = 10 ** -decimals / 2;
    return (
      Math.abs(inFile[field] - exported[field]) <= halfStep + 1e-9 ||
      isSame(field, inFile, exported)
    );
  });
  Object.assign(stated, isRounded ? exported : inFile);
}

function wordsFor(values: Correction, field: Field): string {
  return quoted(
    field === 'lat'
      ? `${values.lat}, ${values.lng}`
      : String(cellOf(values[field] ?? (field === 'removed' ? false : null))),
  );
}
