import { remember } from '../values/remember';
import { wordsOf } from './typed';
import { readWord } from './word';

/** Enough to tell most names apart, and few enough that Gebre Mariam starts like Gebremariam. */
const KEY_CONSONANTS = 5;
const MAX_READING_COST = 2;

const consonantsOf = remember((word) => {
  const consonants = readWord(word)
    .readings.filter(({ cost }) => cost <= MAX_READING_COST)
    .flatMap(({ sound }) => [sound.replace(/χ/g, 'k'), sound.replace(/χ/g, '')])
    .map((sound) =>
      sound
        .replace(/[aeiouəäywh]/g, '')
        .replace(/c/g, 'k')
        .replace(/[zj]/g, 's'),
    );
  return [...new Set(consonants)];
});

/**
 * The first consonants of a person's own and father's names. Spellings of one name share a key, so
 * that an index finds the few people worth comparing. A slip in a consonant changes it.
 */
export function nameKeys(fullName: string): string[] {
  const [own = '', father = ''] = wordsOf(fullName);
  const keys = new Set<string>();
  for (const start of consonantsOf(own)) {
    for (const end of consonantsOf(father)) keys.add((start + end).slice(0, KEY_CONSONANTS));
  }
  return [...keys];
}
