import { ENROLLMENT_DRAFT, type Draft } from '@/forms/enrollmentDraft';
import { loadDraft } from '@/services/database/drafts';
import { useDeviceQuery } from './useDevice';

/** The half-entered household, if one is waiting. Opening the wizard resumes it. */
export function useWaitingDraft(): Draft | null | undefined {
  return useDeviceQuery('draft', loadDraft<Draft>, [ENROLLMENT_DRAFT]).data;
}
