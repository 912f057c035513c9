export const MAX_PHOTO_SIDE = 1600;
export const MAX_UPLOAD_BYTES = 15 * 1024 * 1024;
/** An upload that nothing has used by then is cleared away. */
export const UNUSED_PHOTO_HOURS = 24;

export const thumbnailOf = (url: string) => `${url}&size=small`;
