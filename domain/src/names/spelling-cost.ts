import { FAINT_VOWEL } from './romanize';

/** The cost of a change that no way of spelling explains. */
export const UNRELATED = 100;

const VOWELS = `aeiou${FAINT_VOWEL}`;
/** Letters that one spelling of a name has and another leaves out. */
const GAP_COSTS: Record<string, number> = { ə: 0, y: 1, e: 2, i: 2, h: 3, a: 3, u: 4, o: 4 };
const SWAPS: [letters: string, cost: number][] = [
  ['əi', 0],
  ['əe', 0],
  ['iy', 0],
  ['ei', 1],
  ['əu', 2],
  ['ae', 2],
  ['ou', 2],
  ['uw', 2],
  ['ck', 3],
  ['kh', 4],
  ['sz', 4],
  ['jz', 4],
];
const SWAP_COSTS = new Map(
  SWAPS.flatMap(([letters, cost]) => [
    [letters, cost],
    [[...letters].reverse().join(''), cost],
  ]),
);
const OTHER_VOWEL = 4;

function gapCost(letter: string): number {
  return GAP_COSTS[letter] ?? UNRELATED;
}

function swapCost(a: string, b: string): number {
  if (a === b) return 0;
  const bothVowels = VOWELS.includes(a) && VOWELS.includes(b);
  return SWAP_COSTS.get(a + b) ?? (bothVowels ? OTHER_VOWEL : UNRELATED);
}

/** An edit distance in which vowels are cheap and consonants, which carry a name, are not. */
export function spellingCost(a: string, b: string): number {
  let above = [0];
  for (let j = 0; j < b.length; j++) above.push(above[j]! + gapCost(b.charAt(j)));
  for (let i = 0; i < a.length; i++) {
    const gap = gapCost(a.charAt(i));
    const row = [above[0]! + gap];
    for (let j = 0; j < b.length; j++) {
      const swapped = above[j]! + swapCost(a.charAt(i), b.charAt(j));
      row.push(Math.min(swapped, above[j + 1]! + gap, row[j]! + gapCost(b.charAt(j))));
    }
    above = row;
  }
  return above[b.length]!;
}
