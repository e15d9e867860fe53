import type { AgeDoubt, IsoDate } from '@cbhi/domain';
import { useAgeText } from '@/hooks/useAgeText';
import { useWording } from '@/hooks/useWording';
import { confirm } from '@/stores/dialog';

type Doubt = AgeDoubt<{ fullName: string; dateOfBirth: IsoDate; dobEstimated: boolean }>;

/** Asks about unlikely ages. True at once when there are none, and when the officer goes on. */
export function useAgeQuestion(): (doubts: Doubt[]) => Promise<boolean> {
  const { t } = useWording();
  const ageText = useAgeText();

  function sentence(doubt: Doubt): string {
    const person = { name: doubt.person.fullName.trim(), age: ageText(doubt.person) };
    if (doubt.kind === 'young_head') return t('member.youngHead', person);
    const parent = { parent: doubt.parent.fullName.trim(), parentAge: ageText(doubt.parent) };
    return t('member.youngParent', { ...person, ...parent });
  }

  return async (doubts) =>
    doubts.length === 0 ||
    confirm({
      title: t('member.ageDoubtTitle'),
      message: doubts.map(sentence).join('\n\n'),
      confirmLabel: t('member.agesRight'),
      cancelLabel: t('member.checkAges'),
    });
}
