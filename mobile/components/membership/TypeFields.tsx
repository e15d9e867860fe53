import {
  MEMBERSHIP_TYPES,
  membershipProblems,
  type MembershipType,
  type Period,
} from '@cbhi/domain';
import { useRef, type ReactElement } from 'react';
import type { TextInput } from 'react-native';
import { Column } from '@/components/layout';
import { ChoiceChips, TextField } from '@/components/ui';
import { useProblemText } from '@/hooks/useProblemText';
import { useWording } from '@/hooks/useWording';
import type { TypeForm } from '@/forms/membershipForm';
import { BandField } from './BandField';
import { IndigentReferenceField, type IndigentApplicant } from './IndigentReferenceField';

const ICONS = { paying: 'cash-outline', indigent: 'document-text-outline' } as const;

interface TypeFieldsProps {
  form: TypeForm;
  onChange: (change: Partial<TypeForm>) => void;
  attempted: boolean;
  period: Period;
  household: IndigentApplicant;
  /** Asks what became of any typed payment, and gives that in words. Null when the officer keeps it. */
  dropCash: () => Promise<string | null>;
}

export function TypeFields({
  form,
  onChange,
  attempted,
  period,
  household,
  dropCash,
}: TypeFieldsProps): ReactElement {
  const { t } = useWording();
  const problemText = useProblemText();
  const note = useRef<TextInput>(null);
  const shown = attempted ? membershipProblems(form) : {};

  async function chooseType(type: MembershipType): Promise<void> {
    if (type === 'paying' || form.type === 'indigent') return onChange({ type });
    const fate = await dropCash();
    if (fate === null) return;
    // In the note, it tells the office why a receipt of the book has no payment.
    onChange({ type, indigentNote: [form.indigentNote.trim(), fate].filter(Boolean).join('\n') });
  }

  return (
    <Column gap="md">
      <ChoiceChips
        label={t('membership.type')}
        options={MEMBERSHIP_TYPES.map((value) => ({
          value,
          label: t(`membershipType.${value}`),
          icon: ICONS[value],
        }))}
        value={form.type}
        hint={form.type ? t(`membership.${form.type}Hint`) : undefined}
        error={problemText(shown.type)}
        onChange={(type) => void chooseType(type)}
      />
      {form.type === 'paying' && (
        <BandField period={period} band={form.band} onChange={(band) => onChange({ band })} />
      )}
      {form.type === 'indigent' && (
        <>
          <IndigentReferenceField
            value={form.indigentRef}
            error={problemText(shown.indigentRef)}
            periodId={period.id}
            household={household}
            onChange={(indigentRef) => onChange({ indigentRef })}
            onSubmit={() => note.current?.focus()}
          />
          <TextField
            ref={note}
            multiline
            label={t('membership.indigentNote')}
            error={problemText(shown.indigentNote)}
            value={form.indigentNote}
            onChangeText={(indigentNote) => onChange({ indigentNote })}
          />
        </>
      )}
    </Column>
  );
}
