import { useMemo, useState, type ReactElement } from 'react';
import { Column } from '@/components/layout';
import { Button, ListRow, Sheet, StatusChip, Text, TextField } from '@/components/ui';
import { useWaitingText } from '@/hooks/membership/useWaitingText';
import { useWording } from '@/hooks/useWording';
import { orderFamilies, searchFamilies, type ListedFamily } from '@/services/queries/indigentList';

const ROWS_AT_A_TIME = 20;

interface IndigentListSheetProps {
  families: ListedFamily[];
  /** Families named like this come first. */
  headName?: string;
  /** Without it, the list is only to read. */
  onPick?: (family: ListedFamily) => void;
  onClose: () => void;
}

export function IndigentListSheet({
  families,
  headName,
  onPick,
  onClose,
}: IndigentListSheetProps): ReactElement {
  const { t } = useWording();
  const [typed, setTyped] = useState('');
  const [limit, setLimit] = useState(ROWS_AT_A_TIME);
  const ordered = useMemo(() => orderFamilies(families, headName), [families, headName]);
  const found = searchFamilies(ordered, typed);
  return (
    <Sheet visible title={t('indigentList.title')} onClose={onClose}>
      <TextField
        labelHidden
        label={t('common.search')}
        placeholder={t('common.search')}
        hint={useWaitingText(families)}
        icon="search"
        maxLength={80}
        value={typed}
        onChangeText={setTyped}
      />
      {found.length === 0 && typed !== '' && <Text color="muted">{t('common.nothingFound')}</Text>}
      <Column>
        {found.slice(0, limit).map((family) => (
          <ListRow
            card
            key={family.reference}
            testID="listed-family"
            title={family.headName}
            subtitle={`${family.reference} · ${family.village}`}
            onPress={onPick && (() => onPick(family))}
          >
            <StatusChip
              tone={family.enrolled ? 'success' : 'warning'}
              label={t(family.enrolled ? 'indigentList.enrolled' : 'indigentList.notEnrolled')}
            />
          </ListRow>
        ))}
      </Column>
      {found.length > limit && (
        <Button
          kind="second"
          label={t('indigentList.more', { n: found.length - limit })}
          onPress={() => setLimit(limit + ROWS_AT_A_TIME)}
        />
      )}
    </Sheet>
  );
}
