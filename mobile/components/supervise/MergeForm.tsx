import { findById, type DuplicateFlag } from '@cbhi/domain';
import type { ReactElement } from 'react';
import { ChoiceChips, Text } from '@/components/ui';
import { useMerge } from '@/hooks/supervise/useMerge';
import { useWorkspace } from '@/hooks/useDevice';
import { useWording } from '@/hooks/useWording';
import { ConfirmButton } from './ConfirmButton';
import { Loaded } from './Loaded';
import { MergeOutcome } from './MergeOutcome';
import { SamePeople } from './SamePeople';

export function MergeForm({ flag }: { flag: DuplicateFlag }): ReactElement {
  const { t } = useWording();
  const { kebeles } = useWorkspace();
  const merge = useMerge(flag);
  const { kept, dropped, decision, kebeleId } = merge;
  const kebeleName = (id: string | undefined): string => findById(kebeles, id)?.name ?? '';

  const joins = merge.preview.data?.joinHouseholds;
  const moves = kebeleId !== undefined && kebeleId !== kept.kebeleId;
  const named = {
    kept: kept.fullName,
    keptNumber: kept.householdNumber,
    droppedNumber: dropped.householdNumber,
    kebele: kebeleName(kebeleId),
  };
  const effects = [
    t(`supervise.duplicates.${joins ? 'mergeHouseholds' : 'mergePerson'}`, named),
    ...(moves ? [t('supervise.duplicates.mergeMoves', named)] : []),
  ].join(' ');

  return (
    <>
      <ChoiceChips
        grid
        label={t('supervise.duplicates.whichStays')}
        options={[
          { value: flag.matchMemberId, label: t('supervise.duplicates.earlier') },
          { value: flag.memberId, label: t('supervise.duplicates.later') },
        ]}
        value={kept.id}
        onChange={merge.keep}
      />
      <Loaded query={merge.preview}>
        {(preview) => (
          <>
            {kept.householdId !== dropped.householdId && dropped.family.length > 0 && (
              <ChoiceChips
                grid
                label={t('supervise.duplicates.whatMerges')}
                options={[
                  { value: 'family', label: t('supervise.duplicates.wholeFamily') },
                  { value: 'person', label: t('supervise.duplicates.onePerson') },
                ]}
                value={joins ? 'family' : 'person'}
                onChange={(what) => merge.choose({ joinHouseholds: what === 'family' })}
              />
            )}
            {joins && <SamePeople merge={merge} pairs={preview.samePeople} />}
            {preview.headChoices.length > 1 || preview.problem === 'new_head_required' ? (
              <ChoiceChips
                label={t('supervise.duplicates.whoHeads', {
                  number: (joins ? kept : dropped).householdNumber,
                })}
                options={preview.headChoices.map(({ id, fullName }) => ({
                  value: id,
                  label: fullName,
                }))}
                value={preview.headId}
                onChange={(headId) => merge.choose({ headId })}
              />
            ) : null}
            {kebeleId && (
              <ChoiceChips
                grid
                label={t('supervise.duplicates.whereLives')}
                options={[flag.matchMember, flag.member].map((record) => ({
                  value: record.kebeleId,
                  label: kebeleName(record.kebeleId),
                }))}
                value={kebeleId}
                onChange={merge.setHomeId}
              />
            )}
            <MergeOutcome preview={preview} />
            <Text color="muted">{effects}</Text>
          </>
        )}
      </Loaded>
      <ConfirmButton
        icon="git-merge-outline"
        label={t(`supervise.duplicates.${moves ? 'mergeAndMove' : 'merge'}`)}
        disabled={!decision}
        question={t('supervise.duplicates.mergeTitle')}
        consequence={`${effects} ${t('supervise.duplicates.cannotUndo')}`}
        done={t('supervise.duplicates.merged')}
        change={(api) => api.resolveFlag(flag.id, { action: 'merge', ...decision })}
      />
    </>
  );
}
