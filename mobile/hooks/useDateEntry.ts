import type { Calendar } from '@cbhi/domain';
import { useState } from 'react';
import { useCalendar } from '@/stores/settings';
import { dateOf, digitsOf, faultOf, type DateDigits, type DateFault } from '@/forms/dateEntry';

/** Empty boxes give neither a date nor a fault. */
export type DateChange = (date: string | null, fault: DateFault | null) => void;

interface DateEntry {
  calendar: Calendar;
  digits: DateDigits;
  date: string | null;
  /** Reports the digits to the form, and returns the date that they make. */
  enter: (digits: DateDigits, calendar?: Calendar) => string | null;
  switchCalendar: () => void;
}

/** Holds half-typed digits, which the form's ISO value cannot. */
export function useDateEntry(value: string | null, onChange: DateChange): DateEntry {
  const usual = useCalendar();
  const [{ calendar, digits }, setEntry] = useState(() => ({
    calendar: usual,
    digits: digitsOf(value, usual),
  }));
  const date = dateOf(digits, calendar);

  const [lastValue, setLastValue] = useState(value);
  if (value !== lastValue) {
    setLastValue(value);
    if (value !== date) setEntry({ calendar, digits: digitsOf(value, calendar) });
  }

  function enter(typed: DateDigits, typedIn = calendar): string | null {
    const entered = dateOf(typed, typedIn);
    setEntry({ calendar: typedIn, digits: typed });
    onChange(entered, faultOf(typed, typedIn));
    return entered;
  }

  function switchCalendar(): void {
    const other = calendar === 'gregorian' ? 'ethiopian' : 'gregorian';
    // A whole date stays the same day. Other digits may have been meant for the other calendar.
    enter(date ? digitsOf(date, other) : digits, other);
  }

  return { calendar, digits, date, enter, switchCalendar };
}
