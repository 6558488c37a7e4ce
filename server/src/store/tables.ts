/**
 * Columns hold text, numbers and bytes only: libsql aborts the process when it is handed a boolean.
 * Times are ISO 8601 text in UTC, which both databases compare alike.
 */
export interface Tables {
  /** One row: the parts that make up the city that is being served. */
  current_city: {
    version: number;
    map: string | null;
    timetable: string | null;
    team: string | null;
    choices: string | null;
    map_source: string | null;
    timetable_source: string | null;
  };
  /** `format` is the pack's version. */
  city_parts: {id: string; format: number; bytes: number; created_at: string};
  city_chunks: {
    part_id: string;
    position: number;
    content: Uint8Array | ArrayBuffer;
  };
  users: {id: string; contact_hash: string; created_at: string};
  sessions: {
    token_hash: string;
    user_id: string;
    created_at: string;
    expires_at: string;
  };
  /** The tokens of deleted accounts, to tell a repeated deletion from one that a lapsed token could not make. */
  deleted_sessions: {token_hash: string; expires_at: string};
  sign_in_codes: {
    contact_hash: string;
    salt: string;
    code_hash: string;
    tries: number;
    expires_at: string;
  };
  quotas: {name: string; used: number; expires_at: string};
  favourites: {
    id: string;
    user_id: string;
    place_id: string;
    label: string;
    created_at: string;
  };
  feedback: {
    id: string;
    user_id: string | null;
    category: string;
    text: string;
    place_id: string | null;
    app_edition: string;
    created_at: string;
    /** The spot that it is about, if the traveller sent one. */
    lat: number | null;
    lng: number | null;
    floor: number | null;
    /** What was in the way there, such as "the lift". */
    spot_name: string | null;
  };
}
