import {teamFingerprints} from './fingerprints';
import type {Mark} from './stamp';
import type {Change, TeamRecords} from './teamRecords';

/** One value of an export that has come back, as fingerprints. */
interface Returned {
  key: string;
  exported: Mark;
  inFile: string;
  /** Undefined where the city lacks the record. */
  inCity: string | undefined;
  /** The same whenever this row of this file is imported. */
  source: string;
  /** What the city has, in the words of an error. */
  cityWords: string;
  fail(cause: string): never;
}

/** Weighs the values of an export against what has happened since, and notes what one import changes. */
export class History {
  /** How many untouched values the city has newer ones for. */
  outdated = 0;
  private readonly fingerprintsBefore: Map<string, string>;
  private readonly taken = new Map<string, Change>();

  constructor(
    private readonly team: TeamRecords,
    private readonly now: number,
  ) {
    this.fingerprintsBefore = teamFingerprints(team);
  }

  /** Whether the file's value is to be stored. It fails where the file and the city have both changed. */
  takes(value: Returned): boolean {
    const {key, exported, inFile, inCity, source, cityWords} = value;
    const last = this.team.changes.get(key);
    // Only a correction from another installation, or from after a backup, is later than the history here.
    const isNews = exported.changedAt > (last?.at ?? 0);
    const differs = inCity !== undefined && inCity !== inFile;

    if (inFile !== exported.fingerprint) {
      if (differs && inCity !== exported.fingerprint && !isNews) {
        value.fail(
          `It was edited in this file, and has also changed to ${cityWords} since the export. Export to a new file, and make the edit there.`,
        );
      }
      const at = Math.max(this.timeAfter(key), exported.changedAt + 1);
      this.taken.set(key, {at, source});
      return true;
    }
    if (isNews) {
      this.taken.set(key, {at: exported.changedAt});
    } else if (differs && last?.source === source) {
      // An edit that was undone looks the same as a colleague's copy that never had it.
      value.fail(
        `An earlier import of a file by this name changed it to ${cityWords}. To change it back, export to a new file and edit that. To keep it, give this file another name.`,
      );
    } else if (differs) {
      this.outdated++;
    }
    return isNews;
  }

  /** Call it once, when the team's records have been changed. */
  noteChanges(): void {
    const fingerprints = teamFingerprints(this.team);
    for (const key of new Set([
      ...this.fingerprintsBefore.keys(),
      ...fingerprints.keys(),
    ])) {
      if (fingerprints.get(key) !== this.fingerprintsBefore.get(key)) {
        const change = this.taken.get(key) ?? {at: this.timeAfter(key)};
        this.team.changes.set(key, change);
      }
    }
  }

  /** Later than the last change, even on a clock that is behind. */
  private timeAfter(key: string): number {
    return Math.max(this.now, (this.team.changes.get(key)?.at ?? 0) + 1);
  }
}
