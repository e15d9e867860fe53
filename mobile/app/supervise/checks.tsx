import { CHECK_KINDS, type CheckKind, type ChecksQuery } from '@cbhi/domain';
import { useState, type ReactElement } from 'react';
import { Row } from '@/components/layout';
import { CheckCard } from '@/components/supervise/CheckCard';
import { ConfirmButton } from '@/components/supervise/ConfirmButton';
import { Loaded } from '@/components/supervise/Loaded';
import { Pager } from '@/components/supervise/Pager';
import { SupervisePage } from '@/components/supervise/SupervisePage';
import { ChoiceChips, NothingHere, OptionSheet, Pill, type Option } from '@/components/ui';
import { useSupervisorQuery } from '@/hooks/useSupervisor';
import { useWording } from '@/hooks/useWording';

const STATES = ['open', 'seen'] as const;

export default function Checks(): ReactElement {
  const { t } = useWording();
  const [list, setList] = useState<ChecksQuery>({ state: 'open', page: 0 });
  const [picking, setPicking] = useState(false);
  const query = useSupervisorQuery('listChecks', list);
  const counts = query.data?.counts ?? {};
  const kindText = (kind?: CheckKind): string =>
    t(kind ? `supervise.checks.kind.${kind}` : 'supervise.all');
  const kinds: Option<CheckKind | 'all'>[] = [
    { value: 'all', label: kindText() },
    ...CHECK_KINDS.filter((kind) => counts[kind]).map((value) => ({
      value,
      label: `${kindText(value)} (${counts[value]})`,
    })),
  ];

  return (
    <SupervisePage title={t('supervise.checks.title')}>
      <ChoiceChips
        labelHidden
        label={t('supervise.show')}
        options={STATES.map((value) => ({ value, label: t(`supervise.checks.states.${value}`) }))}
        value={list.state}
        onChange={(state) => setList({ state, page: 0 })}
      />
      <Row>
        <Pill
          icon="funnel-outline"
          trailingIcon="chevron-down"
          label={kindText(list.kind)}
          onPress={() => setPicking(true)}
        />
      </Row>
      <OptionSheet
        visible={picking}
        title={t('supervise.show')}
        options={kinds}
        value={list.kind ?? 'all'}
        onChange={(kind) => setList({ ...list, kind: kind === 'all' ? undefined : kind, page: 0 })}
        onClose={() => setPicking(false)}
      />
      <Loaded query={query}>
        {({ checks, more }) => (
          <>
            {checks.length === 0 && (
              <NothingHere
                icon="checkmark-done-outline"
                tone="success"
                title={t('supervise.checks.empty')}
                message={list.state === 'open' ? t('supervise.checks.emptyHint') : undefined}
              />
            )}
            {checks.map((check) => (
              <CheckCard key={check.id} check={check} />
            ))}
            {list.state === 'open' && checks.length > 1 && (
              <ConfirmButton
                label={t('supervise.checks.markAll', { n: checks.length })}
                question={t('supervise.checks.markAllTitle')}
                consequence={t('supervise.checks.markAllMessage')}
                done={t('supervise.checks.marked')}
                change={(api) => api.markChecksSeen(checks.map(({ id }) => id))}
              />
            )}
            <Pager page={list.page} more={more} onChange={(page) => setList({ ...list, page })} />
          </>
        )}
      </Loaded>
    </SupervisePage>
  );
}
