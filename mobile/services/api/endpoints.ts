export const API_PATHS = {
  token: '/auth/token',
  revoke: '/auth/revoke',
  sync: '/sync',
  households: '/households',
  photo: (memberId: string): string => `/photos/${memberId}`,
  periods: '/periods',
  officers: '/officers',
  deactivateOfficer: (userId: string): string => `/officers/${userId}/deactivate`,
  assignments: '/assignments',
  flags: '/duplicate-flags',
  resolveFlag: (flagId: string): string => `/duplicate-flags/${flagId}/resolve`,
  heldItems: '/held-items',
  decideHeldItem: (officerId: string, itemId: string): string =>
    `/held-items/${officerId}/${itemId}/resolve`,
  cancelMembership: (membershipId: string): string => `/memberships/${membershipId}/cancel`,
  voidPayment: (paymentId: string): string => `/payments/${paymentId}/void`,
  totals: (periodId: string): string => `/periods/${periodId}/totals`,
} as const;
