export type NameProblem = 'name_length' | 'name_letters' | 'name_abbreviated';

const MIN_LENGTH = 2;
const MAX_LENGTH = 80;
const WORD_GAPS = /[\s፡\u200b]+/g;
/** Afaan Oromo writes its glottal stop with an apostrophe (Ka'o), which keyboards type variously. */
const WORD = /^\p{L}[\p{L}\p{M}]*(?:['‘’`´′]\p{L}[\p{L}\p{M}]*)*$/u;
/** G/Mariam, ገ/ማርያም, W/ro and G. Mariam. */
const ABBREVIATION = /[\p{L}\p{M}] ?[/\\]|(?:^| )\p{L}{1,3}\./u;

/** The name as it is stored: what was typed, with its spacing put in order. */
export function tidyName(typed: string): string {
  return typed.replace(WORD_GAPS, ' ').trim().normalize('NFC');
}

export function nameProblem(typed: string): NameProblem | null {
  const name = tidyName(typed);
  const length = [...name].length;
  if (length < MIN_LENGTH || length > MAX_LENGTH) return 'name_length';
  if (ABBREVIATION.test(name)) return 'name_abbreviated';
  return name.split(' ').every((word) => WORD.test(word)) ? null : 'name_letters';
}

/** A child's name continues with the father's own name and his father's. */
export function offeredChildSurname(father: string): string {
  return tidyName(father).split(' ').slice(0, 2).join(' ');
}

export function wordsOf(name: string): string[] {
  return name.split(WORD_GAPS).filter((word) => word !== '');
}

export function firstWordOf(name: string): string {
  const end = name.search(WORD_GAPS);
  if (end === 0) return wordsOf(name)[0] ?? '';
  return end < 0 ? name : name.slice(0, end);
}

/** One spelling for a word however its case and accents were typed. */
export function foldCase(word: string): string {
  return word.normalize('NFC').toLowerCase();
}
