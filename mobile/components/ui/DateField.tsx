import { useId, useImperativeHandle, useRef, useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { useField } from '@/hooks/useField';
import { space } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { CalendarButton } from './CalendarButton';
import { DATE_BOXES, readBox, unfilledBox, type DateBox } from '@/forms/dateEntry';
import { DigitsBox, type DigitsBoxEvents } from './DigitsBox';
import { FieldNote } from './FieldNote';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useDateEntry, type DateValue } from '@/hooks/useDateEntry';
import { useWording } from '@/hooks/useWording';

export interface DateFieldHandle {
  /** The first box that needs more, unless one is named. */
  focus: (box?: DateBox) => void;
}

interface DateFieldProps extends DateValue {
  label: string;
  /** The last digit of a real date was typed, or Return pressed in the year: move the focus on. */
  onDone?: () => void;
  /** Follows the date in words, such as the age that it gives. */
  hint?: string;
  error?: string | null;
  ref?: Ref<DateFieldHandle>;
  testID?: string;
}

export function DateField({
  label,
  onDone,
  hint,
  error,
  ref,
  testID,
  ...dateValue
}: DateFieldProps): ReactElement {
  const { t, format } = useWording();
  const { colors } = useTheme();
  const { bornBy } = dateValue;
  const entry = useDateEntry(dateValue);
  const { calendar, digits, date, estimated, fault } = entry;
  const [typing, setTyping] = useState(false);
  const noteId = useId();
  const inputs = useRef<(TextInput | null)[]>([]);
  const [sentHere, setSentHere] = useState(false);
  useImperativeHandle(ref, () => ({
    focus(box) {
      setSentHere(true);
      inputs.current[box ? DATE_BOXES.indexOf(box) : Math.max(0, unfilledBox(digits))]?.focus();
    },
  }));

  function errorToShow(): string | null {
    if (fault === 'impossible') return t(`date.noSuchDay.${calendar}`);
    // A date that is still being typed is not wrong yet, but a form that stopped at it must say why.
    if (!error || (typing && !date && !sentHere)) return null;
    return fault ? t(bornBy ? 'date.yearUnfinished' : 'date.unfinished') : error;
  }

  const shownError = errorToShow();
  const { field, reveal } = useField(shownError);
  const note = [date && !estimated && format.date(date, calendar), hint]
    .filter(Boolean)
    .join(' · ');
  const calendarName = t(`date.calendar.${calendar}`);

  // These stay the same functions from key to key, so that only the box being typed in is redrawn.
  const switchCalendar = useLatestCallback(entry.switchCalendar);
  const moveOn = useLatestCallback((from: DateBox): void => {
    const next = inputs.current[DATE_BOXES.indexOf(from) + 1];
    if (next) next.focus();
    else onDone?.();
  });
  const type = useLatestCallback((box: DateBox, typed: string): void => {
    setSentHere(false);
    const read = readBox(box, typed, entry, bornBy);
    const entered = entry.enter({ ...digits, [box]: read.digits });
    if (read.finished && (box !== 'year' || entered)) moveOn(box);
  });
  const events: DigitsBoxEvents = {
    attach(box, input) {
      inputs.current[DATE_BOXES.indexOf(box)] = input;
    },
    type,
    moveOn,
    moveBack: (from) => inputs.current[DATE_BOXES.indexOf(from) - 1]?.focus(),
    focus() {
      setTyping(true);
      reveal();
    },
    blur: () => setTyping(false),
  };

  return (
    <View ref={field} collapsable={false} role="group" aria-label={label} testID={testID}>
      <View style={styles.head}>
        <Text variant="strong">{label}</Text>
        <Touchable
          aria-label={t('date.switchCalendar', { calendar: calendarName })}
          onPress={switchCalendar}
          style={styles.calendar}
        >
          <Icon name="swap-horizontal" size={18} color={colors.link} />
          <Text variant="label" color="link">
            {calendarName}
          </Text>
        </Touchable>
      </View>
      <View style={styles.boxes}>
        {DATE_BOXES.map((box) => (
          <DigitsBox
            key={box}
            box={box}
            value={digits[box]}
            spokenHint={shownError || `${label}, ${calendarName}`}
            noteId={shownError || note ? noteId : undefined}
            invalid={!!shownError}
            events={events}
          />
        ))}
        {calendar === 'gregorian' && <CalendarButton value={date} onPick={entry.pick} />}
      </View>
      <FieldNote id={noteId} hint={note} error={shownError} />
    </View>
  );
}

const styles = StyleSheet.create({
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
    marginTop: -space.sm,
  },
  calendar: { flexDirection: 'row', alignItems: 'center', gap: space.xxs, maxWidth: '60%' },
  boxes: { flexDirection: 'row', gap: space.xs, marginBottom: space.xs },
});
