import { firstProblem, type Period, type PeriodSettings } from '@cbhi/domain';
import { useState, type ReactElement } from 'react';
import { Button, Card, DateField, FieldNote, Notice, Subheading } from '@/components/ui';
import { toast } from '@/stores/toast';
import { useWorkspace } from '@/hooks/useDevice';
import { useProblemText } from '@/hooks/useProblemText';
import { useSupervisorChange } from '@/hooks/useSupervisor';
import { draftOf, nextDraft, readDraft, type PeriodDateField } from '@/forms/periodDraft';
import { SaveFailure } from './SaveFailure';
import { SupervisePage } from './SupervisePage';
import { TariffFields } from './TariffFields';
import { useLeaveWhenSaved } from '@/hooks/supervise/useLeaveWhenSaved';
import { useWording } from '@/hooks/useWording';

interface PeriodFormProps {
  period: Period | undefined;
  /** The scheme's other periods, the latest first. */
  others: Period[];
}

export function PeriodForm({ period, others }: PeriodFormProps): ReactElement {
  const { t } = useWording();
  const problemText = useProblemText();
  const { today } = useWorkspace();
  // The version that was opened is the one sent back, so that a colleague's edit is not overwritten.
  const [opened] = useState(period);
  const [initial] = useState(() => (period ? draftOf(period) : nextDraft(others[0], today)));
  const [draft, setDraft] = useState(initial);
  const [tried, setTried] = useState(false);
  const save = useSupervisorChange((api, valid: PeriodSettings) => api.savePeriod(valid, opened));
  useLeaveWhenSaved('/supervise/periods', draft !== initial, save.isSuccess);

  const { settings, problems } = readDraft(draft, opened?.status ?? 'draft', others);
  // A period that has just been created is among the others, and would seem to overlap itself.
  const shown = tried && !save.isPending && !save.isSuccess ? problems : {};
  const wordProblem = (problem: string | undefined): string | undefined =>
    problem === 'date_invalid' ? t('supervise.periods.dateRequired') : problemText(problem);

  function submit(): void {
    setTried(true);
    if (settings) save.mutate(settings, { onSuccess: () => toast(t('supervise.periods.saved')) });
  }

  const dateField = (field: PeriodDateField): ReactElement => (
    <DateField
      label={t(`supervise.periods.${field}`)}
      value={draft[field]}
      onChange={(date) => setDraft((before) => ({ ...before, [field]: date }))}
      error={wordProblem(shown[field])}
    />
  );

  return (
    <SupervisePage
      title={t(opened ? 'supervise.periods.edit' : 'supervise.periods.new')}
      footer={
        <>
          <SaveFailure error={save.error} />
          <FieldNote error={wordProblem(firstProblem(shown))} />
          <Button label={t('common.save')} busy={save.isPending} onPress={submit} />
        </>
      }
    >
      {opened && opened.status !== 'draft' && (
        <Notice tone="info" title={t('supervise.periods.editHint')} />
      )}
      <TariffFields
        draft={draft}
        problems={shown}
        onChange={(change) => setDraft((before) => ({ ...before, ...change }))}
      />
      <Card>
        <Subheading title={t('supervise.periods.window')} />
        {dateField('windowStart')}
        {dateField('windowEnd')}
      </Card>
      <Card>
        <Subheading title={t('supervise.periods.coverage')} />
        {dateField('coverageStart')}
        {dateField('coverageEnd')}
      </Card>
    </SupervisePage>
  );
}
