export interface Position {
  lat: number;
  lng: number;
}

/** Why there is no position. Each has its own remedy. */
export type NoPosition = 'denied' | 'approximate' | 'off' | 'noFix' | 'inexact' | 'failed';

interface Fix {
  latitude: number;
  longitude: number;
  accuracy: number | null;
}

/** Starts the system's updates, and returns what stops them. */
type Watch = (
  onFix: (fix: Fix) => void,
  onFailure: (cause: NoPosition) => void,
) => Promise<() => void>;

// With no data connection, a first satellite fix takes minutes.
const LONGEST_SEARCH_MS = 5 * 60_000;
// A cell tower gives a point kilometres from the house.
const WORST_ACCURACY_METRES = 200;

/** Waits through rough fixes for one that is near enough to mark a house. */
export async function firstGoodFix(
  watch: Watch,
  signal: AbortSignal,
): Promise<Position | NoPosition> {
  const deadline = Date.now() + LONGEST_SEARCH_MS;
  let cause: NoPosition = 'noFix';
  let finish!: (result: Position | NoPosition) => void;
  const result = new Promise<Position | NoPosition>((resolve) => (finish = resolve));

  const stop = await watch(({ latitude, longitude, accuracy }) => {
    // Timers stop while the screen sleeps, and by now the officer may be at another house.
    if (Date.now() > deadline) finish(cause);
    else if ((accuracy ?? 0) > WORST_ACCURACY_METRES) cause = 'inexact';
    else finish({ lat: latitude, lng: longitude });
  }, finish);
  const timer = setTimeout(() => finish(cause), LONGEST_SEARCH_MS);
  if (signal.aborted) finish(cause);
  signal.addEventListener('abort', () => finish(cause));
  return result.finally(() => {
    clearTimeout(timer);
    stop();
  });
}
