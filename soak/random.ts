let state = Number(process.env.SEED ?? 20270105);

/** The same draws on every run. What they meet depends on timing. */
export const below = count =>
  Math.floor(((state = (state * 48271) % 2147483647) / 2147483647) * count);
export const pick = items => items[below(items.length)];
