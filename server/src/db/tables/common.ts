import type { ExtraRule } from '@cbhi/domain';

// One set of types serves both databases: money is santim, days and moments are ISO text, and
// booleans are 0 or 1.
export type Bit = 0 | 1;

export interface InScheme {
  schemeId: string;
  id: string;
}

export interface TermsColumns {
  premiumPerHousehold: number;
  premiumPerExtraMember: number;
  includedMembers: number;
  extraRule: ExtraRule;
  registrationFee: number;
  coverageStart: string;
  coverageEnd: string;
}

export interface InCashBook {
  /** The scheme's sequence at its last change. It is the cursor of its officer's cash book. */
  sequence: number;
}
