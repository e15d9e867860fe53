import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { Column } from '@/components/layout';
import { ChoiceChips, IconButton, TextField } from '@/components/ui';
import { useWorkspace } from '@/hooks/useDevice';
import { SearchResults } from './SearchResults';

/** Holds what is typed, so that a keystroke leaves the page around it alone. */
export function HouseholdFinder(): ReactElement {
  const { t } = useTranslation();
  const { openPeriod } = useWorkspace();
  const [typed, setTyped] = useState('');
  const [shown, setShown] = useState<'all' | 'notRenewed'>('all');

  // A tab stays mounted, so autoFocus would serve the first family only.
  const field = useRef<TextInput>(null);
  const focused = useIsFocused();
  useEffect(() => {
    if (focused) field.current?.focus();
  }, [focused]);

  const clearable = typed !== '';
  const clear = (): void => {
    setTyped('');
    field.current?.focus();
  };

  return (
    <>
      <Column>
        <TextField
          ref={field}
          label={t('common.search')}
          labelHidden
          icon="search"
          placeholder={t('find.placeholder')}
          value={typed}
          onChangeText={setTyped}
          selectTextOnFocus
          maxLength={80}
          returnKeyType="search"
          submitBehavior="blurAndSubmit"
          trailing={
            clearable && <IconButton icon="close" label={t('find.clear')} onPress={clear} />
          }
        />
        {openPeriod && (
          <ChoiceChips
            label={t('find.show')}
            labelHidden
            value={shown}
            onChange={setShown}
            options={[
              { value: 'all', label: t('find.all') },
              { value: 'notRenewed', label: t('find.notRenewed') },
            ]}
          />
        )}
      </Column>
      <SearchResults
        typed={typed.trim()}
        notRenewedIn={shown === 'notRenewed' ? openPeriod?.id : undefined}
      />
    </>
  );
}
