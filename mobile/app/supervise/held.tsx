import type { HeldQuery } from '@cbhi/domain';
import { useState, type ReactElement } from 'react';
import { HeldCard } from '@/components/supervise/HeldCard';
import { HeldDecisions } from '@/components/supervise/HeldDecisions';
import { Loaded } from '@/components/supervise/Loaded';
import { Pager } from '@/components/supervise/Pager';
import { SupervisePage } from '@/components/supervise/SupervisePage';
import { Tick } from '@/components/supervise/Tick';
import { ChoiceChips, NothingHere, Notice, Text } from '@/components/ui';
import { heldKeyOf, useHeldChoice } from '@/hooks/supervise/useHeldChoice';
import { useProblemText } from '@/hooks/useProblemText';
import { useSupervisorQuery } from '@/hooks/useSupervisor';
import { useWording } from '@/hooks/useWording';

const STATES = ['held', 'rejected'] as const;
const EVERYONE = '';

export default function HeldWork(): ReactElement {
  const { t } = useWording();
  const problemText = useProblemText();
  const [list, setList] = useState<HeldQuery>({ state: 'held', page: 0 });
  const [wanted, setWanted] = useState(EVERYONE);
  const query = useSupervisorQuery('listHeldItems', list);
  const items = query.data?.items ?? [];
  const officers = new Map(items.map((item) => [item.officerId, item.officerName]));
  const officerId = officers.has(wanted) ? wanted : EVERYONE;
  const shown = items.filter((item) => officerId === EVERYONE || item.officerId === officerId);
  const { chosen, toggle, toggleAll, decide, outcome, clear } = useHeldChoice(shown);

  function show(change: Partial<HeldQuery>): void {
    clear();
    setList({ ...list, ...change });
  }

  return (
    <SupervisePage
      title={t('supervise.held.title')}
      footer={
        chosen.length > 0 && <HeldDecisions state={list.state} chosen={chosen} decide={decide} />
      }
    >
      <ChoiceChips
        labelHidden
        label={t('supervise.show')}
        options={STATES.map((value) => ({ value, label: t(`supervise.held.states.${value}`) }))}
        value={list.state}
        onChange={(state) => show({ state, page: 0 })}
      />
      {!!outcome?.failures.length && (
        <Notice
          tone="warning"
          title={t('supervise.held.someLeft', { n: outcome.failures.length, all: outcome.count })}
        >
          {outcome.failures.map(({ item, error }) => (
            <Text key={heldKeyOf(item)} variant="small">
              {`${item.subject ?? item.officerName}: ${problemText(error)}`}
            </Text>
          ))}
        </Notice>
      )}
      <Loaded query={query}>
        {({ more }) => (
          <>
            {items.length === 0 && (
              <NothingHere
                icon="checkmark-done-outline"
                tone="success"
                title={t(`supervise.held.${list.state === 'held' ? 'empty' : 'noneRejected'}`)}
                message={list.state === 'held' ? t('supervise.held.emptyHint') : undefined}
              />
            )}
            {officers.size > 1 && (
              <ChoiceChips
                label={t('supervise.held.officer')}
                options={[[EVERYONE, t('supervise.all')] as const, ...officers].map(
                  ([value, label]) => ({ value, label }),
                )}
                value={officerId}
                onChange={setWanted}
              />
            )}
            {shown.length > 1 && (
              <Tick
                label={t('supervise.held.chooseAll', { n: shown.length })}
                checked={chosen.length === shown.length}
                onPress={toggleAll}
              />
            )}
            {shown.map((item) => (
              <HeldCard
                key={heldKeyOf(item)}
                item={item}
                chosen={chosen.includes(item)}
                onToggle={toggle}
              />
            ))}
            <Pager page={list.page} more={more} onChange={(page) => show({ page })} />
          </>
        )}
      </Loaded>
    </SupervisePage>
  );
}
