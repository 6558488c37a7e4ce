import type {Openness} from '@navmap/core';

export type {Openness};

/** Reads opening hours by one city's clock and holidays. Null for text that cannot be read. */
export type HoursReader = (
  hours: string,
) => ((atMs: number) => Openness) | null;
