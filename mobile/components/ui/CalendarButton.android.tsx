import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from './IconButton';
import { fromPickerDate, toPickerDate, type CalendarButtonProps } from '@/platform/pickerDate';

export function CalendarButton({ value, onPick }: CalendarButtonProps): ReactElement {
  const { t } = useTranslation();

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
