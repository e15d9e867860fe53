import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { Button } from './Button';
import { IconButton } from './IconButton';
import { Sheet } from './Sheet';
import { useTheme } from '@/hooks/useTheme';
import { useWording } from '@/hooks/useWording';
import { fromPickerDate, toPickerDate, type CalendarButtonProps } from '@/platform/pickerDate';

/** iOS draws its date wheels in place, so they get a sheet. */
export function CalendarButton({ value, onPick }: CalendarButtonProps): ReactElement {
  const { t } = useWording();
  const { name } = useTheme();
  const [shown, setShown] = useState<Date | null>(null);
  return (
    <>
      <IconButton
        icon="calendar-outline"
        label={t('date.pick')}
        onPress={() => setShown(toPickerDate(value))}
      />
      {shown && (
        <Sheet visible title={t('date.pick')} onClose={() => setShown(null)}>
          <DateTimePicker
            mode="date"
            display="spinner"
            // The phone's own locale may count in another calendar.
            locale="en-GB"
            themeVariant={name === 'navy' ? 'dark' : 'light'}
            value={shown}
            onChange={(_event, picked) => picked && setShown(picked)}
          />
          <Button
            label={t('common.done')}
            onPress={() => {
              setShown(null);
              onPick(fromPickerDate(shown));
            }}
          />
        </Sheet>
      )}
    </>
  );
}
