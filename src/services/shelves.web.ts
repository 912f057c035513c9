import type { Shelves } from './shelf';

const over = (storage: () => Storage): Shelves['plain'] => ({
  getItem: key => storage().getItem(key),
  setItem: (key, value) => storage().setItem(key, value),
  removeItem: key => storage().removeItem(key),
  getAllKeys: () => Object.keys(storage()),
});

/** A browser may be shared, so nothing of the user's outlives the tab unless they ask. */
export const shelves: Shelves = {
  secret: over(() => sessionStorage),
  plain: over(() => sessionStorage),
  settings: over(() => localStorage),
  areShortLived: true,
};
