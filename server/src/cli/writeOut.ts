import {
  readFile,
  realpath,
  rename,
  rm,
  stat,
  writeFile,
} from 'node:fs/promises';

import {InputError} from '../InputError';

interface Options {
  /** Refuses to write over a file that holds something else, which may be a day's edits. */
  keepsOthers?: boolean;
  /** For a new file. */
  mode?: number;
}

/** To standard output, unless a file is named. A write that fails leaves the file as it was. */
export async function writeOut(
  file: string | undefined,
  text: string,
  {keepsOthers, mode}: Options,
) {
  if (file === undefined) {
    process.stdout.write(text);
    return;
  }
  const existing = await stat(file).catch(() => undefined);
  if (existing && !existing.isFile()) {
    // A pipe or a device is written to, and never replaced.
    return writeFile(file, text);
  }
  if (
    keepsOthers &&
    existing?.size &&
    (await readFile(file, 'utf8')) !== text
  ) {
    throw new InputError(
      `${file} already holds something else, perhaps your edits. Name a new file, or add --replace.`,
    );
  }
  const target = existing ? await realpath(file) : file;
  const unfinished = `${target}.${process.pid}.unfinished`;
  try {
    await writeFile(unfinished, text, {
      mode: existing?.mode ?? mode,
      flush: true,
    });
    await rename(unfinished, target);
  } finally {
    await rm(unfinished, {force: true});
  }
}
