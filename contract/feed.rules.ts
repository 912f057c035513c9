export const MAX_POST_LENGTH = 2000;
export const MAX_COMMENT_LENGTH = 1000;
/** Of colleagues who are credited in a post, or mentioned in a comment. */
export const MAX_NAMED = 10;

export const INSIGHT_DAYS = 30;

/** Whether the character before an "@" makes it part of a word, as in an email address. */
export const isWordCharacter = (character = '') => /[\w.+\u00c0-\u1fff]/.test(character);
