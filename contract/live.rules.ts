/** The server sends something at least this often, so a longer silence is a lost connection. */
export const BEAT_MS = 25_000;

/** The token is missing, wrong or no longer valid. */
export const CLOSED_UNAUTHORIZED = 4401;
