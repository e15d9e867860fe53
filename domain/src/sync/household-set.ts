import { applyAction } from '../actions/apply';
import { createdIdsOf, recordIdsOf, targetIdOf } from '../actions/subjects';
import { findById } from '../household/members';
import type { Household, HouseholdUpdate, Member } from '../household/model';
import { textProblem } from '../household/validation';
import { accept, refuse, type Outcome } from '../problems';
import type { HouseholdAction } from '../wire/items';
import { admit, admitOnHousehold, type AdmissionInput } from './admission';
import { withoutFields } from './edits';
import { isLifeEvent, remainderOf } from './life-events';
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

  /** A person's record now, after any merge or move to another household. */
  currentRecordOf(memberId: string): { household: Household; member: Member } | undefined {
    const household = this.ownerOf(memberId);
    const member = household && findById(household.members, memberId);
    if (!household || !member) return undefined;
    return (member.mergedInto && this.currentRecordOf(member.mergedInto)) || { household, member };
  }

  /**
   * An edit, or a death, follows its person to another household. A relationship does not, and nor
   * does any other removal, since those are about the household that the officer saw.
   */
  private followPerson(
    action: HouseholdAction,
    named: Household | undefined,
  ): { action: HouseholdAction; household: Household | undefined } {
    const follows =
      action.kind === 'updateMember' ||
      (action.kind === 'removeMember' && action.payload.reason === 'died');
    const current = follows && this.currentRecordOf(action.recordId);
    if (!current || current.household === named) return { action, household: named };
    const { household, member } = current;
    if (action.kind !== 'updateMember')
      return { action: { ...action, recordId: member.id }, household };
    const { relationship: _relationship, ...changes } = action.payload.changes;
    return {
      action: { ...action, recordId: member.id, payload: { ...action.payload, changes } },
      household,
    };
  }

  /** Accepts the action whole, or changes nothing. It leaves its `overruledFields` as they are. */
  submit(
    action: HouseholdAction,
    input: AdmissionInput,
    overruledFields: readonly string[] = [],
  ): Outcome<HouseholdUpdate> {
    const enrolls = action.kind === 'enroll';
    const named = enrolls ? undefined : this.ownerOf(targetIdOf(action));
    const context = enrolls
      ? admit(action, action.payload.kebeleId, input)
      : admitOnHousehold(action, named, input);
    if (!context.ok) return context;
    if (createdIdsOf(action).some((id) => this.ownerIds.has(id))) return refuse('id_in_use');
    if (enrolls && this.temporaryNumbers.has(action.payload.temporaryNumber)) {
      return refuse('temporary_number_taken');
    }
    const { action: followed, household } = this.followPerson(action, named);
    const undone = household && isLifeEvent(followed) && overruledFields.length > 0;
    const remaining = undone ? remainderOf(followed, household) : followed;
    const { action: applied, overruled } = withoutFields(remaining, household, overruledFields);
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
