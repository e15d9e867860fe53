/** The sixth-order vowel, which Latin spellings write as i, as e or not at all. */
export const FAINT_VOWEL = 'ə';

/** The sound of ኸ, written h in Amharic names (Gezahegn) and k or kh in Tigrinya ones (Teklay). */
export const SOFT_K = 'χ';

const BLOCK_START = 0x1200;
const SYLLABLE = /[\u1200-\u1357]/g;
/**
 * Unicode lays Ge'ez out in rows of eight: one consonant with each vowel in turn. Homophones
 * (ሀ ሐ ኀ, ሰ ሠ, አ ዐ, ጸ ፀ) share a spelling, and so do sounds that Latin names do not tell apart.
 */
const CONSONANTS =
  'h l h m s r s sh k kw k kw b v t ch h hw n gn - k kw χ hw w - z zh y d d j g gw g t ch p ts ts f p'.split(
    ' ',
  );
const VOWELS = ['e', 'u', 'i', 'a', 'e', FAINT_VOWEL, 'o', 'wa'];
/** Rows whose first order is said like their fourth: ሀ as ሃ, አ as ኣ. */
const THROAT_ROWS = 'ሀሐኀአዐ';

function romanizeSyllable(syllable: string): string {
  const code = syllable.charCodeAt(0);
  const order = code % 8;
  const consonant = CONSONANTS[(code - BLOCK_START) >> 3];
  const vowel = THROAT_ROWS.includes(syllable) ? 'a' : VOWELS[order];
  return `${consonant === '-' ? '' : consonant}${vowel}`;
}

export function isGeez(word: string): boolean {
  return word.search(SYLLABLE) >= 0;
}

/** A lower-case word in Latin letters, without accents or apostrophes. Other scripts pass through. */
export function romanize(word: string): string {
  return word
    .normalize('NFD')
    .replace(/[^\p{L}]|[ʻʼ]/gu, '')
    .replace(SYLLABLE, romanizeSyllable);
}

/** One spelling for each sound that everyday Latin and Afaan Oromo's Qubee write in several ways. */
export function foldSpelling(roman: string): string {
  return roman
    .replace(/ck|q/g, 'k')
    .replace(/x/g, 't')
    .replace(/v/g, 'b')
    .replace(/p/g, 'f')
    .replace(/t[sz]/g, 's')
    .replace(/t?ch/g, 'c')
    .replace(/kh/g, SOFT_K)
    .replace(/([tdfg])h/g, '$1')
    .replace(/gn|ny/g, 'n')
    .replace(/(.)\1+/g, '$1')
    .replace(/(sh)\1/g, '$1')
    .replace(/wo/g, 'we');
}
