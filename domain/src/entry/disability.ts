import { isCore, type Tariff } from '../household/premium';
import type { Relative } from './family-ages';

/** Whether a disability would change what this person costs. It is private, so it is asked only then. */
export function disabilityMatters(
  { relationship, dateOfBirth }: Omit<Relative, 'id'>,
  tariffs: readonly Pick<Tariff, 'extraRule' | 'coverageStart'>[],
): boolean {
  if (!relationship || !dateOfBirth) return false;
  return tariffs.some(({ extraRule, coverageStart }) => {
    const coreIf = (disabled: boolean): boolean =>
      isCore({ relationship, dateOfBirth, disabled }, coverageStart);
    return extraRule === 'core_family' && coreIf(true) !== coreIf(false);
  });
}
