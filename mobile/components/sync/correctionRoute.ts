import type { Action } from '@cbhi/domain';
import type { Href } from 'expo-router';

/** The form that made an action, opened to correct it. */
export function correctionRoute(action: Action, householdId: string): Href | null {
  const params = { id: householdId, corrects: action.id };
  switch (action.kind) {
    case 'enroll':
      return { pathname: '/enroll', params: { corrects: action.id } };
    case 'renew':
      return { pathname: '/household/[id]/renew', params };
    case 'pay':
      return {
        pathname: '/household/[id]/pay',
        params: { ...params, membershipId: action.payload.membershipId },
      };
    case 'addMember':
      return { pathname: '/household/[id]/add-member', params };
    case 'updateMember':
      return {
        pathname: '/household/[id]/member',
        params: { ...params, memberId: action.recordId },
      };
    case 'removeMember':
      return {
        pathname: '/household/[id]/remove-member',
        params: { ...params, memberId: action.recordId },
      };
    case 'updateHousehold':
      return { pathname: '/household/[id]/edit', params };
    case 'restoreMember':
      return { pathname: '/household/[id]/restore-member', params };
    case 'changeHead':
      return { pathname: '/household/[id]/head', params };
    case 'refund':
      return {
        pathname: '/household/[id]/refund',
        params: { ...params, membershipId: action.payload.membershipId },
      };
    case 'handover':
    case 'discard':
      return null;
  }
}
