export const ERASURE_DAYS = 14;
