const PROVISIONAL = new Set([
  // The household's earlier item is not accepted yet.
  'blocked',
  // A restore lost the record, and another phone may send it again.
  'not_found',
  // The item is from a newer app, and the server may be updated.
  'unsupported',
  // The server doubts its own clock.
  'server_clock',
  // The item met a fault in the server.
  'server_error',
]);

/**
 * A failure that is not the item's own fault. Sent again, it is judged afresh, not replayed.
 *
 * So is any failure of an item that was `acknowledged` before a restore. What stands in its way may be
 * something that the restore undid, such as the void that had freed its receipt number.
 */
export function isProvisional(error: string | null | undefined, acknowledged = false): boolean {
  return !!error && (acknowledged || PROVISIONAL.has(error));
}
