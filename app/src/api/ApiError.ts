import {type ErrorBody, NEEDS_CONNECTION} from '@navmap/core';

/** The server's own words for this name a field and a rule, for a programmer. */
const INVALID_REQUEST =
  'The map service could not use that. Check what you entered, or update the app.';

export class ApiError extends Error {
  readonly code: string;

  /** `status` is null when no answer came from our backend. */
  constructor(
    readonly status: number | null,
    {code, message}: ErrorBody,
  ) {
    super(code === 'invalid_request' ? INVALID_REQUEST : message);
    this.code = code;
  }
}

export const unreachable = () =>
  new ApiError(null, {code: 'unreachable', message: NEEDS_CONNECTION});

/** Forbidden, timed out and overloaded say nothing about what was asked. */
const TURNED_AWAY = [403, 408, 429];

/** The backend is out of reach, refusing or failing, so the same call may work later. */
export function isOffline(error: unknown): boolean {
  return (
    error instanceof ApiError &&
    (error.status === null ||
      error.status >= 500 ||
      TURNED_AWAY.includes(error.status))
  );
}

export function hasStatus(error: unknown, status: number): boolean {
  return error instanceof ApiError && error.status === status;
}

/** For `catch`, where this status means that the work is already done. */
export const unlessStatus = (status: number) => (error: Error) => {
  if (!hasStatus(error, status)) {
    throw error;
  }
};
