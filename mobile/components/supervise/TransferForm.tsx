import {
  activeMembers,
  isClosed,
  type Household,
  type Relationship,
  type Transfer,
} from '@cbhi/domain';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { NewHeadFields } from '@/components/household/NewHeadFields';
import { Button, Card, ChoiceChips, FieldNote, Notice, Subheading } from '@/components/ui';
import { useNewHead } from '@/hooks/household/useNewHead';
import { useAgeText } from '@/hooks/useAgeText';
import { useProblemText } from '@/hooks/useProblemText';
import { useSupervisorChange } from '@/hooks/useSupervisor';
import { useWording } from '@/hooks/useWording';
import { confirm } from '@/stores/dialog';
import { HouseholdPicker } from './HouseholdPicker';
import { SaveFailure } from './SaveFailure';
import { SupervisePage } from './SupervisePage';

const DESTINATIONS = ['new', 'existing'] as const;
const ROLES = ['stays', 'head', 'spouse', 'child', 'parent', 'other'] as const;

export function TransferForm({ household }: { household: Household }): ReactElement {
  const { t } = useWording();
  const ageText = useAgeText();
  const problemText = useProblemText();
  const [destination, setDestination] = useState<(typeof DESTINATIONS)[number]>('new');
  const [picked, setPicked] = useState<Household>();
  const [roles, setRoles] = useState<Record<string, Relationship | 'stays'>>({});
  const [attempted, setAttempted] = useState(false);

  const people = activeMembers(household);
  const members = people.flatMap(({ id }) => {
    const relationship = roles[id] ?? 'stays';
    return relationship === 'stays' ? [] : { memberId: id, relationship };
  });
  const staying = people.filter(({ id }) => (roles[id] ?? 'stays') === 'stays');
  const needsHead =
    staying.length > 0 && !staying.some(({ relationship }) => relationship === 'head');
  const succession = useNewHead(needsHead ? staying : []);
  const to = destination === 'existing' ? picked : undefined;
  const headsWanted = to && !isClosed(to) ? 0 : 1;
  const heads = members.filter(({ relationship }) => relationship === 'head').length;
  const problem =
    members.length === 0
      ? t('supervise.transfer.nobody')
      : heads === headsWanted
        ? undefined
        : problemText('one_head');
  const unpicked = destination === 'existing' && !to;

  const save = useSupervisorChange(async (api, transfer: Transfer) => {
    const number = await api.transferPeople(household.id, transfer);
    void confirm({
      title: t('supervise.transfer.done', { number }),
      confirmLabel: t('common.close'),
      cancelLabel: null,
    });
  });
  function submit(): void {
    setAttempted(true);
    if (problem || unpicked || (needsHead && !succession.head)) return;
    const transfer = {
      members,
      toHouseholdId: to?.id,
      newHeadId: succession.head?.id,
      relationships: succession.relationships,
    };
    save.mutate(transfer, {
      onSuccess: () =>
        router.dismissTo({ pathname: '/supervise/household/[id]', params: { id: household.id } }),
    });
  }

  const footer = (
    <>
      <SaveFailure error={save.error} />
      <FieldNote error={attempted && !unpicked ? problem : undefined} />
      <Button label={t('common.save')} busy={save.isPending || save.isSuccess} onPress={submit} />
    </>
  );
  return (
    <SupervisePage
      title={t('supervise.transfer.title')}
      subtitle={household.householdNumber}
      footer={footer}
    >
      <Notice tone="info" title={t('supervise.transfer.hint')} />
      <Card>
        <ChoiceChips
          label={t('supervise.transfer.destination')}
          options={DESTINATIONS.map((value) => ({
            value,
            label: t(`supervise.transfer.${value}`),
          }))}
          value={destination}
          onChange={setDestination}
        />
        {destination === 'existing' && (
          <HouseholdPicker
            exceptId={household.id}
            value={picked}
            onChange={setPicked}
            error={attempted && unpicked ? problemText('same_household') : undefined}
          />
        )}
      </Card>
      <Card>
        <Subheading title={t('supervise.transfer.who')} />
        {people.map((person) => (
          <ChoiceChips
            key={person.id}
            label={`${person.fullName} · ${ageText(person)}`}
            options={ROLES.map((value) => ({
              value,
              label: t(value === 'stays' ? 'supervise.transfer.stays' : `relationship.${value}`),
            }))}
            value={roles[person.id] ?? 'stays'}
            onChange={(role) => setRoles({ ...roles, [person.id]: role })}
          />
        ))}
      </Card>
      {needsHead && <NewHeadFields choice={succession} attempted={attempted} />}
    </SupervisePage>
  );
}
