#!/usr/bin/env node
import {fileURLToPath} from 'node:url';

import {Command, InvalidArgumentError} from 'commander';

import {version} from '../../../package.json';
import {isExplained} from './isExplained';

const HIGHEST_PORT = 65_535;

function readPort(text: string): number {
  if (!/^\d+$/.test(text) || Number(text) > HIGHEST_PORT) {
    throw new InvalidArgumentError(`Give a number up to ${HIGHEST_PORT}.`);
  }
  return Number(text);
}

function readName(text: string): string {
  if (!text.trim()) {
    throw new InvalidArgumentError('Give a name.');
  }
  return text.trim();
}

function readTimeZone(timeZone: string): string {
  try {
    return new Intl.DateTimeFormat('en', {timeZone}).resolvedOptions().timeZone;
  } catch {
    throw new InvalidArgumentError('Give a time zone like Europe/Berlin.');
  }
}

const program = new Command('navmap')
  .description('An accessible city map with spoken navigation')
  .version(version)
  .showHelpAfterError('Run it with --help to see what it takes.');

const command = (name: string, description: string) =>
  program
    .command(name)
    .description(description)
    .option(
      '--data <dir>',
      'the folder that holds the database, unless DATABASE_URL is set',
      'navmap-data',
    );

// Each command is loaded when it is run, so that none waits for another's libraries.
command('import', 'load a map, a timetable or your own records')
  .argument('[files...]', '.osm.pbf, .osm, GTFS .zip, .csv or indoor .geojson')
  .option(
    '--name <name>',
    "the city's name, where the map gives a wrong one",
    readName,
  )
  .option(
    '--time-zone <zone>',
    "the city's time zone, where the one that is found is wrong",
    readTimeZone,
  )
  .option('--replace', 'store the files even if much of the city is lost by it')
  .action(async (files, options) =>
    (await import('./importCommand')).importCommand(files, options),
  );

command('serve', 'serve the API and, at /, the preview')
  .option('--port <number>', '0 picks a free one', readPort, 8080)
  .option('--host <address>', 'the address to listen on', '127.0.0.1')
  .option(
    '--preview <dir>',
    'the built preview',
    fileURLToPath(new URL('preview', import.meta.url)),
  )
  .action(async options =>
    (await import('./serveCommand')).serveCommand(options),
  );

command('export', 'write the records as CSV, to edit and import again')
  .argument('[file]', 'where to write; standard output if left out')
  .option(
    '--only <kind>',
    'places, entrances, facilities, beacons, or indoor (as GeoJSON)',
  )
  .option('--replace', 'write over a file that holds something else')
  .action(async (file, options) =>
    (await import('./exportCommand')).exportCommand(file, options),
  );

command('feedback', "write travellers' feedback as CSV")
  .argument('[file]', 'where to write; standard output if left out')
  .action(async (file, options) =>
    (await import('./feedbackCommand')).feedbackCommand(file, options),
  );

command('backup', 'copy the SQLite database, even while it is being served')
  .argument('<dir>', 'a new data folder')
  .action(async (folder, options) =>
    (await import('./backupCommand')).backupCommand(folder, options),
  );

// `navmap export | head` closes the pipe early, which is no fault.
process.stdout.on('error', (error: NodeJS.ErrnoException) => {
  if (error.code !== 'EPIPE') {
    throw error;
  }
});

program.parseAsync().catch(error => {
  console.error(isExplained(error) ? `navmap: ${error.message}` : error);
  // Once the message is out, as a task may still be building a map that is no longer wanted.
  process.stderr.write('', () => process.exit(1));
});
