/** The system date picker has no browser version; the date is typed. */
export function CalendarButton(): null {
  return null;
}
