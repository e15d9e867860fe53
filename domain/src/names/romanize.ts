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
/** Amharic says the first order of these like their fourth: ሀ as ha. Tigrinya says he. */
const THROAT_ROWS = 'ሀሐኀአዐ';

function romanizeSyllable(syllable: string, throatVowel: string): string {
  const code = syllable.charCodeAt(0);
  const consonant = CONSONANTS[(code - BLOCK_START) >> 3];
  const vowel = THROAT_ROWS.includes(syllable) ? throatVowel : VOWELS[code % 8];
  // The rounded rows (ጐ, ቍ) are said, and often written, as plain ones with o or u (ጎ, ቁ).
  return `${consonant === '-' ? '' : consonant}${vowel}`
    .replace(/^(.)we$/, '$1o')
    .replace(/^(.)wə$/, '$1u');
}

export function isGeez(word: string): boolean {
  return word.search(SYLLABLE) >= 0;
}

/** A lower-case word in Latin letters, without accents or apostrophes. Other scripts pass through. */
export function romanize(word: string, throatVowel: 'a' | 'e' = 'a'): string {
  return word
    .normalize('NFD')
    .replace(/[^\p{L}]|[ʻʼ]/gu, '')
    .replace(SYLLABLE, (syllable) => romanizeSyllable(syllable, throatVowel));
}
