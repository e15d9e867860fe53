export interface SilenceWatch {
  /** Aborts once `limitMs` pass with no restart. */
  signal: AbortSignal;
  restart(): void;
  stop(): void;
}

/** Limits silence, not the whole call, so that a page arrives however slowly it comes. */
export function watchForSilence(limitMs: number): SilenceWatch {
  const controller = new AbortController();
  const giveUp = (): void => controller.abort();
  let timer: ReturnType<typeof setTimeout> | undefined = setTimeout(giveUp, limitMs);
  return {
    signal: controller.signal,
    restart() {
      // axios may report its last progress after the call has ended.
      if (timer === undefined) return;
      clearTimeout(timer);
      timer = setTimeout(giveUp, limitMs);
    },
    stop() {
      clearTimeout(timer);
      timer = undefined;
    },
  };
}
