export const NEEDS_CONNECTION = 'Needs connection';
export const SHOWING_SAVED_DATA = 'Offline, showing saved data';
