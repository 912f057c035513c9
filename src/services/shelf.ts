type Soon<Value> = Value | Promise<Value>;

interface Shelf {
  getItem: (key: string) => Soon<string | null>;
  setItem: (key: string, value: string) => unknown;
  removeItem: (key: string) => unknown;
}

/** The places where a device can keep text. */
export interface Shelves {
  /** For a few small values. On iOS it outlives the app. */
  secret: Shelf;
  plain: Shelf & { getAllKeys: () => Soon<readonly string[]> };
  /** What belongs to the device and not to its user. */
  settings: Shelf;
  /** Whether the other two end with a browser's tab. */
  areShortLived: boolean;
}
