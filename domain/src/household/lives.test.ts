import fc from 'fast-check';
import { expect, test } from 'vitest';
import { aPeriod } from '../testing/factories';
import { FamilyLife } from '../testing/family-life';
import { packHouseholds, unpackHouseholds } from '../wire/packing';

const RUNS = { seed: 1, numRuns: 150 };

const event = fc.record({
  kind: fc.constantFrom('join', 'join', 'died', 'moved', 'entered_in_error', 'pay', 'payFor'),
  pick: fc.nat(20),
  core: fc.boolean(),
  birr: fc.constantFrom(10, 30, 50, 50, 100),
});
const lives = fc.record({
  extraRule: fc.constantFrom('headcount', 'core_family'),
  fee: fc.constantFrom(0, 20),
  cores: fc.array(fc.boolean(), { maxLength: 7 }),
  birr: fc.constantFrom(100, 250, 270, 300, 350, 500),
  days: fc.array(fc.array(event, { maxLength: 4 }), { maxLength: 5 }),
});

const personOf = ({ id, core }) =>
  id === 'head' ? id : [id, { relationship: core ? 'child' : 'other' }];

/** The manual's rules as a clerk would work them on paper, in birr. It shares no code with the product. */
class Clerk {
  constructor({ extraRule, fee, cores, birr }) {
    this.extraRule = extraRule;
    this.fee = fee;
    this.people = [
      { id: 'head', core: true },
      ...cores.map((core, at) => ({ id: `sold${at}`, core })),
    ];
    this.paid = birr;
    this.evenings = [this.people];
    this.takenFor = {};
  }

  price(people) {
    const extras =
      this.extraRule === 'headcount'
        ? Math.max(0, people.length - 5)
        : people.filter((one) => !one.core).length;
    return 250 + this.fee + 50 * extras;
  }

  /** A day's events name only people who were there that morning, so they can happen in any order. */
  plan(events, day) {
    const dependents = this.people.slice(1);
    return events.flatMap(({ kind, pick, core, birr }, at) => {
      const id = dependents[pick % dependents.length]?.id;
      if (kind === 'join') return { kind, id: `later${day}.${at}`, core };
      if (kind === 'pay' || kind === 'payFor')
        return { kind: 'pay', birr, id: kind === 'payFor' ? id : undefined };
      return id ? { kind, id: dependents.splice(pick % dependents.length, 1)[0].id } : [];
    });
  }

  record(steps) {
    for (const { kind, id, core, birr } of steps) {
      if (kind === 'join') this.people = [...this.people, { id, core, later: true }];
      else if (kind === 'pay') {
        this.paid += birr;
        this.takenFor[id] = (this.takenFor[id] ?? 0) + birr;
      } else this.people = this.people.filter((one) => one.id !== id);
      if (kind === 'entered_in_error')
        this.evenings = this.evenings.map((people) => people.filter((one) => one.id !== id));
    }
    this.evenings.push(this.people);
  }

  covered() {
    const covered = this.people.filter((one) => !one.later);
    let money = this.paid - this.price(covered);
    if (money < 0) return [];
    const waiting = this.people.flatMap((one, at) =>
      one.later
        ? {
            ...one,
            needs: this.price(this.people.slice(0, at + 1)) - this.price(this.people.slice(0, at)),
          }
        : [],
    );
    for (const one of waiting) {
      const own = Math.min(one.needs, this.takenFor[one.id] ?? 0, money);
      one.needs -= own;
      money -= own;
    }
    for (const one of waiting) {
      money -= one.needs;
      if (one.needs === 0 || money >= 0) covered.push(one);
    }
    return covered.map(({ id }) => id).sort();
  }

  figures() {
    const highest = Math.max(...this.evenings.map((people) => this.price(people)));
    return {
      outstanding: Math.max(0, this.price(this.people) - this.paid),
      owedBack: Math.max(0, this.paid - highest),
    };
  }
}

function begin(story) {
  const clerk = new Clerk(story);
  const period = aPeriod({ extraRule: story.extraRule, registrationFee: story.fee * 100 });
  return { clerk, life: new FamilyLife(clerk.people.map(personOf), story.birr, period) };
}

function take(life, step) {
  if (step.kind === 'join') life.add(personOf(step));
  else if (step.kind === 'pay') life.pay(step.birr, step.id);
  else life.remove(step.id, step.kind);
}

/** Tells the story to the clerk and the product, and runs `check` each evening. */
function live(story, check = () => {}, order = (steps) => steps) {
  const { clerk, life } = begin(story);
  story.days.forEach((events, day) => {
    const steps = clerk.plan(events, day);
    clerk.record(steps);
    life.wait(1);
    order(steps).forEach((step) => take(life, step));
    check(life, clerk);
  });
  return { life, clerk };
}

test('cover, outstanding and owed back are what a clerk works out', () => {
  fc.assert(
    fc.property(lives, (story) => {
      live(story, (life, clerk) => {
        expect(life.covered()).toEqual(clerk.covered());
        expect(life.figures()).toMatchObject(clerk.figures());
      });
    }),
    RUNS,
  );
});

test("the order of one day's events does not matter", () => {
  fc.assert(
    fc.property(lives, fc.nat(3), (story, turn) => {
      const { life } = live(story);
      const other = live(story, undefined, (steps) =>
        [...steps.slice(turn), ...steps.slice(0, turn)].reverse(),
      ).life;
      expect([other.covered(), other.figures()]).toEqual([life.covered(), life.figures()]);
    }),
    RUNS,
  );
});

test('nobody is covered unpaid: the money is enough for the price of those who are', () => {
  fc.assert(
    fc.property(lives, (story) => {
      const { life, clerk } = live(story);
      const covered = clerk.people.filter(({ id }) => life.covered().includes(id));
      if (covered.length > 0) expect(clerk.price(covered)).toBeLessThanOrEqual(clerk.paid);
    }),
    RUNS,
  );
});

test('paying, for anyone or for next year, never uncovers anyone', () => {
  fc.assert(
    fc.property(lives, event, (story, { pick, birr }) => {
      const { life, clerk } = live(story);
      const before = life.covered();
      const after = life.pay(birr, clerk.people[pick]?.id).covered();
      expect(after).toEqual(expect.arrayContaining(before));
      expect(life.renew(birr * 5).covered()).toEqual(expect.arrayContaining(after));
    }),
    RUNS,
  );
});

test('what is said to be due for a person covers them, and one birr less does not', () => {
  fc.assert(
    fc.property(lives, fc.nat(), (story, pick) => {
      const { life, clerk } = live(story);
      const { id } = clerk.people[pick % clerk.people.length];
      const { due } = life.cover(id);
      if (!due) return;
      expect(life.pay(due / 100 - 1, id).covered()).not.toContain(id);
      expect(life.pay(1, id).covered()).toContain(id);
    }),
    RUNS,
  );
});

test('a phone reads from a page the very facts that the server holds', () => {
  fc.assert(
    fc.property(lives, (story) => {
      const { household } = live(story).life;
      expect(unpackHouseholds(JSON.parse(JSON.stringify(packHouseholds([household]))))).toEqual([
        household,
      ]);
    }),
    RUNS,
  );
});
