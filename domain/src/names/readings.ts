import { isGeez, romanize, SOFT_K } from './romanize';

/** The short a of Afaan Oromo and Somali, which other spellings write as e or a. */
export const SHORT_A = 'ä';

/** One way of saying a written word. Nothing tells which language a name was typed in. */
export interface Reading {
  sound: string;
  /** 0 for a usual way, and a few points for a rarer one. */
  cost: number;
}

/** A spelling that may stand for another sound, and how rarely it does. */
type Habit = [spelling: RegExp, sound: string, cost: number];

const SHARED_HABITS: Habit[] = [
  // A first-order vowel takes on the o that follows it: ሰለሞን, ሶሎሞን.
  [/(?!^)o(?=.*o)/g, 'e', 1],
  // Many speakers say ጠ for ጸ.
  [/ts/g, 't', 3],
  // The h of the ending -hu is barely heard, and so is one at the very end.
  [/([aeä])hu$/, '$1w', 1],
  [/([aeiouä])hə?$/, '$1', 1],
  // A y between two vowels, of which one is i, is a glide that may go unwritten.
  [/iy[iə]?$/, 'i', 0],
  [/^y[iə]/, 'i', 2],
  // Speakers ease into an opening l or r with a vowel: ረዳ, እረዳ.
  [/^[eiə](?=[lr])/, '', 3],
  [/nə?b/g, 'mb', 0],
  // ዎ melts into the vowel before it: Tewodros, Tedros.
  [/ewo/g, 'e', 2],
];

const LATIN_HABITS: Habit[] = [
  // English and French ways of writing the fifth and second orders.
  [/ie/g, 'e', 0],
  [/ou/g, 'u', 0],
  [/ey(?=[^aeiouä])/g, 'e', 0],
  // Names from the Bible keep their European letters.
  [/ch(?=r|ae|ea)|c(?=[aäou]|$)/g, 'k', 2],
  [/^j(?=[aäo])/, 'y', 3],
  [/(?!^)g(?=[ei])/g, 'j', 4],
  // ጸ written backwards.
  [/st(?=[eiu])/g, 'ts', 3],
  // Two sounds, and not ኘ.
  [/gn/g, 'gən', 2],
];

const CUSHITIC_HABITS: Habit[] = [
  // Somali writes the throat sounds ሐ and ዐ as x and c.
  [/x/g, 'h', 1],
  [/c(?![hk])/g, '', 1],
  [/^c?i(?=s)/, 'u', 3],
  // It ends a woman's name in o, says a soft t as d there, and ends no word in m.
  [/([^o])o$/, '$1a', 1],
  [/d(?=[aeiouä][^aeiouä]a$)/, 't', 2],
  [/n$/, 'm', 4],
  // Afaan Oromo may put an h before an opening vowel.
  [/^h(?=[aeiouä])/, '', 4],
];

/** One spelling for each sound that everyday Latin and Afaan Oromo's Qubee write in several ways. */
function foldSpelling(roman: string): string {
  return roman
    .replace(/ck|q/g, 'k')
    .replace(/x/g, 't')
    .replace(/v/g, 'b')
    .replace(/p/g, 'f')
    .replace(/t[sz]/g, 's')
    .replace(/t?ch/g, 'c')
    .replace(/zh|dj/g, 'j')
    .replace(/kh/g, SOFT_K)
    .replace(/([tdfg])h/g, '$1')
    .replace(/gn|ny/g, 'n')
    .replace(/(.)\1+/g, '$1')
    .replace(/(sh)\1/g, '$1')
    .replace(/wo/g, 'we');
}

/** Only Qubee and Somali double a vowel, or use c, q and x as letters of their own. */
const CUSHITIC = /([aeiou])\1|[qx]|c(?![hk])/;

/** Both write a long vowel double. A name's last vowel is long in Qubee, whatever it was. */
function markShortA(roman: string): string {
  return roman.replace(/a+/g, (run, at: number) =>
    at > 0 && (run.length === 1 || at + run.length === roman.length) ? SHORT_A : run,
  );
}

/** More than any real name has. It bounds the work on nonsense. */
const MAX_READINGS = 16;
/** Rarer readings leave no room for any other difference. */
const MAX_READING_COST = 5;

/** The plainest ways to say a word, and the habits that its script allows. */
function orthographyOf(word: string): { spellings: Reading[]; habits: Habit[] } {
  const roman = romanize(word);
  if (isGeez(word)) {
    const tigrinya = { sound: romanize(word, 'e'), cost: 1 };
    return { spellings: [{ sound: roman, cost: 0 }, tigrinya], habits: SHARED_HABITS };
  }
  const habits = [...LATIN_HABITS, ...SHARED_HABITS];
  return CUSHITIC.test(roman)
    ? {
        spellings: [{ sound: markShortA(roman), cost: 0 }],
        habits: [...CUSHITIC_HABITS, ...habits],
      }
    : { spellings: [{ sound: roman, cost: 0 }], habits };
}

/** The ways in which a lower-case word may be said, the most usual first. */
export function readingsOf(word: string): Reading[] {
  const { spellings, habits } = orthographyOf(word);
  for (const [spelling, sound, rarity] of habits) {
    for (const known of spellings.slice(0, MAX_READINGS)) {
      const other = { sound: known.sound.replace(spelling, sound), cost: known.cost + rarity };
      if (other.sound !== known.sound && other.cost <= MAX_READING_COST) spellings.push(other);
    }
  }
  const costs = new Map<string, number>();
  for (const spelling of spellings) {
    const sound = foldSpelling(spelling.sound);
    costs.set(sound, Math.min(spelling.cost, costs.get(sound) ?? Infinity));
  }
  return [...costs].slice(0, MAX_READINGS).map(([sound, cost]) => ({ sound, cost }));
}
