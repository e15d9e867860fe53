import { tidyName, type Person } from '@cbhi/domain';
import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useQueries, useQuery } from '@tanstack/react-query';
import { deviceQuery, useDevice, useWorkspace, type DeviceQuery } from '@/hooks/useDevice';
import { findPossibleDuplicates, type PossibleDuplicate } from '@/services/queries/checks';
import type { MemberForm } from '@/forms/memberForm';

const MOST_SHOWN = 3;

/** A saved member's id keeps them from matching their own record. */
export type CheckedMember = Pick<
  MemberForm,
  'fullName' | 'sex' | 'dateOfBirth' | 'dobEstimated'
> & { id: string };
export type Duplicate = PossibleDuplicate<Person & { id: string }>;

const fewest = (found: Duplicate[]): Duplicate[] => found.slice(0, MOST_SHOWN);

/** Those of whom enough has been typed to compare. */
export function comparablePeople(members: CheckedMember[]): Duplicate['person'][] {
  return members.flatMap(({ id, fullName: typed, sex, dateOfBirth, dobEstimated }) => {
    const fullName = tidyName(typed);
    return fullName && sex && dateOfBirth ? { id, fullName, sex, dateOfBirth, dobEstimated } : [];
  });
}

/** An answer stands until the person, the day or the phone's households change. */
function useCheck(kebeleId: string): (member: CheckedMember) => DeviceQuery<Duplicate[]> {
  const device = useDevice();
  const { today } = useWorkspace();
  const enabled = useIsFocused();
  return (member) => {
    const people = comparablePeople([member]);
    const check = deviceQuery(device, findPossibleDuplicates, [kebeleId, people, today]);
    return { ...check, enabled, staleTime: Infinity, select: fewest };
  };
}

/** Who in the kebele may be this person. */
export function useDuplicates(kebeleId: string, member: CheckedMember): Duplicate[] {
  const checkOf = useCheck(kebeleId);
  return useQuery({ ...checkOf(member), placeholderData: keepPreviousData }).data ?? [];
}

export interface FamilyDuplicates {
  found: Duplicate[];
  /** Someone has not been checked as they now are. */
  checking: boolean;
}

export function useFamilyDuplicates(kebeleId: string, members: CheckedMember[]): FamilyDuplicates {
  const checkOf = useCheck(kebeleId);
  return useQueries({
    queries: members.map(checkOf),
    combine: (checks) => ({
      found: checks.flatMap((check) => check.data ?? []),
      checking: checks.some((check) => check.isPending),
    }),
  });
}
