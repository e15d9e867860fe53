import { applyAction } from '../actions/apply';
import { createdIdsOf, recordIdsOf, targetIdOf } from '../actions/subjects';
import type { Household, HouseholdUpdate } from '../household/model';
import { textProblem } from '../household/validation';
import { accept, refuse, type Outcome } from '../problems';
import type { HouseholdAction } from '../wire/items';
import { admit, type AdmissionInput } from './admission';
import { withoutFields } from './edits';
import { receiptAddedBy, receiptUseProblem, type ReceiptUse } from './receipts';

/**
 * The rules that span households, over the part of a scheme that a batch can touch: every household
 * that owns an id the batch names, and every receipt and temporary number that it might clash with.
 */
export class HouseholdSet {
  private readonly households = new Map<string, Household>();
  private readonly ownerIds = new Map<string, string>();
  private readonly receipts: ReceiptUse[];
  private readonly temporaryNumbers: Set<string>;

  constructor(
    households: readonly Household[] = [],
    receipts: readonly ReceiptUse[] = [],
    temporaryNumbers: readonly string[] = [],
  ) {
    this.receipts = [...receipts];
    this.temporaryNumbers = new Set(temporaryNumbers);
    households.forEach((household) => this.put(household));
  }

  put(household: Household): void {
    this.households.set(household.id, household);
    this.temporaryNumbers.add(household.temporaryNumber);
    for (const id of recordIdsOf(household)) this.ownerIds.set(id, household.id);
  }

  /** The household that a record is in now, after any merge. */
  ownerOf(recordId: string): Household | undefined {
    const household = this.households.get(this.ownerIds.get(recordId) ?? '');
    return household?.mergedInto ? this.ownerOf(household.mergedInto) : household;
  }

  /** Accepts the action whole, or changes nothing. An edit leaves its `overruledFields` as they are. */
  submit(
    action: HouseholdAction,
    input: AdmissionInput,
    overruledFields: readonly string[] = [],
  ): Outcome<HouseholdUpdate> {
    const enrolls = action.kind === 'enroll';
    const household = enrolls ? undefined : this.ownerOf(targetIdOf(action));
    const kebeleId = enrolls ? action.payload.kebeleId : household?.kebeleId;
    if (!kebeleId) return refuse('not_found');
    // To a stranger, another kebele's household must look like one that does not exist.
    const stranger = !input.assignments.some((assignment) => assignment.kebeleId === kebeleId);
    if (household && stranger && input.approvedBy !== 'acknowledgement') return refuse('not_found');

    const context = admit(action, kebeleId, input);
    if (!context.ok) return context;
    if (createdIdsOf(action).some((id) => this.ownerIds.has(id))) return refuse('id_in_use');
    if (enrolls && this.temporaryNumbers.has(action.payload.temporaryNumber)) {
      return refuse('temporary_number_taken');
    }
    const { action: applied, overruled } = withoutFields(action, household, overruledFields);
    // No rule sees an overruled value, but the log keeps it, and PostgreSQL cannot store a NUL.
    if (overruled.some((change) => textProblem(change.oldValue, Infinity)))
      return refuse('text_invalid');
    const outcome = applyAction(household, applied, context.value);
    if (!outcome.ok) return outcome;

    const receipt = receiptAddedBy(action, outcome.value.household);
    const problem = receipt && receiptUseProblem(receipt, this.receipts);
    if (problem) return refuse(problem);
    if (receipt) this.receipts.push(receipt);
    this.put(outcome.value.household);
    return accept({ ...outcome.value, changes: [...outcome.value.changes, ...overruled] });
  }
}
