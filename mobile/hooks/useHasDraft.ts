import { loadDraft } from '@/services/database/drafts';
import { useDeviceQuery } from './useDevice';

export const ENROLLMENT_DRAFT = 'enrollment';

/** Whether a half-entered household is waiting. Opening the wizard resumes it. */
export function useHasDraft(): boolean {
  return !!useDeviceQuery('draft', loadDraft, [ENROLLMENT_DRAFT]).data;
}
