import {InputError} from '../../InputError';
import type {LeftOut} from '../../transit/timetable';
import type {Row} from '../table/Row';

const FAULTS_QUOTED = 5;
/** A table is refused when more than this share of it is faulty, and more than a few rows. */
const MUCH = {share: 0.2, rows: 3};

/** A fault of the whole feed, which no leaving out can mend. */
export class Refusal extends InputError {}

/** Thrown for a row that only refers to one that was left out. It is counted, and not quoted. */
export const KNOCK_ON = new InputError('It refers to a faulty row.');

/** Keeps count of the faulty rows of a feed, so that the rest can be read. */
export class Faults {
  private readonly rowsByTable = new Map<string, number>();
  private readonly first: string[] = [];

  add(table: string, fault: InputError, rows = 1): void {
    this.rowsByTable.set(table, (this.rowsByTable.get(table) ?? 0) + rows);
    if (fault !== KNOCK_ON && this.first.length < FAULTS_QUOTED) {
      this.first.push(fault.message);
    }
  }

  /** Undefined where `read` meets a fault. */
  attempt<T>(table: string, read: () => T, rows = 1): T | undefined {
    try {
      return read();
    } catch (error) {
      if (!(error instanceof InputError) || error instanceof Refusal) {
        throw error;
      }
      this.add(table, error, rows);
      return undefined;
    }
  }

  /** Blank where it is garbled: a bus is still of use without one of its names. */
  text(table: string, row: Row, column: string): string {
    return this.attempt(table, () => row.text(column)) ?? '';
  }

  /** Why the feed is to be refused, if that table has lost too much. */
  excessIn(table: string, rows: number): string | undefined {
    const faulty = Math.min(rows, this.rowsByTable.get(table) ?? 0);
    return faulty > Math.max(MUCH.rows, MUCH.share * rows)
      ? `${faulty} of the ${rows} rows that are needed from ${table}.txt cannot be used, which is too many to leave out.`
      : undefined;
  }

  get leftOut(): LeftOut | undefined {
    const rows = [...this.rowsByTable.values()].reduce((a, b) => a + b, 0);
    return rows > 0 ? {rows, first: this.first} : undefined;
  }
}
