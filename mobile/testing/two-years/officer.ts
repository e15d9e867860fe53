import { activeMembers, type Household, type Member } from '@cbhi/domain';
import { createApiClient } from '../../services/api/officer';
import { addDependent } from '../../services/capture/addDependent';
import { enrollHousehold, type EnrollmentInput } from '../../services/capture/enrollHousehold';
import { handOver } from '../../services/capture/handOver';
import type { MembershipInput, NewMemberInput } from '../../services/capture/inputs';
import { recordPayment } from '../../services/capture/recordPayment';
import { recordRefund } from '../../services/capture/recordRefund';
import { renewMembership } from '../../services/capture/renewMembership';
import type { QueueEntry } from '../../services/database/queue';
import { find } from '../field';
import { enrollmentInput, memberInput, payingInput, Phone } from '../phone';
import type { Office } from './office';
import { NEWCOMERS } from './people';

export const santim = (birr: number): number => birr * 100;
export const ownName = (fullName = ''): string => fullName.split(' ')[0] as string;

export function pays(
  birr: number,
  receiptNumber: string,
  more: Partial<MembershipInput> = {},
): MembershipInput {
  return payingInput({ amount: santim(birr), receiptNumber, ...more });
}

function newcomer(name: string): NewMemberInput {
  const found = NEWCOMERS.find(([fullName]) => ownName(fullName) === name);
  if (!found) throw new Error(`Nobody is named ${name}`);
  const [fullName, sex, dateOfBirth, relationship] = found;
  return memberInput({ fullName, sex, dateOfBirth, relationship });
}

export interface Person {
  household: Household;
  householdId: string;
  memberId: string;
  /** The household's latest. */
  membershipId: string;
}

/** An officer's work in the story's words, done through the phone's own use cases. */
export class Officer {
  private constructor(
    private readonly office: Office,
    readonly username: string,
    readonly phone: Phone,
  ) {}

  static async start(office: Office, username: string): Promise<Officer> {
    const session = await office.server.signIn(username);
    const api = createApiClient(office.http);
    return new Officer(office, username, await Phone.open({ session, now: () => Date.now(), api }));
  }

  /** Signs in again when the phone asks for it. */
  async sync(): Promise<void> {
    let { problem } = await this.phone.sync();
    if (problem === 'unauthorized') {
      await this.phone.signIn(await this.office.server.signIn(this.username));
      ({ problem } = await this.phone.sync());
    }
    if (problem) throw new Error(`${this.username} could not sync: ${problem}`);
  }

  async failedWork(): Promise<QueueEntry[]> {
    return (await this.phone.queue()).filter(({ state }) => state === 'failed');
  }

  async find(name: string): Promise<Person> {
    const isThem = ({ fullName }: Member): boolean => ownName(fullName) === name;
    const household = (await find(this.phone, name)).find((one) => activeMembers(one).some(isThem));
    if (!household) throw new Error(`${this.username} does not find ${name}`);
    const [latest] = household.memberships.toSorted((a, b) =>
      b.coverageEnd.localeCompare(a.coverageEnd),
    );
    const { id: memberId } = activeMembers(household).find(isThem) as Member;
    return { household, householdId: household.id, memberId, membershipId: latest?.id ?? '' };
  }

  async kebeleId(name: string): Promise<string> {
    return (await this.phone.state()).kebeles.find((one) => one.name === name)?.id ?? '';
  }

  /** Returns what was entered, for a correction. */
  async enroll(kebele: string, names: string, sale: MembershipInput): Promise<EnrollmentInput> {
    const input = enrollmentInput(await this.kebeleId(kebele), {
      members: names.split(' ').map(newcomer),
      membership: sale,
    });
    await enrollHousehold(this.phone, input);
    return input;
  }

  async renew(name: string, sale: MembershipInput, leftOut?: string): Promise<void> {
    const { household, householdId } = await this.find(name);
    const soldFor = activeMembers(household).filter((one) => ownName(one.fullName) !== leftOut);
    const membership = { ...sale, soldForIds: soldFor.map(({ id }) => id) };
    await renewMembership(this.phone, { householdId, membership });
  }

  async add(name: string, toFamilyOf: string): Promise<void> {
    const { householdId } = await this.find(toFamilyOf);
    await addDependent(this.phone, { householdId, member: newcomer(name) });
  }

  async takePayment(name: string, birr: number, receiptNumber: string): Promise<void> {
    const { householdId, membershipId } = await this.find(name);
    const cash = { amount: santim(birr), receiptNumber };
    await recordPayment(this.phone, { householdId, membershipId, ...cash });
  }

  async refund(name: string, birr: number): Promise<void> {
    await recordRefund(this.phone, { ...(await this.find(name)), amount: santim(birr) });
  }

  /** Returns its id, once the server has it. */
  async handOver(birr: number, reference: string): Promise<string> {
    const id = await handOver(this.phone, { amount: santim(birr), reference });
    await this.sync();
    return id;
  }

  async paymentId(name: string, receipt: string): Promise<string> {
    const payments = (await this.find(name)).household.memberships.flatMap((one) => one.payments);
    return payments.find(({ receiptNumber }) => receiptNumber === receipt)?.id ?? '';
  }
}
