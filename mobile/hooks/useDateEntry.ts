import type { IsoDate } from '@cbhi/domain';
import { useState } from 'react';
import { useCalendar } from '@/stores/settings';
import {
  digitsOf,
  readDate,
  type DateDigits,
  type DateReading,
  type TypedDate,
} from '@/forms/dateEntry';

export interface DateValue {
  /** A Gregorian YYYY-MM-DD, whichever calendar it is typed in. */
  value: IsoDate | null;
  /** The digits that `onChange` last gave, from a form that keeps them in a draft. */
  typed?: TypedDate;
  /** Today, for a birth. Its year may then stand alone, or be typed as two digits. */
  bornBy?: IsoDate;
  onChange: (date: IsoDate | null, how: Omit<DateReading, 'date'> & { typed?: TypedDate }) => void;
}

interface DateEntry extends TypedDate, DateReading {
  /** Reports the digits to the form, and returns the date that they make. */
  enter: (digits: DateDigits) => IsoDate | null;
  pick: (date: IsoDate) => void;
  switchCalendar: () => void;
}

/** Holds the digits, which the form's ISO value cannot while they are half typed. */
export function useDateEntry({ value, typed: kept, bornBy, onChange }: DateValue): DateEntry {
  const usual = useCalendar();
  const [calendar, setCalendar] = useState(kept?.calendar ?? usual);
  /** Undefined while the boxes show a date that was saved or picked. */
  const [typedDigits, setTypedDigits] = useState(kept?.digits);
  const digits = typedDigits ?? digitsOf(value, calendar);
  const reading = readDate({ calendar, digits }, bornBy);

  const [lastValue, setLastValue] = useState(value);
  if (value !== lastValue) {
    setLastValue(value);
    if (value !== reading.date) setTypedDigits(undefined);
  }

  function report(typed: TypedDate): IsoDate | null {
    const { date, ...how } = readDate(typed, bornBy);
    setTypedDigits(typed.digits);
    onChange(date, { ...how, typed });
    return date;
  }

  return {
    calendar,
    digits,
    ...reading,
    enter: (entered) => report({ calendar, digits: entered }),
    pick(date) {
      setTypedDigits(undefined);
      onChange(date, { estimated: false, fault: null });
    },
    switchCalendar() {
      const other = calendar === 'gregorian' ? 'ethiopian' : 'gregorian';
      setCalendar(other);
      // Typed digits were meant for the other calendar. A saved date stays the same day.
      if (typedDigits) report({ calendar: other, digits: typedDigits });
    },
  };
}
