interface Shelf {
  getItem: (key: string) => Promise<string | null> | string | null;
  setItem: (key: string, value: string) => unknown;
  removeItem: (key: string) => unknown;
}

/** The places where a device can keep text. */
export type Shelves = Record<'secret' | 'cache' | 'settings', Shelf>;
