import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';

import {editions} from '@navmap/core';

import {helpTopicsOf} from '../topics';

const ROOT = path.resolve(__dirname, '../../../../..');
const COMMENT = /\/\*.*?\*\/|\/\/[^\n]*/gs;

const source = ['app/src', 'core/src/phrases']
  .flatMap(folder =>
    readdirSync(path.join(ROOT, folder), {recursive: true}).map(file =>
      path.join(ROOT, folder, file),
    ),
  )
  .filter(file => /\.tsx?$/.test(file) && !/__tests__|HelpScreen/.test(file))
  .map(file => readFileSync(file, 'utf8').replace(COMMENT, ''))
  .join('\n');

test.each(editions)(
  'each control or phrase that Help quotes in the %s edition opens a text of the app',
  edition => {
    const quoted = helpTopicsOf(edition).flatMap(
      ({paragraphs}) => paragraphs.join().match(/(?<=“).*?(?=”)/g) ?? [],
    );
    expect(quoted).toContain("Can't get through");
    expect(
      quoted.filter(words => !new RegExp(`['"\`]${words}\\b`).test(source)),
    ).toEqual([]);
  },
);
