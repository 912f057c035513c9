/** A card is issued only while it has this many days left. */
export const MIN_CARD_DAYS = 30;
