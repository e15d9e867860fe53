import { RELATIONSHIPS, SEXES, tidyName, type IsoDate } from '@cbhi/domain';
import { useImperativeHandle, useRef, type ReactElement, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type TextInput } from 'react-native';
import { Column, Row } from '@/components/layout';
import { useRevealProblem } from '@/hooks/useField';
import { ChoiceChips, Pill, TextField, type DateFieldHandle } from '@/components/ui';
import { useProblemText } from '@/hooks/useProblemText';
import { BirthField } from './BirthField';
import { memberFormProblems, shownMemberProblems, type MemberForm } from '@/forms/memberForm';
import { PhotoField } from './PhotoField';

const DEPENDENT_RELATIONSHIPS = RELATIONSHIPS.filter((one) => one !== 'head');

export interface MemberFieldsHandle {
  /** Brings the first field with a problem into view. False when there is none. */
  focusProblem: () => boolean;
}

interface MemberFieldsProps {
  form: MemberForm;
  onChange: (change: Partial<MemberForm>) => void;
  today: IsoDate;
  /** The officer has tried to go on, so missing fields are pointed out too. */
  attempted: boolean;
  autoFocus?: boolean;
  /** The father's names, offered for a child. */
  surname?: string;
  withoutPhoto?: boolean;
  photoSent?: boolean;
  memberId?: string;
  beforeCamera?: () => Promise<void>;
  /** Fields that follow the date of birth. `onBirthDone` moves the focus to them. */
  children?: ReactNode;
  onBirthDone?: () => void;
  ref?: Ref<MemberFieldsHandle>;
}

export function MemberFields({
  form,
  onChange,
  today,
  attempted,
  autoFocus,
  surname,
  withoutPhoto,
  photoSent,
  memberId,
  beforeCamera,
  children,
  onBirthDone,
  ref,
}: MemberFieldsProps): ReactElement {
  const { t } = useTranslation();
  const problemText = useProblemText();
  const name = useRef<TextInput>(null);
  const birth = useRef<DateFieldHandle>(null);
  const phone = useRef<TextInput>(null);
  const revealProblem = useRevealProblem();
  const shown = shownMemberProblems(form, today, attempted);
  const typedName = tidyName(form.fullName);
  const offersSurname = !!surname && form.relationship === 'child' && /^\S+$/.test(typedName);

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
      <TextField
        ref={name}
        label={t('member.fullName')}
        hint={t('member.nameHint')}
        error={problemText(shown.fullName)}
        value={form.fullName}
        autoFocus={autoFocus}
        autoCapitalize="words"
        returnKeyType="next"
        onChangeText={(fullName) => onChange({ fullName })}
        onSubmitEditing={() => birth.current?.focus()}
      />
      {offersSurname && (
        <Row>
          <Pill
            icon="add"
            label={t('member.addSurname', { names: surname })}
            onPress={() => {
              onChange({ fullName: `${typedName} ${surname}` });
              birth.current?.focus();
            }}
          />
        </Row>
      )}
      <ChoiceChips
        label={t('member.sex')}
        options={SEXES.map((value) => ({ value, label: t(`sex.${value}`) }))}
        value={form.sex}
        error={problemText(shown.sex)}
        onChange={(sex) => {
          onChange({ sex });
          if (!form.dateOfBirth) (typedName ? birth : name).current?.focus();
        }}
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
          options={DEPENDENT_RELATIONSHIPS.map((value) => ({
            value,
            label: t(`relationship.${value}`),
          }))}
          value={form.relationship}
          error={problemText(shown.relationship)}
          onChange={(relationship) => onChange({ relationship })}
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
      {!withoutPhoto && (
        <PhotoField
          uri={form.photoUri}
          sent={photoSent}
          onChange={(photoUri) => onChange({ photoUri })}
          memberId={memberId}
          beforeCamera={beforeCamera}
        />
      )}
    </Column>
  );
}
