import { asciiDigits } from '../values/digits';
import { receiptKey } from '../values/receipt-number';
import { remember } from '../values/remember';

/** A receipt number as the part that counts up through a book, and the text around it. */
interface Serial {
  before: string;
  digits: string;
  after: string;
}

// Longer numbers are not exact in a double, and no receipt book has them.
const MOST_DIGITS = 15;

/** The longest number counts, so that 004101/19 is receipt 4101 of the year 19. */
function serialOf(receiptNumber: string): Serial | null {
  const text = asciiDigits(receiptNumber).trim();
  const digits = text.match(/\d+/g)?.reduce((a, b) => (b.length >= a.length ? b : a));
  if (!digits || digits.length > MOST_DIGITS) return null;
  const start = text.lastIndexOf(digits);
  return { before: text.slice(0, start), digits, after: text.slice(start + digits.length) };
}

// A woreda's year has ten thousand receipts, written in a few ways.
const readPattern = remember((pattern) => ({ book: receiptKey(pattern) }));
const bookOf = ({ before, after }: Serial): string => readPattern(`${before}0${after}`).book;

function numbered({ before, digits, after }: Serial, later: number): string {
  return before + String(Number(digits) + later).padStart(digits.length, '0') + after;
}

/** The following receipt of the same book, written the same way: R-0099 gives R-0100. */
export function nextReceipt(receiptNumber: string): string | null {
  const serial = serialOf(receiptNumber);
  return serial && numbered(serial, 1);
}

/**
 * How many receipts lie between two: 0 when the second follows the first, and below 0 when it does not
 * come after it. Null when they are numbered in different ways, and so are from different books.
 */
export function receiptGap(earlier: string, later: string): number | null {
  const [from, to] = [serialOf(earlier), serialOf(later)];
  if (!from || !to || bookOf(from) !== bookOf(to)) return null;
  return Number(to.digits) - Number(from.digits) - 1;
}

/** The first unwritten receipt after the last one written. `written` is the latest first. */
export function proposeReceipt(written: readonly string[]): string | null {
  const taken = new Set(written.map(receiptKey));
  let next = nextReceipt(written[0] ?? '');
  while (next && taken.has(receiptKey(next))) next = nextReceipt(next);
  return next;
}

/** Whether a receipt is numbered like the last one written, yet follows none of those written. */
export function isOutOfOrder(receiptNumber: string, written: readonly string[]): boolean {
  const gaps = written.map((earlier) => receiptGap(earlier, receiptNumber));
  return typeof gaps[0] === 'number' && !gaps.includes(0);
}

/** Receipts that were never written, from `first` to `last`. The receipt `before` comes next. */
export interface ReceiptGap {
  first: string;
  last: string;
  before: string;
}

// A jump of more than a whole book is the start of another.
const LONGEST_GAP = 50;

export function receiptGaps(written: readonly string[]): ReceiptGap[] {
  const books = new Map<string, { serial: Serial; receipt: string; number: number }[]>();
  for (const receipt of written) {
    const serial = serialOf(receipt);
    if (!serial) continue;
    const book = bookOf(serial);
    if (!books.has(book)) books.set(book, []);
    books.get(book)?.push({ serial, receipt, number: Number(serial.digits) });
  }
  return [...books.values()].flatMap((book) =>
    book
      .sort((a, b) => a.number - b.number)
      .flatMap((later, index) => {
        const earlier = book[index - 1];
        const missing = earlier ? later.number - earlier.number - 1 : 0;
        if (!earlier || missing < 1 || missing > LONGEST_GAP) return [];
        const [first, last] = [numbered(earlier.serial, 1), numbered(earlier.serial, missing)];
        return { first, last, before: later.receipt };
      }),
  );
}
