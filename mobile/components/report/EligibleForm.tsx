import { MOST_ELIGIBLE, type Eligible, type Report } from '@cbhi/domain';
import { useState, type ReactElement } from 'react';
import { SaveFailure } from '@/components/supervise/SaveFailure';
import { SupervisePage } from '@/components/supervise/SupervisePage';
import { Button, Card, Text, TextField } from '@/components/ui';
import { useDateRange } from '@/hooks/supervise/useDateRange';
import { useLeaveWhenSaved } from '@/hooks/supervise/useLeaveWhenSaved';
import { useSupervisorChange } from '@/hooks/useSupervisor';
import { useWording } from '@/hooks/useWording';
import { toast } from '@/stores/toast';

/** Null for an empty field, and undefined for anything but a count. */
function readCount(typed: string): number | null | undefined {
  const text = typed.trim();
  if (text === '') return null;
  const count = /^(\d+|\d{1,3}(,\d{3})+)$/.test(text) ? Number(text.replace(/,/g, '')) : Infinity;
  return count <= MOST_ELIGIBLE ? count : undefined;
}

interface EligibleFormProps {
  period: NonNullable<Report['period']>;
  kebeles: Report['kebeles'];
}

export function EligibleForm({ period, kebeles }: EligibleFormProps): ReactElement {
  const { t } = useWording();
  const range = useDateRange();
  // Only what was typed is sent, so that a colleague's numbers for other kebeles stay.
  const [typed, setTyped] = useState<Record<string, string>>({});
  const [tried, setTried] = useState(false);
  const save = useSupervisorChange((api, counts: Eligible) => api.saveEligible(period.id, counts));
  const edits = Object.entries(typed);
  useLeaveWhenSaved('/supervise/report', edits.length > 0, save.isSuccess);

  function submit(): void {
    setTried(true);
    const counts = edits.flatMap(([id, text]) => {
      const eligible = readCount(text);
      return eligible === undefined ? [] : { id, eligible };
    });
    if (counts.length === edits.length)
      save.mutate(counts, { onSuccess: () => toast(t('report.eligibleSaved')) });
  }

  return (
    <SupervisePage
      title={t('report.eligible')}
      subtitle={range(period.windowStart, period.windowEnd)}
      footer={
        <>
          <SaveFailure error={save.error} />
          <Button label={t('common.save')} busy={save.isPending} onPress={submit} />
        </>
      }
    >
      <Text color="muted">{t('report.eligibleHint')}</Text>
      <Card>
        {kebeles.map(({ id, name, eligible }) => {
          const text = typed[id] ?? String(eligible ?? '');
          return (
            <TextField
              key={id}
              label={name}
              inputMode="numeric"
              value={text}
              onChangeText={(next) => setTyped((before) => ({ ...before, [id]: next }))}
              error={tried && readCount(text) === undefined ? t('report.eligibleInvalid') : null}
            />
          );
        })}
      </Card>
    </SupervisePage>
  );
}
