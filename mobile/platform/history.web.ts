/** A browser has already moved back by the time that a screen refuses to close. */
export function undoBrowserBack(): void {
  window.history.forward();
}
