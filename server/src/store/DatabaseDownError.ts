import {errorKind} from '../log';

const DISK_IS_FULL = /^(SQLITE_FULL|SQLITE_IOERR_SHMSIZE|53100|ENOSPC|EDQUOT)$/;
const FILE_IS_DAMAGED = /^(SQLITE_CORRUPT|XX00[12])/;

/** The database cannot be reached, or cannot do its work: it is stopped, full, locked or damaged. */
export class DatabaseDownError extends Error {
  readonly isFull: boolean;
  readonly isDamaged: boolean;

  constructor(cause: unknown) {
    const kind = errorKind(cause);
    const isFull = DISK_IS_FULL.test(kind);
    super(
      isFull
        ? "The database's disk is full. Make room on it: what was stored before is whole."
        : `The database is not available: ${(cause as Error).message || kind}`,
      {cause},
    );
    this.isFull = isFull;
    this.isDamaged = FILE_IS_DAMAGED.test(kind);
  }
}
