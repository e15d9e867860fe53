import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { IconButton } from './IconButton';
import { fromPickerDate, toPickerDate, type CalendarButtonProps } from '@/platform/pickerDate';
import { useWording } from '@/hooks/useWording';

export function CalendarButton({ value, onPick }: CalendarButtonProps): ReactElement {
  const { t } = useWording();

  function open(): void {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: toPickerDate(value),
      onChange: (event, picked) => {
        if (event.type === 'set' && picked) onPick(fromPickerDate(picked));
      },
    });
  }

  return <IconButton icon="calendar-outline" label={t('date.pick')} onPress={open} />;
}
