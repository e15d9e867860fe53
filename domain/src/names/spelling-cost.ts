import { SHORT_A } from './readings';
import { FAINT_VOWEL } from './romanize';

/** The cost of a change that no way of spelling explains. */
export const UNRELATED = 100;
export const SLIP_COST = 6;

export const VOWELS = `aeiou${FAINT_VOWEL}${SHORT_A}`;
/** Letters that one spelling of a name has and another leaves out. */
const GAP_COSTS: Record<string, number> = { ə: 0, y: 1, e: 2, i: 2, ä: 2, h: 3, a: 3, u: 4, o: 4 };
const SWAPS: [letters: string, cost: number][] = [
  ['əi', 0],
  ['əe', 0],
  ['äe', 0],
  ['äa', 0],
  ['iy', 0],
  ['χk', 0],
  ['χh', 0],
  ['ei', 1],
  ['äə', 2],
  ['äo', 3],
  ['äi', 3],
  ['eo', 3],
  ['əu', 2],
  ['ae', 2],
  ['ou', 2],
  ['uw', 2],
  ['ck', 3],
  ['kh', 4],
  ['sz', 3],
  ['jz', 4],
];
const OTHER_VOWEL = 4;

/** The letters above, numbered so that the inner loop reads arrays. All others come after them. */
const LETTERS = [...new Set([...VOWELS, ...SWAPS.flatMap(([letters]) => [...letters])])];
const GAP_TABLE = LETTERS.map((letter) => GAP_COSTS[letter]);
const SWAP_TABLE = LETTERS.map((a) =>
  LETTERS.map((b) => {
    const listed = SWAPS.find(([letters]) => letters === a + b || letters === b + a);
    return listed?.[1] ?? (VOWELS.includes(a) && VOWELS.includes(b) ? OTHER_VOWEL : UNRELATED);
  }),
);

export function numberLetters(sound: string): number[] {
  return [...sound].map((letter) =>
    LETTERS.includes(letter) ? LETTERS.indexOf(letter) : LETTERS.length + letter.charCodeAt(0),
  );
}

function swapCost(a: number, b: number): number {
  if (a === b) return 0;
  return a < LETTERS.length && b < LETTERS.length ? SWAP_TABLE[a]![b]! : UNRELATED;
}

const INTERCHANGEABLE_STARTS = ['aeiəä', 'ou', 'ck', 'khχ', 'sz'];

/** The letters that another spelling of this word may start with. Alem and Lemma are two names. */
export function startingLetters(sound: string): string {
  const first = sound.charAt(0);
  return first + INTERCHANGEABLE_STARTS.filter((group) => group.includes(first)).join('');
}

/**
 * An edit distance in which vowels are cheap and consonants, which carry a name, are not: a
 * consonant that one side lacks costs `strayCost`. Past `limit` the distance is `UNRELATED`.
 */
export function spellingCost(a: number[], b: number[], limit: number, strayCost: number): number {
  const gapCost = (letter: number): number =>
    (letter < LETTERS.length ? GAP_TABLE[letter] : undefined) ?? strayCost;
  const row = [0];
  for (let j = 0; j < b.length; j++) row.push(row[j]! + gapCost(b[j]!));
  for (const letter of a) {
    const gap = gapCost(letter);
    let diagonal = row[0]!;
    let cheapest = (row[0] = diagonal + gap);
    for (let j = 0; j < b.length; j++) {
      const above = row[j + 1]!;
      const cost = Math.min(
        diagonal + swapCost(letter, b[j]!),
        above + gap,
        row[j]! + gapCost(b[j]!),
      );
      row[j + 1] = cost;
      diagonal = above;
      cheapest = Math.min(cheapest, cost);
    }
    if (cheapest > limit) return UNRELATED;
  }
  return row[b.length]! <= limit ? row[b.length]! : UNRELATED;
}
