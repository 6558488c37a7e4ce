import {writeFile} from 'node:fs/promises';

/** To standard output, unless a file is named. */
export async function writeOut(file: string | undefined, text: string) {
  if (file === undefined) {
    process.stdout.write(text);
  } else {
    await writeFile(file, text);
  }
}
