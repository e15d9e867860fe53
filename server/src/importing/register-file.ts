import { cardKey, LIMITS, type IsoDate, type MembershipType } from '@cbhi/domain';
import { wordKey } from './header';
import { REGISTER, relationshipOf, sexOf, typeOf, type RegisterField } from './register-layout';
import { isListedAsHead, readPerson, unknownWord, type ListedPerson } from './register-row';
import { isBlank, readTable, textFault, type Skip, type TableRow } from './table';
import { otherCalendar, type DateStyle } from './written-dates';

type Row = TableRow<RegisterField>;

export interface ListedHousehold {
  /** Its old id, as written. */
  cardNumber: string;
  idKey: string;
  /** Its first row. */
  line: number;
  place: string;
  village: string;
  /** Null when the file says that it was no member that year. */
  type: MembershipType | null;
  /** The head comes first. */
  people: ListedPerson[];
  /** With any, it is left out whole. */
  faults: Skip[];
}

const NO_PERSON = 'it describes no person: it has no sex, date of birth or relationship';

/** One or two such dates are slips. Month 13 alone holds 1.4% of births, and day 31 holds 1.9%. */
const WRONG_CALENDAR = { dates: 3, share: 0.005 };

/** False of a row of totals or of notes. */
function isPerson({ cells }: Row): boolean {
  return /\d/.test(cells.birth) || !!sexOf(cells.sex) || !!relationshipOf(cells.relationship);
}

/**
 * A household's rows need not be together. A row with no id is put with the rows above it, unless it
 * is a head's, so that a family is never imported with someone missing.
 */
function groupByHousehold(rows: Row[]): { idKey: string; group: Row[] }[] {
  const groups = new Map<string | number, { idKey: string; group: Row[] }>();
  let key: string | number = 0;
  for (const row of rows) {
    const idKey = hasId(row.cells) ? cardKey(row.cells.id) : '';
    if (idKey || isListedAsHead(row.cells) || !isPerson(row)) key = idKey || row.line;
    const group = groups.get(key)?.group;
    if (group) group.push(row);
    else groups.set(key, { idKey, group: [row] });
  }
  return [...groups.values()];
}

function hasId({ id }: Row['cells']): boolean {
  return !isBlank(id) && /[\p{L}\p{N}]/u.test(id);
}

function idFault(cells: Row['cells']): string | undefined {
  return hasId(cells) ? textFault('household id', cells.id) : 'no household id';
}

/** What belongs to the whole household may be on any of its rows, and must not differ between them. */
function sharedCell(rows: Row[], field: RegisterField, name: string, faults: Skip[]): string {
  const [first, ...others] = rows.filter((row) => !isBlank(row.cells[field]));
  if (!first) return '';
  const cell = first.cells[field];
  const fault = textFault(name, cell);
  if (fault) faults.push({ line: first.line, reason: fault });
  for (const { line, cells } of others) {
    if (cells[field] === cell || wordKey(cells[field]) === wordKey(cell)) continue;
    const reason = `the ${name} "${cells[field]}" differs from "${cell}" on row ${first.line}`;
    faults.push({ line, reason });
  }
  return cell;
}

function rosterFaults(rows: Row[], line: number): Skip[] {
  const [head, ...otherHeads] = rows.filter((row) => isListedAsHead(row.cells));
  const faults = otherHeads.map((other) => ({
    line: other.line,
    reason: `a second head under one id; the first is on row ${head?.line}`,
  }));
  if (!head) faults.push({ line, reason: 'the household has no head' });
  if (rows.length > LIMITS.householdMembers) {
    faults.push({ line, reason: `more than ${LIMITS.householdMembers} people under one id` });
  }
  return faults;
}

function readType(rows: Row[], line: number, faults: Skip[]): MembershipType | null {
  const cell = sharedCell(rows, 'type', 'membership type', faults);
  const type = wordKey(cell) ? typeOf(cell) : 'lapsed';
  if (!type) {
    const reason = unknownWord('membership type', cell, 'paying, indigent or lapsed');
    faults.push({ line, reason });
  }
  return type === 'paying' || type === 'indigent' ? type : null;
}

export async function readRegisterFile(
  file: string,
  style: DateStyle,
  today: IsoDate,
): Promise<ListedHousehold[]> {
  const { rows, present } = await readTable(file, REGISTER);
  const inOtherCalendar: Row[] = [];

  const households = groupByHousehold(rows).map(({ idKey, group }): ListedHousehold => {
    const { line, cells } = group[0] as Row;
    const faults = rosterFaults(group, line);
    const people: ListedPerson[] = [];
    const seen = new Map<string, number>();
    for (const row of group) {
      const reading = readPerson(row.cells, style, today);
      const identity = `${row.cells.fullName.toLowerCase()} ${row.cells.birth}`;
      const repeat = seen.has(identity) && `the same person as on row ${seen.get(identity)}`;
      seen.set(identity, row.line);
      const reasons = row.fault ? [row.fault] : [idFault(row.cells), ...reading.faults, repeat];
      for (const reason of reasons) if (reason) faults.push({ line: row.line, reason });
      if (reading.inOtherCalendar) inOtherCalendar.push(row);
      if (reading.person?.relationship === 'head') people.unshift(reading.person);
      else if (reading.person) people.push(reading.person);
    }
    const place = sharedCell(group, 'place', 'kebele', faults);
    if (!place) faults.push({ line, reason: 'no kebele' });
    const village = sharedCell(group, 'village', 'village', faults);
    const type = present.has('type') ? readType(group, line, faults) : 'paying';
    faults.sort((a, b) => a.line - b.line);
    if (!group.some(isPerson)) faults.splice(0, Infinity, { line, reason: NO_PERSON });
    return { cardNumber: cells.id, idKey, line, place, village, type, people, faults };
  });

  // Every other date would be taken, and be seven or eight years out.
  const [example] = inOtherCalendar;
  const enough = Math.max(WRONG_CALENDAR.dates, rows.length * WRONG_CALENDAR.share);
  if (example && inOtherCalendar.length >= enough) {
    throw new Error(
      `${inOtherCalendar.length} dates of birth, such as ${example.cells.birth} on row ${example.line}, ` +
        `exist only in the ${otherCalendar(style.calendar)} calendar. Check --calendar, or mend them.`,
    );
  }
  return households;
}
