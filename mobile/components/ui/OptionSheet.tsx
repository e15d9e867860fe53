import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { radius, space } from '@/constants/theme';
import { createStyles, useTheme } from '@/hooks/useTheme';
import { useWording } from '@/hooks/useWording';
import { Icon } from './Icon';
import { Sheet, type SheetProps } from './Sheet';
import { Text } from './Text';
import { TextField } from './TextField';
import { Touchable } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
  detail?: string;
}

interface OptionSheetProps<Value> extends Omit<SheetProps, 'children'> {
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

const MOST_WITHOUT_SEARCH = 8;

/** Picks one of a list, and closes. */
export function OptionSheet<Value extends string>({
  options,
  value,
  onChange,
  ...sheet
}: OptionSheetProps<Value>): ReactElement {
  const { t } = useWording();
  const styles = useStyles();
  const { colors } = useTheme();
  const [search, setSearch] = useState('');
  const wanted = search.trim().toLowerCase();
  const matching = options.filter(({ label, detail = '' }) =>
    `${label} ${detail}`.toLowerCase().includes(wanted),
  );

  function close(): void {
    setSearch('');
    sheet.onClose();
  }

  return (
    <Sheet {...sheet} onClose={close}>
      {options.length > MOST_WITHOUT_SEARCH && (
        <TextField
          labelHidden
          label={t('common.search')}
          placeholder={t('common.search')}
          icon="search"
          value={search}
          onChangeText={setSearch}
        />
      )}
      {matching.length === 0 && <Text color="muted">{t('common.nothingFound')}</Text>}
      <View role="radiogroup" aria-label={sheet.title} style={styles.options}>
        {matching.map((option) => {
          const chosen = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="radio"
              aria-checked={chosen}
              style={[styles.option, chosen && styles.chosen]}
              onPress={() => {
                close();
                onChange(option.value);
              }}
            >
              <Icon
                name={chosen ? 'checkmark-circle' : 'ellipse-outline'}
                size={24}
                color={chosen ? colors.link : colors.muted}
              />
              <View style={styles.words}>
                <Text variant="strong">{option.label}</Text>
                {!!option.detail && (
                  <Text variant="small" color="muted">
                    {option.detail}
                  </Text>
                )}
              </View>
            </Touchable>
          );
        })}
      </View>
    </Sheet>
  );
}

const useStyles = createStyles(({ colors }) => ({
  options: { gap: space.xs },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.sm + 2,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.hairline,
  },
  chosen: { borderColor: colors.link, backgroundColor: colors.control },
  words: { flex: 1 },
}));
