import type { Household } from '../household/model';
import type { Problem } from '../problems';
import type { AdmissionInput } from '../sync/admission';
import { HouseholdSet } from '../sync/household-set';
import { isProvisional } from '../sync/results';
import { permanentNumber } from '../values/references';
import type { ItemResult, KebelePage } from '../wire/api';
import { isHouseholdAction, type Action } from '../wire/items';
import { packHouseholds } from '../wire/packing';
import { readItem } from '../wire/read-item';

const PAGE_SIZE = 500;

function failed(id: string, error: Problem): ItemResult {
  return { id, state: 'failed', error };
}

/** The fake's households, receipts and stored results. */
export class FakeRegister {
  private readonly householdSet = new HouseholdSet();
  private readonly stored = new Map<string, { household: Household; sequence: number }>();
  private readonly results = new Map<string, ItemResult>();
  private readonly contents = new Map<string, string>();
  private sequence = 0;

  constructor(private nextSerial: number) {}

  get households(): Household[] {
    return [...this.stored.values()].map(({ household }) => household);
  }

  ownerOf(recordId: string): Household | undefined {
    return this.householdSet.ownerOf(recordId);
  }

  /** Judges an item once, and from then on replays the result. `refusal` overrules the rules. */
  take(item: unknown, input: AdmissionInput, refusal: () => Problem | undefined): ItemResult {
    const id = String(Object(item).id);
    const key = `${input.userId} ${id}`;
    const earlier = this.results.get(key);
    const { table, op, recordId, payload } = Object(item) as Record<string, unknown>;
    const content = JSON.stringify([table, op, recordId, payload]);
    if (earlier && earlier.error !== 'unsupported' && content !== this.contents.get(key))
      return failed(id, 'item_changed');
    this.contents.set(key, content);
    if (earlier && !isProvisional(earlier.error)) return earlier;
    const action = readItem(item);
    const problem = action.ok ? refusal() : action.problem;
    const result =
      action.ok && !problem ? this.apply(action.value, input) : failed(id, problem as Problem);
    this.results.set(key, result);
    return result;
  }

  page(kebeleId: string, since: string): KebelePage {
    const changed = [...this.stored.values()]
      .filter((one) => one.household.kebeleId === kebeleId && one.sequence > Number(since))
      .sort((a, b) => a.sequence - b.sequence);
    const taken = changed.slice(0, PAGE_SIZE);
    return {
      kebeleId,
      households: packHouseholds(taken.map(({ household }) => household)),
      cursor: String(taken[taken.length - 1]?.sequence ?? Number(since)),
      more: changed.length > taken.length,
      remaining: changed.length - taken.length,
    };
  }

  private apply(action: Action, input: AdmissionInput): ItemResult {
    const { id, after } = action;
    if (!isHouseholdAction(action)) return { id, state: 'synced' };
    if (after && this.results.get(`${input.userId} ${after}`)?.state !== 'synced')
      return failed(id, 'blocked');
    const outcome = this.householdSet.submit(action, input);
    if (!outcome.ok) return failed(id, outcome.problem);
    let { household } = outcome.value;
    if (action.kind === 'enroll') {
      household = { ...household, householdNumber: permanentNumber(this.nextSerial++) };
      this.householdSet.put(household);
    }
    this.stored.set(household.id, { household, sequence: ++this.sequence });
    return { id, state: 'synced', householdNumber: household.householdNumber };
  }
}
