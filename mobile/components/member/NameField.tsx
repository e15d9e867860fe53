import {
  completeName,
  nameCompletions,
  sexOfName,
  wordsOf,
  WORDS_IN_FULL_NAME,
} from '@cbhi/domain';
import { useState, type ReactElement, type RefObject } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { Row } from '@/components/layout';
import { FieldNote, Pill, TextField } from '@/components/ui';
import { size, space } from '@/constants/theme';
import type { MemberForm } from '@/forms/memberForm';
import { useKnownNames } from '@/hooks/member/useKnownNames';
import { useField } from '@/hooks/useField';
import { useWording } from '@/hooks/useWording';

interface NameFieldProps extends Pick<MemberForm, 'fullName' | 'sex' | 'relationship'> {
  /** Whose people's names are proposed. */
  kebeleId: string;
  /** Fathers' and grandfathers' names, offered after the person's own. */
  surnames?: string[];
  error?: string;
  autoFocus?: boolean;
  onChange: (change: Partial<MemberForm>) => void;
  onDone: () => void;
  ref: RefObject<TextInput | null>;
}

/** A full name, with each word proposed from the kebele's names as it is begun. */
export function NameField({
  fullName,
  sex,
  relationship,
  kebeleId,
  surnames = [],
  error,
  autoFocus,
  onChange,
  onDone,
  ref,
}: NameFieldProps): ReactElement {
  const { t } = useWording();
  const known = useKnownNames(kebeleId);
  const { field, reveal } = useField(null);
  // A saved or completed name gets no proposals until a letter is typed in it.
  const [typing, setTyping] = useState(false);
  const [ownName, ...otherNames] = wordsOf(fullName);
  const atOwnName = !!ownName && otherNames.length === 0;
  // A child's whole name is one tap, since it nearly always goes on with the likeliest surname.
  const [childSurname] = atOwnName && relationship === 'child' ? surnames : [];
  const completions = typing ? nameCompletions({ fullName, sex }, known) : [];
  const offeredSurnames = atOwnName
    ? surnames.slice(childSurname && completions.length > 0 ? 1 : 0)
    : [];

  function accept(name: string): void {
    const [own = '', ...others] = wordsOf(name);
    setTyping(false);
    onChange({ fullName: name, sex: sex ?? sexOfName(own, known) });
    if (others.length + 1 >= WORDS_IN_FULL_NAME) onDone();
    else ref.current?.focus();
  }

  return (
    <View
      ref={field}
      collapsable={false}
      style={styles.field}
      // Proposals that take a second row must not slip under the keyboard.
      onLayout={() => ref.current?.isFocused() && reveal()}
    >
      <TextField
        ref={ref}
        label={t('member.fullName')}
        error={error}
        value={fullName}
        autoFocus={autoFocus}
        autoCapitalize="words"
        returnKeyType="next"
        onFocus={reveal}
        onChangeText={(typed) => {
          setTyping(true);
          onChange({ fullName: typed });
        }}
        onSubmitEditing={onDone}
      />
      <Row gap="xs" style={styles.proposals} testID="name-proposals">
        {completions.map((word) => {
          const name = childSurname ? `${word} ${childSurname}` : word;
          return (
            <Pill
              key={word}
              label={name}
              spokenLabel={t('member.useName', { name })}
              onPress={() => accept(childSurname ? name : completeName(fullName, word))}
            />
          );
        })}
        {offeredSurnames.map((surname) => (
          <Pill
            key={surname}
            icon="add"
            label={t('member.addSurname', { names: surname })}
            onPress={() => accept(`${ownName} ${surname}`)}
          />
        ))}
        {completions.length + offeredSurnames.length === 0 && (
          <FieldNote hint={t('member.nameHint')} />
        )}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  // The hint keeps the proposals' room, so that the form does not jump at every word.
  proposals: { minHeight: size.touch, alignItems: 'flex-start' },
});
