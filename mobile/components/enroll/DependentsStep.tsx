import { LIMITS } from '@cbhi/domain';
import { Fragment, type ReactElement, type RefObject } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row } from '@/components/layout';
import { DuplicateWarning, MemberFields, type MemberFieldsHandle } from '@/components/member';
import {
  birthLike,
  emptyMemberForm,
  isBlankMember,
  type DraftMember,
  type MemberForm,
} from '@/forms/memberForm';
import { Button, Card, FieldNote, IconButton, Subheading, Text } from '@/components/ui';
import { confirm } from '@/stores/dialog';
import { useDevice } from '@/hooks/useDevice';
import { useProblemText } from '@/hooks/useProblemText';
import { filledDependents, surnamesFor } from '@/forms/enrollmentDraft';
import { MemberSummary } from './MemberSummary';
import type { Wizard } from '@/hooks/enroll/useWizard';
import { useWording } from '@/hooks/useWording';

const STARTERS = ['spouse', 'son', 'daughter', 'other'] as const;
type Starter = (typeof STARTERS)[number];

function presetOf(starter: Starter, head: MemberForm): Partial<MemberForm> {
  if (starter === 'spouse') return { relationship: 'spouse', sex: head.sex === 'M' ? 'F' : 'M' };
  return starter === 'other' ? {} : { relationship: 'child', sex: starter === 'son' ? 'M' : 'F' };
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
  const nameOf = (member: DraftMember): string =>
    member.fullName.trim() || t('enroll.newDependent');

  function add(starter: Starter): void {
    const unfinished = !!problemOf(draft.openId);
    setAttempted(unfinished);
    if (unfinished) return void fields.current?.focusProblem();
    const dependents = filledDependents(draft);
    const previous = dependents[dependents.length - 1] ?? draft.head;
    const preset = { ...presetOf(starter, draft.head), ...birthLike(previous) };
    const member = { ...emptyMemberForm(preset), id: device.newId() };
    void update({ dependents: [...dependents, member], openId: member.id });
  }

  async function remove(member: DraftMember): Promise<void> {
    const agreed =
      isBlankMember(member) ||
      (await confirm({
        title: t('enroll.removeTitle', { name: nameOf(member) }),
        confirmLabel: t('common.remove'),
        danger: true,
      }));
    if (agreed) await update({ dependents: draft.dependents.filter(({ id }) => id !== member.id) });
  }

  const removeButton = (member: DraftMember): ReactElement => (
    <IconButton
      danger
      icon="trash-outline"
      label={t('enroll.removeNamed', { name: nameOf(member) })}
      onPress={() => void remove(member)}
    />
  );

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
                trailing={removeButton(member)}
              />
              <MemberFields
                ref={fields}
                form={member}
                today={today}
                attempted={attempted && !isBlankMember(member)}
                autoFocus={member.fullName === ''}
                kebeleId={draft.kebeleId}
                tariffs={wizard.period && [wizard.period]}
                surnames={surnamesFor(draft, member)}
                onChange={(change) => updateMember(member.id, change)}
                noteCamera={wizard.noteCamera}
              >
                <DuplicateWarning kebeleId={draft.kebeleId} member={member} />
              </MemberFields>
            </Card>
          ) : (
            <MemberSummary
              card
              member={member}
              trailing={removeButton(member)}
              onPress={() => void update({ openId: member.id })}
            >
              {problemOf(member.id) && <FieldNote error={problemOf(member.id)} />}
            </MemberSummary>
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
