/** Sizes well above real use. Both sides refuse anything past them. */
export const LIMITS = {
  householdMembers: 50,
  /** Removed members stay on record, so they count here. */
  householdMemberRecords: 200,
  paymentsPerMembership: 100,
  bands: 20,
  batchItems: 200,
  /** Entries of one cash book in one reply. */
  cashEntriesShown: 20_000,
  /** Kebeles that one phone holds: a supervisor's whole woreda. */
  kebelesPerUser: 1000,
  shortText: 80,
  note: 500,
  photoBytes: 200_000,
  /** A request body, before and after decompression. */
  bodyBytes: 2_000_000,
} as const;
