import type { Draft } from '@/components/enroll/draft';
import { loadDraft } from '@/services/database/drafts';
import { useDeviceQuery } from './useDevice';

export const ENROLLMENT_DRAFT = 'enrollment';

/** The half-entered household, if one is waiting. Opening the wizard resumes it. */
export function useWaitingDraft(): Draft | null | undefined {
  return useDeviceQuery('draft', loadDraft<Draft>, [ENROLLMENT_DRAFT]).data;
}
