/** Receipt numbers and indigent references are compared without case or spaces. */
export function referenceKey(reference: string): string {
  return reference
    .normalize('NFKC')
    .replace(/[\s\p{Cf}]/gu, '')
    .toUpperCase();
}

export function permanentNumber(serial: number): string {
  return `H-${String(serial).padStart(6, '0')}`;
}

/** The server gives each sign-in its own device number, so no two phones can make the same one. */
export function temporaryNumber(deviceNumber: number, serial: number): string {
  return `T-${deviceNumber}-${serial}`;
}
