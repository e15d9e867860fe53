/** A phone keeps no history of its own beside the navigator's. */
export function undoBrowserBack(): void {}
