import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, type ReactElement } from 'react';
import type { TextInput } from 'react-native';
import { Column } from '@/components/layout';
import { IconButton, TextField } from '@/components/ui';
import { useHouseholdSearch } from '@/hooks/household/useHouseholdSearch';
import { useRowsInSight } from '@/hooks/household/useRowsInSight';
import { useWorkLists } from '@/hooks/household/useWorkLists';
import { useWording } from '@/hooks/useWording';
import { SearchResults } from './SearchResults';
import { WorkListPicker } from './WorkListPicker';

/** Holds the search, so that a keystroke leaves the page around it alone. */
export function HouseholdFinder(): ReactElement {
  const { t } = useWording();
  const work = useWorkLists();
  const inSight = useRowsInSight();
  const search = useHouseholdSearch(work.filter, inSight);
  const { found, searchFor } = search;

  // A tab stays mounted, so autoFocus would serve the first family only.
  const field = useRef<TextInput>(null);
  const focused = useIsFocused();
  useEffect(() => {
    if (focused) field.current?.focus();
  }, [focused]);

  const clearable = !!found?.typed;
  const clear = (): void => {
    searchFor('');
    field.current?.clear();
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
          onChangeText={searchFor}
          selectTextOnFocus
          maxLength={80}
          returnKeyType="search"
          submitBehavior="blurAndSubmit"
          trailing={
            clearable && <IconButton icon="close" label={t('find.clear')} onPress={clear} />
          }
        />
        <WorkListPicker work={work} />
      </Column>
      <SearchResults search={search} work={work} inSight={inSight} />
    </>
  );
}
