/** Far more distinct words than a woreda's names hold, and a few megabytes at most. */
const CAPACITY = 20_000;

/** Caches a pure function of one text. A full cache starts afresh. */
export function remember<T extends object | string | number>(
  compute: (text: string) => T,
): (text: string) => T {
  const known = new Map<string, T>();
  return (text) => {
    let value = known.get(text);
    if (value === undefined) {
      if (known.size >= CAPACITY) known.clear();
      value = compute(text);
      known.set(text, value);
    }
    return value;
  };
}
