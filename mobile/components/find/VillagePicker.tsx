import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { OptionSheet, Pill } from '@/components/ui';
import type { WorkLists } from '@/hooks/household/useWorkLists';
import { useWording } from '@/hooks/useWording';

const EVERY_VILLAGE = '';

export function VillagePicker({ work }: { work: WorkLists }): ReactElement | null {
  const { t } = useWording();
  const [open, setOpen] = useState(false);
  const { lists, filter, villages, choose } = work;
  if (villages.length < 2 && filter.village === undefined) return null;

  const options = villages.map((counts) => ({
    value: counts.village,
    label: counts.village,
    detail: lists.map((list) => `${t(`find.${list}`)}\u00a0${counts[list]}`).join(' · '),
  }));
  return (
    <>
      <Pill
        testID="village-picker"
        label={filter.village ?? t('find.allVillages')}
        trailingIcon="chevron-down"
        onPress={() => {
          Keyboard.dismiss();
          setOpen(true);
        }}
      />
      <OptionSheet
        visible={open}
        title={t('find.village')}
        options={[{ value: EVERY_VILLAGE, label: t('find.allVillages') }, ...options]}
        value={filter.village ?? EVERY_VILLAGE}
        onChange={(village) => choose({ ...filter, village: village || undefined })}
        onClose={() => setOpen(false)}
      />
    </>
  );
}
