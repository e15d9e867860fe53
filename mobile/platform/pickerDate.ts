export interface CalendarButtonProps {
  value: string | null;
  onPick: (date: string) => void;
}

// The system pickers work in the phone's time zone. Local noon is the same day in any of them.
export function toPickerDate(date: string | null): Date {
  return date ? new Date(`${date}T12:00:00`) : new Date();
}

export function fromPickerDate(picked: Date): string {
  return new Date(Date.UTC(picked.getFullYear(), picked.getMonth(), picked.getDate()))
    .toISOString()
    .slice(0, 10);
}
