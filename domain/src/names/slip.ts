const KEYBOARD_ROWS = 'qwertyuiop asdfghjkl zxcvbnm';

function areNeighbourKeys(a: string, b: string): boolean {
  return KEYBOARD_ROWS.includes(a + b) || KEYBOARD_ROWS.includes(b + a);
}

/**
 * One letter missed or added, two letters swapped, or the next key hit. Any other changed letter
 * is how names differ (Kebede, Kebebe), so it is no slip, and
 * neither is a changed first letter (Jemal, Kemal).
 */
export function isOneSlipApart(a: string, b: string): boolean {
  if (a.length < b.length) return isOneSlipApart(b, a);
  if (a.length - b.length > 1 || a === b) return false;
  let at = 0;
  while (a[at] === b[at]) at++;
  if (at === 0) return false;
  if (a.length > b.length) return a.slice(at + 1) === b.slice(at);
  if (a.slice(at + 1) === b.slice(at + 1)) return areNeighbourKeys(a.charAt(at), b.charAt(at));
  return a[at] === b[at + 1] && a[at + 1] === b[at] && a.slice(at + 2) === b.slice(at + 2);
}
