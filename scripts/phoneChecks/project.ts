import {execFile} from 'node:child_process';
import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {promisify} from 'node:util';

export const PLATFORMS = ['android', 'ios'] as const;
export type Platform = (typeof PLATFORMS)[number];

const ROOT = path.join(__dirname, '../..');
export const inRoot = (...parts: string[]) => path.resolve(ROOT, ...parts);
export const read = (file: string) => readFileSync(inRoot(file), 'utf8');

export function filesUnder(folder: string, name: RegExp): string[] {
  return readdirSync(inRoot(folder), {recursive: true, encoding: 'utf8'})
    .filter(file => name.test(file))
    .map(file => inRoot(folder, file));
}

/** The first group of every match. */
export function captures(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map(match => match[1]);
}

export async function run(command: string, args: string[], folder = '.') {
  const {stdout} = await promisify(execFile)(command, args, {
    cwd: inRoot(folder),
    maxBuffer: Infinity,
  });
  return stdout;
}

export const runReactNative = (script: string, args: string[]) =>
  run(
    process.execPath,
    [inRoot('node_modules/react-native', script), ...args],
    'app',
  );
