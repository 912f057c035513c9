export const MAX_JSON_BYTES = 64 * 1024;
export const MAX_FILE_ROWS = 200_000;
/** ₹10 crore. At a rate of 100% its product with the basis points is still an exact integer. */
export const MAX_ORDER_PAISE = 10_000_000_000;
export const MAX_DENOMINATION_RUPEES = 1_000_000;

export const FILE_TOO_LARGE = 'The file is larger than 20 MB. Split it and import each part.';
