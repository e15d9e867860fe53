import { isRunning, type Household, type Tariff } from '@cbhi/domain';
import { useWorkspace } from '@/hooks/useDevice';

/** The tariffs that may price this household's people: those that it holds, and the one on sale. */
export function useTariffs(household: Household): Pick<Tariff, 'extraRule' | 'coverageStart'>[] {
  const { today, openPeriod } = useWorkspace();
  const running = household.memberships.filter((membership) => isRunning(membership, today));
  return openPeriod ? [...running, openPeriod] : running;
}
