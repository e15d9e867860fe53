import { createHmac, timingSafeEqual } from 'node:crypto';

// 96 bits.
const MAC_LENGTH = 16;

/** `claim.mac`. The MAC also covers `about`, so the claim cannot be moved to anything else. */
export function sign(secret: string, claim: string, about: readonly unknown[]): string {
  const hmac = createHmac('sha256', secret).update(JSON.stringify([claim, ...about]));
  return `${claim}.${hmac.digest('base64url').slice(0, MAC_LENGTH)}`;
}

/** The claim, or null unless this server signed it about the same thing. */
export function verify(secret: string, signed: string, about: readonly unknown[]): string | null {
  const claim = signed.slice(0, -MAC_LENGTH - 1);
  const expected = Buffer.from(sign(secret, claim, about));
  const given = Buffer.from(signed);
  return expected.length === given.length && timingSafeEqual(expected, given) ? claim : null;
}
