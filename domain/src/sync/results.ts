/**
 * A stored result is replayed for ever, except these two, which depend on other work arriving:
 * the household's earlier item, or a record that a restore lost and another phone will resend.
 */
export function isProvisional(error: string | null | undefined): boolean {
  return error === 'blocked' || error === 'not_found';
}
