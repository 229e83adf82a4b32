/** The first item with the highest score. `items` must not be empty. */
export function bestOf<Item>(
  items: readonly Item[],
  score: (item: Item, index: number) => number,
): Item {
  let [best, bestScore] = [0, -Infinity];
  items.forEach((item, index) => {
    const own = score(item, index);
    if (own > bestScore) [best, bestScore] = [index, own];
  });
  return items[best]!;
}

/** The index of the first rising value that is at least `value`. */
export function firstFrom(rising: readonly number[], value: number): number {
  let [low, high] = [0, rising.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (rising[middle]! < value) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** The index of the rising value that lies nearest. */
export function nearest(rising: readonly number[], value: number): number {
  const after = firstFrom(rising, value);
  const [below, above] = [rising[after - 1], rising[after] ?? Infinity];
  return below !== undefined && value - below <= above - value
    ? after - 1
    : after;
}

export const average = (values: readonly number[]): number =>
  values.reduce((sum, value) => sum + value, 0) / (values.length || 1);

export const median = (values: readonly number[]): number =>
  [...values].sort((a, b) => a - b)[values.length >> 1] ?? 0;

/** The distances between neighbours. */
export const gaps = (values: readonly number[]): number[] =>
  values.slice(1).map((value, index) => value - values[index]!);
