/** Far more distinct words than a woreda's names hold, and a few megabytes at most. */
const CAPACITY = 20_000;

/** Caches a pure function of one text. A full cache starts afresh. */
export function remember<T extends object | string | number>(
  compute: (text: string) => T,
  capacity = CAPACITY,
): (text: string) => T {
  const known = new Map<string, T>();
  return (text) => {
    let value = known.get(text);
    if (value === undefined) {
      if (known.size >= capacity) known.clear();
      value = compute(text);
      known.set(text, value);
    }
    return value;
  };
}

/** The same for two texts, which is quicker than joining them into one. */
export function rememberPairs(
  compute: (first: string, second: string) => number,
): (first: string, second: string) => number {
  const known = new Map<string, Map<string, number>>();
  let size = 0;
  return (first, second) => {
    let value = known.get(first)?.get(second);
    if (value === undefined) {
      if (size++ % CAPACITY === 0) known.clear();
      value = compute(first, second);
      known.set(first, (known.get(first) ?? new Map<string, number>()).set(second, value));
    }
    return value;
  };
}
