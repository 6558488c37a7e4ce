import path from 'node:path';

const folder =
  process.env.NAVMAP_TEST_DATA ?? path.resolve(__dirname, '../../shared/data');

/** A real extract or feed. They are large and not ours, so they lie outside the repository. */
export const realFile = (name: string) => path.join(folder, name);
