import { findById, LIMITS } from '@cbhi/domain';
import { Fragment, type ReactElement, type RefObject } from 'react';
import { StyleSheet } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { Column, Row } from '@/components/layout';
import { DuplicateWarning, MemberFields, type MemberFieldsHandle } from '@/components/member';
import {
  birthLike,
  emptyMemberForm,
  isBlankMember,
  type DraftMember,
  type MemberForm,
} from '@/forms/memberForm';
import { Button, Card, FieldNote, Subheading, Text } from '@/components/ui';
import { useDevice } from '@/hooks/useDevice';
import { useKeptWhileEqual } from '@/hooks/useKeptWhileEqual';
import { useProblemText } from '@/hooks/useProblemText';
import { filledDependents, surnamesFor } from '@/forms/enrollmentDraft';
import { MemberSummary } from './MemberSummary';
import { RemoveDependentButton } from './RemoveDependentButton';
import type { Wizard } from '@/hooks/enroll/useWizard';
import { useWording } from '@/hooks/useWording';

const STARTERS = ['spouse', 'son', 'daughter', 'other'] as const;
type Starter = (typeof STARTERS)[number];

function presetOf(starter: Starter, head: MemberForm): Partial<MemberForm> {
  if (starter === 'spouse') return { relationship: 'spouse', sex: head.sex === 'M' ? 'F' : 'M' };
  return starter === 'other' ? {} : { relationship: 'child', sex: starter === 'son' ? 'M' : 'F' };
}

interface ClosedDependentProps extends Pick<Wizard, 'update'> {
  member: DraftMember;
  problem: string | undefined;
  onRemove: (id: string) => void;
}

/** A component of its own, so that typing one dependent redraws none of the others. */
function ClosedDependent({
  member,
  problem,
  update,
  onRemove,
}: ClosedDependentProps): ReactElement {
  return (
    <MemberSummary
      card
      member={member}
      trailing={<RemoveDependentButton member={member} onRemove={onRemove} />}
      onPress={() => void update({ openId: member.id })}
    >
      {problem && <FieldNote error={problem} />}
    </MemberSummary>
  );
}

interface DependentsStepProps {
  wizard: Wizard;
  /** The open dependent's fields. */
  fields: RefObject<MemberFieldsHandle | null>;
}

export function DependentsStep({ wizard, fields }: DependentsStepProps): ReactElement {
  const { t } = useWording();
  const problemText = useProblemText();
  const device = useDevice();
  const { draft, today, attempted, problems, update, updateMember, setAttempted } = wizard;
  const full = filledDependents(draft).length + 1 >= LIMITS.householdMembers;
  const problemOf = (id: string | null): string | undefined =>
    problemText(problems.find(({ member }) => member?.id === id)?.problem);

  const open = findById(draft.dependents, draft.openId);
  const surnames = useKeptWhileEqual(open && surnamesFor(draft, open));

  const add = useLatestCallback((starter: Starter): void => {
    const unfinished = !!problemOf(draft.openId);
    setAttempted(unfinished);
    if (unfinished) return void fields.current?.focusProblem();
    const dependents = filledDependents(draft);
    const previous = dependents[dependents.length - 1] ?? draft.head;
    const preset = { ...presetOf(starter, draft.head), ...birthLike(previous) };
    const member = { ...emptyMemberForm(preset), id: device.newId() };
    void update({ dependents: [...dependents, member], openId: member.id });
  });

  const remove = useLatestCallback((removedId: string): void => {
    void update({ dependents: draft.dependents.filter(({ id }) => id !== removedId) });
  });

  return (
    <>
      {draft.dependents.map((member) => (
        <Fragment key={member.id}>
          {member.id === draft.openId ? (
            <Card>
              <Subheading
                title={
                  member.relationship
                    ? t(`relationship.${member.relationship}`)
                    : t('enroll.newDependent')
                }
                trailing={<RemoveDependentButton member={member} onRemove={remove} />}
              />
              <MemberFields
                ref={fields}
                form={member}
                today={today}
                attempted={attempted && !isBlankMember(member)}
                autoFocus={member.fullName === ''}
                kebeleId={draft.kebeleId}
                tariffs={wizard.period && [wizard.period]}
                surnames={surnames}
                onChange={(change) => updateMember(member.id, change)}
                noteCamera={wizard.noteCamera}
              >
                <DuplicateWarning kebeleId={draft.kebeleId} member={member} />
              </MemberFields>
            </Card>
          ) : (
            <ClosedDependent
              member={member}
              problem={problemOf(member.id)}
              update={update}
              onRemove={remove}
            />
          )}
        </Fragment>
      ))}
      <Column>
        <Subheading title={t('enroll.addDependent')} />
        <Row>
          {STARTERS.map((starter) => (
            <Button
              key={starter}
              kind="second"
              icon="add"
              label={t(`enroll.add.${starter}`)}
              spokenLabel={t('enroll.addSpoken', { who: t(`enroll.add.${starter}`) })}
              disabled={full}
              onPress={() => add(starter)}
              style={styles.starter}
            />
          ))}
        </Row>
        {full && <FieldNote hint={t('problems.household_too_large')} />}
        {draft.dependents.length === 0 && <Text color="muted">{t('enroll.noDependents')}</Text>}
      </Column>
    </>
  );
}

const styles = StyleSheet.create({ starter: { flexGrow: 1, minWidth: '46%', maxWidth: '100%' } });
