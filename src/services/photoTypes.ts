export type PhotoSource = 'camera' | 'gallery';

/** The addresses on the device of JPEGs that are already scaled down. There are none when the user backs out. */
export type Picked = string[] | 'cameraDenied' | 'unreadable';

/** It brings a photo of 1600 px to about 500 KB. */
export const PHOTO_QUALITY = 0.8;
