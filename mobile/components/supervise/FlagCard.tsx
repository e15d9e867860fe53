import { findById, type DuplicateFlag, type FlaggedMember } from '@cbhi/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Row } from '@/components/layout';
import { Card, ChoiceChips, Divider, StatusChip } from '@/components/ui';
import { useWorkspace } from '@/hooks/useDevice';
import { ConfirmButton } from './ConfirmButton';
import { FlagComparison } from './FlagComparison';
import { useFlaggedRecord, type FlaggedRecord } from '@/hooks/supervise/useFlaggedRecord';

/** The earlier record, unless that would end the person's cover. Joined households keep theirs. */
function proposedRecord(earlier: FlaggedRecord, later: FlaggedRecord): FlaggedRecord {
  return later.status === 'active' && earlier.status !== 'active' ? later : earlier;
}

function effectsOf(
  kept: FlaggedMember,
  dropped: FlaggedMember,
): ('mergeHouseholds' | 'mergePerson' | 'mergeNewHead')[] {
  if (
    kept.householdId !== dropped.householdId &&
    dropped.relationship === 'head' &&
    (kept.relationship === 'head' || dropped.relatives.length === 0)
  )
    return ['mergeHouseholds'];
  const losesHead = dropped.relationship === 'head' && kept.householdId !== dropped.householdId;
  return losesHead ? ['mergePerson', 'mergeNewHead'] : ['mergePerson'];
}

export function FlagCard({ flag }: { flag: DuplicateFlag }): ReactElement {
  const { t } = useTranslation();
  const kebele = findById(useWorkspace().kebeles, flag.kebeleId);
  const earlier = useFlaggedRecord(flag.matchMember);
  const later = useFlaggedRecord(flag.member);
  const [chosenId, setChosenId] = useState<string>();
  const keepMemberId = chosenId ?? proposedRecord(earlier, later).id;
  const [kept, dropped] = keepMemberId === earlier.id ? [earlier, later] : [later, earlier];
  const named = {
    kept: kept.fullName,
    keptNumber: kept.householdNumber,
    droppedNumber: dropped.householdNumber,
  };
  const effects = effectsOf(kept, dropped)
    .map((effect) => t(`supervise.duplicates.${effect}`, named))
    .join(' ');

  return (
    <Card testID="flag">
      {kebele && (
        <Row>
          <StatusChip label={kebele.name} icon="location-outline" />
        </Row>
      )}
      <FlagComparison earlier={earlier} later={later} />
      <Divider />
      <ChoiceChips
        grid
        label={t('supervise.duplicates.whichStays')}
        options={[
          { value: earlier.id, label: t('supervise.duplicates.earlier') },
          { value: later.id, label: t('supervise.duplicates.later') },
        ]}
        value={keepMemberId}
        onChange={setChosenId}
        hint={effects}
      />
      <Column>
        <ConfirmButton
          icon="git-merge-outline"
          label={t('supervise.duplicates.merge')}
          question={t('supervise.duplicates.mergeTitle')}
          consequence={`${effects} ${t('supervise.duplicates.cannotUndo')}`}
          done={t('supervise.duplicates.merged')}
          change={(api) => api.resolveFlag(flag.id, { action: 'merge', keepMemberId })}
        />
        <ConfirmButton
          kind="second"
          icon="people-outline"
          label={t('supervise.duplicates.keep')}
          question={t('supervise.duplicates.keepTitle')}
          consequence={t('supervise.duplicates.keepMessage')}
          done={t('supervise.duplicates.kept')}
          change={(api) => api.resolveFlag(flag.id, { action: 'keep' })}
        />
      </Column>
    </Card>
  );
}
