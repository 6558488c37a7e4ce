const MEGABYTE = 1024 * 1024;

/** Each is over 50 times a city of 250,000 people. An import holds every element in memory. */
export const MAX_PBF_BYTES = 320 * MEGABYTE;
export const MAX_UNPACKED_PBF_BYTES = 1024 * MEGABYTE;
export const MAX_XML_BYTES = 4096 * MEGABYTE;
export const MAX_ELEMENTS = 20_000_000;

/** Set by the PBF format. */
export const MAX_BLOCK_BYTES = 32 * MEGABYTE;

export const megabytes = (bytes: number) => `${Math.ceil(bytes / MEGABYTE)} MB`;

export const CUT_SMALLER =
  'Cut the city out of it first, for example with "osmium extract".';
