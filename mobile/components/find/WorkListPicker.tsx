import type { ReactElement } from 'react';
import { Keyboard, View } from 'react-native';
import { Text, Touchable } from '@/components/ui';
import { radius, space } from '@/constants/theme';
import type { WorkLists } from '@/hooks/household/useWorkLists';
import { createStyles, useTheme } from '@/hooks/useTheme';
import { useWording } from '@/hooks/useWording';

/** Each count is above its name, since three chips with counts would take two rows from the results. */
export function WorkListPicker({ work }: { work: WorkLists }): ReactElement {
  const { t } = useWording();
  const styles = useStyles();
  const { colors } = useTheme();
  const { lists, filter, counts, choose } = work;
  return (
    <View role="radiogroup" aria-label={t('find.show')} style={styles.lists}>
      {lists.map((list) => {
        const chosen = list === filter.list;
        const ink = { color: chosen ? colors.onMain : colors.text };
        return (
          <Touchable
            key={list}
            role="radio"
            aria-checked={chosen}
            style={[styles.list, chosen && styles.chosen]}
            onPress={() => {
              Keyboard.dismiss();
              choose({ ...filter, list });
            }}
          >
            <Text variant="strong" center style={ink}>
              {counts?.[list] ?? '–'}
            </Text>
            <Text variant="small" center style={ink}>
              {t(`find.${list}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  lists: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  list: {
    flexGrow: 1,
    maxWidth: '100%',
    paddingHorizontal: space.xs,
    paddingVertical: space.xxs,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.control,
  },
  chosen: { borderColor: colors.main, backgroundColor: colors.main },
}));
