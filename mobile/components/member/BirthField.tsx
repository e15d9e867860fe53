import type { IsoDate } from '@cbhi/domain';
import { useEffect, useImperativeHandle, useRef, type ReactElement, type Ref } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { Column } from '@/components/layout';
import { Button, ChoiceChips, DateField, TextField, type DateFieldHandle } from '@/components/ui';
import { useAgeText } from '@/hooks/useAgeText';
import { useWording } from '@/hooks/useWording';
import { birthKindOf, estimatedBirth, type MemberForm } from '@/forms/memberForm';

const AGE_UNITS = ['years', 'months'] as const;

interface BirthFieldProps {
  form: MemberForm;
  today: IsoDate;
  error?: string;
  onChange: (change: Partial<MemberForm>) => void;
  onDone: () => void;
  ref: Ref<DateFieldHandle>;
}

/** A date of birth, or its year or an age for the many who know no date. */
export function BirthField({
  form,
  today,
  error,
  onChange,
  onDone,
  ref,
}: BirthFieldProps): ReactElement {
  const { t } = useWording();
  const ageText = useAgeText();
  const date = useRef<DateFieldHandle>(null);
  const age = useRef<TextInput>(null);
  const switched = useRef(false);
  const { dateOfBirth, dobEstimated } = form;
  const kind = birthKindOf(form);
  const asksAge = kind === 'age';
  const ageError = error && !dateOfBirth && form.age.trim() ? t('member.wholeAge') : error;

  useImperativeHandle(ref, () => ({
    focus: () =>
      asksAge ? age.current?.focus() : date.current?.focus(kind === 'year' ? 'year' : undefined),
  }));
  useEffect(() => {
    if (switched.current) (asksAge ? age : date).current?.focus();
  }, [asksAge]);

  function switchKind(): void {
    switched.current = true;
    // An estimate must never pass for a known date, so the date boxes start empty.
    onChange(
      asksAge
        ? { dobEstimated: false, dateOfBirth: null }
        : estimatedBirth(form.age, form.ageUnit, today),
    );
  }

  return (
    <View>
      {asksAge ? (
        <Column>
          <TextField
            ref={age}
            label={t('member.estimatedAge')}
            value={form.age}
            error={ageError}
            inputMode="numeric"
            maxLength={3}
            returnKeyType="next"
            onChangeText={(typed) => onChange(estimatedBirth(typed, form.ageUnit, today))}
            onSubmitEditing={onDone}
          />
          <ChoiceChips
            labelHidden
            label={t('member.ageUnit')}
            options={AGE_UNITS.map((value) => ({ value, label: t(`member.${value}`) }))}
            value={form.ageUnit}
            onChange={(unit) => onChange(estimatedBirth(form.age, unit, today))}
          />
        </Column>
      ) : (
        <DateField
          ref={date}
          label={t('member.dateOfBirth')}
          value={dateOfBirth}
          typed={form.typedBirth}
          bornBy={today}
          error={error}
          hint={dateOfBirth ? ageText({ dateOfBirth, dobEstimated }) : t('member.yearAlone')}
          onChange={(born, { estimated, fault, typed }) =>
            onChange({
              dateOfBirth: born,
              dobEstimated: estimated,
              dateFault: fault,
              typedBirth: typed,
            })
          }
          onDone={onDone}
        />
      )}
      <Button
        kind="link"
        label={t(asksAge ? 'member.useDate' : 'member.useAge')}
        onPress={switchKind}
        style={styles.switch}
      />
    </View>
  );
}

const styles = StyleSheet.create({ switch: { alignSelf: 'flex-start', paddingHorizontal: 0 } });
