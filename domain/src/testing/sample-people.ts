import { offeredChildSurname } from '../names';
import { shiftDate } from '../values/dates';
import { AMHARIC, OROMO, TIGRINYA, type GivenName, type NamingTradition } from './sample-names';

export interface SamplePerson {
  fullName: string;
  sex: 'M' | 'F';
  dateOfBirth: string;
  relationship: 'head' | 'spouse' | 'child';
  phone: string | null;
}

export interface SamplePeople {
  /** An invented family, head first. */
  household(size: number): SamplePerson[];
}

const YEAR_DAYS = 365.25;
const YOUNGEST_PARENT = 19;
const OLDEST_CHILD = 17;

/** The Park-Miller generator. Its first draws follow the seed closely, so they are dropped. */
function seededRandom(seed: number): () => number {
  const modulus = 2_147_483_647;
  let state = (Math.abs(Math.trunc(seed)) % (modulus - 1)) + 1;
  const next = (): number => (state = (state * 48_271) % modulus) / modulus;
  for (let i = 0; i < 3; i++) next();
  return next;
}

/** The same seed and day give the same families. */
export function createSamplePeople(
  seed: number,
  today: string,
  traditions: NamingTradition[] = [AMHARIC, OROMO, TIGRINYA],
): SamplePeople {
  const random = seededRandom(seed);
  const between = (low: number, high: number): number => low + random() * (high - low);
  /** Favours the start of a list, as a few names are far commoner than the rest. */
  const skewed = <T>(items: T[]): T => items[Math.floor(random() ** 1.6 * items.length)]!;

  function born(age: number): string {
    return shiftDate(today, -Math.ceil(age * YEAR_DAYS), 'day');
  }

  function household(size: number): SamplePerson[] {
    const names = skewed(traditions);
    const script = random() < 0.5 ? 'geez' : 'latin';
    const taken = new Set<GivenName>();

    function freshName(sex: 'M' | 'F'): string {
      const unused = names[sex].filter((name) => !taken.has(name));
      const name = skewed(unused.length > 0 ? unused : names[sex]);
      taken.add(name);
      return name[script];
    }

    function adult(sex: 'M' | 'F', age: number, relationship: 'head' | 'spouse'): SamplePerson {
      const fullName = `${freshName(sex)} ${freshName('M')} ${freshName('M')}`;
      return { fullName, sex, dateOfBirth: born(age), relationship, phone: null };
    }

    const headAge = between(24, 70);
    const head = adult(random() < 0.78 ? 'M' : 'F', headAge, 'head');
    if (random() < 0.8) head.phone = `09${Math.floor(between(10_000_000, 100_000_000))}`;
    const family = [head];
    if (head.sex === 'M' && size > 1) {
      family.push(adult('F', Math.max(YOUNGEST_PARENT, headAge - between(0, 10)), 'spouse'));
    }
    const father = head.sex === 'M' ? head : adult('M', headAge, 'spouse');
    const surname = offeredChildSurname(father.fullName);
    while (family.length < size) {
      const sex = random() < 0.5 ? 'M' : 'F';
      family.push({
        fullName: `${freshName(sex)} ${surname}`,
        sex,
        dateOfBirth: born(between(0.1, Math.min(OLDEST_CHILD, headAge - YOUNGEST_PARENT))),
        relationship: 'child',
        phone: null,
      });
    }
    return family;
  }

  return { household };
}
