import type { Device } from './device';

/** Calls `listener` after a change to the database, once the writer's own result has been painted. */
export function afterChange(device: Device, listener: () => void): () => void {
  let frame = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;
  const unsubscribe = device.db.onChange(() => {
    cancelAnimationFrame(frame);
    // A frame's callback runs before it is painted, and a timer set there runs after.
    frame = requestAnimationFrame(() => (timer = setTimeout(listener)));
  });
  return () => {
    unsubscribe();
    cancelAnimationFrame(frame);
    clearTimeout(timer);
  };
}
