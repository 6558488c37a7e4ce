import {readCity} from '../store/cityVersions';
import type {Database} from '../store/database';
import {broughtUpToDate} from '../updates/upToDate';
import {runJob} from './workers';

export const openCity = async (database: Database) =>
  broughtUpToDate(database, await readCity(database), runJob, line =>
    console.error(line),
  );
