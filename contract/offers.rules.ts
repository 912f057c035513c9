/** An offer is due to be checked again this long after it was verified. An open-ended one then ends. */
export const VERIFIED_FOR_DAYS = 90;

export const OFFER_STATES = ['waiting', 'scheduled', 'live', 'expired', 'withdrawn'] as const;
