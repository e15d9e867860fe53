import {
  disabilityMatters,
  RELATIONSHIPS,
  SEXES,
  type IsoDate,
  type Sex,
  type Tariff,
} from '@cbhi/domain';
import {
  useImperativeHandle,
  useMemo,
  useRef,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { Keyboard, type TextInput } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { Column } from '@/components/layout';
import { useRevealProblem } from '@/hooks/useField';
import { ChoiceChips, TextField, type DateFieldHandle } from '@/components/ui';
import { useProblemText } from '@/hooks/useProblemText';
import { useWording } from '@/hooks/useWording';
import { BirthField } from './BirthField';
import {
  memberFormProblems,
  shownMemberProblems,
  type DraftMember,
  type MemberForm,
} from '@/forms/memberForm';
import { NameField } from './NameField';
import { PhotoField } from './PhotoField';

const DEPENDENT_RELATIONSHIPS = RELATIONSHIPS.filter((one) => one !== 'head');

const ANSWERS = ['no', 'yes'] as const;

export interface MemberFieldsHandle {
  /** Brings the first field with a problem into view. False when there is none. */
  focusProblem: () => boolean;
}

interface MemberFieldsProps {
  form: DraftMember;
  onChange: (change: Partial<MemberForm>) => void;
  today: IsoDate;
  /** The officer has tried to go on, so missing fields are pointed out too. */
  attempted: boolean;
  autoFocus?: boolean;
  kebeleId: string;
  /** Fathers' and grandfathers' names, offered after the person's own. */
  surnames?: string[];
  /** Those that may price this person. They decide whether disability is asked about. */
  tariffs?: Pick<Tariff, 'extraRule' | 'coverageStart'>[];
  photoSent?: boolean;
  noteCamera: (memberId: string | null) => Promise<unknown>;
  /** Fields that follow the date of birth. `onBirthDone` moves the focus to them. */
  children?: ReactNode;
  onBirthDone?: () => void;
  ref?: Ref<MemberFieldsHandle>;
}

export function MemberFields({
  form,
  onChange: latestOnChange,
  today,
  attempted,
  autoFocus,
  kebeleId,
  surnames,
  tariffs = [],
  photoSent,
  noteCamera,
  children,
  onBirthDone,
  ref,
}: MemberFieldsProps): ReactElement {
  const { t } = useWording();
  const problemText = useProblemText();
  // The same function from key to key, so that only the field being typed in is redrawn.
  const onChange = useLatestCallback(latestOnChange);
  const name = useRef<TextInput>(null);
  const birth = useRef<DateFieldHandle>(null);
  const phone = useRef<TextInput>(null);
  const revealProblem = useRevealProblem();
  // Without this the compiler takes it that wording a problem may change it, and redraws every field.
  const shown = useMemo(
    () => shownMemberProblems(form, today, attempted),
    [form, today, attempted],
  );

  const sexes = SEXES.map((value) => ({ value, label: t(`sex.${value}`) }));
  const relationships = DEPENDENT_RELATIONSHIPS.map((value) => ({
    value,
    label: t(`relationship.${value}`),
  }));

  const chooseSex = useLatestCallback((sex: Sex): void => {
    onChange({ sex });
    if (!form.dateOfBirth) (form.fullName.trim() ? birth : name).current?.focus();
  });

  useImperativeHandle(ref, () => ({
    focusProblem: () => {
      const problems = memberFormProblems(form, today);
      if (problems.fullName) name.current?.focus();
      else if (problems.sex) revealProblem();
      else if (problems.dateOfBirth) birth.current?.focus();
      else if (problems.relationship) revealProblem();
      else if (problems.phone) phone.current?.focus();
      else return false;
      return true;
    },
  }));

  return (
    <Column gap="md">
      <NameField
        ref={name}
        fullName={form.fullName}
        sex={form.sex}
        relationship={form.relationship}
        kebeleId={kebeleId}
        surnames={surnames}
        error={problemText(shown.fullName)}
        autoFocus={autoFocus}
        onChange={onChange}
        onDone={() => birth.current?.focus()}
      />
      <ChoiceChips
        label={t('member.sex')}
        options={sexes}
        value={form.sex}
        error={problemText(shown.sex)}
        onChange={chooseSex}
      />
      <BirthField
        ref={birth}
        form={form}
        today={today}
        error={problemText(shown.dateOfBirth)}
        onChange={onChange}
        onDone={onBirthDone ?? Keyboard.dismiss}
      />
      {children}
      {form.relationship !== 'head' && (
        <ChoiceChips
          grid
          label={t('member.relationship')}
          options={relationships}
          value={form.relationship}
          error={problemText(shown.relationship)}
          onChange={(relationship) => onChange({ relationship })}
        />
      )}
      {disabilityMatters(form, tariffs) && (
        <ChoiceChips
          label={t('member.disabled')}
          options={ANSWERS.map((value) => ({ value, label: t(`member.disabledAnswer.${value}`) }))}
          value={form.disabled ? 'yes' : 'no'}
          hint={t('member.disabledHint')}
          onChange={(answer) => onChange({ disabled: answer === 'yes' })}
        />
      )}
      <TextField
        ref={phone}
        label={t('member.phone')}
        error={problemText(shown.phone)}
        value={form.phone}
        inputMode="tel"
        returnKeyType="done"
        onChangeText={(typed) => onChange({ phone: typed })}
        onSubmitEditing={Keyboard.dismiss}
      />
      <PhotoField
        uri={form.photoUri}
        sent={photoSent}
        onChange={(photoUri) => onChange({ photoUri })}
        memberId={form.id}
        noteCamera={noteCamera}
      />
    </Column>
  );
}
