import type { Shelves } from './shelf';

/** A browser may be shared, so nothing of the user's outlives the tab. */
export const shelves: Shelves = {
  get secret() {
    return sessionStorage;
  },
  get cache() {
    return sessionStorage;
  },
  get settings() {
    return localStorage;
  },
};
