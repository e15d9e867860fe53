/** Far more distinct words than a woreda's names hold, and a few megabytes at most. */
const CAPACITY = 20_000;

/** Caches a pure function of one word. A full cache starts afresh. */
export function remember<T extends object>(compute: (word: string) => T): (word: string) => T {
  const known = new Map<string, T>();
  return (word) => {
    let value = known.get(word);
    if (value === undefined) {
      if (known.size >= CAPACITY) known.clear();
      value = compute(word);
      known.set(word, value);
    }
    return value;
  };
}
