import type { Household } from '../household/model';
import { LIMITS } from '../limits';
import type { Period } from '../period';
import type { Problem } from '../problems';
import type { AdmissionInput } from '../sync/admission';
import { DAY_MS, toInstant } from '../values/dates';
import {
  latestResendIn,
  type Kebele,
  type PageReply,
  type Profile,
  type SyncReply,
  type SyncRequest,
  type TokenReply,
} from '../wire/api';
import { ApiError, type ApiClient, type Authorization } from '../wire/client';
import { SYNC_FORMAT } from '../wire/versions';
import { FakeRegister } from './fake-register';

const EPOCH = 'fake';
const REVISION = 1;
const TOKEN_LIFE_MS = 30 * DAY_MS;

export interface FakeApiOptions {
  kebeles: Kebele[];
  periods: Period[];
  now(): number;
  wait(ms: number): Promise<void>;
  /** The first household becomes H-000123 unless this says otherwise. */
  firstSerial?: number;
}

/** One scheme's server in memory, judging work by the same rules as the real one. */
export class FakeApi implements ApiClient {
  readonly photos = new Map<string, Uint8Array>();
  private readonly register: FakeRegister;
  private readonly codes = new Map<string, Profile>();
  private readonly sessions = new Map<string, { user: Profile; expiresAt: number }>();
  private readonly failures: Problem[] = [];
  private readonly refusals: Problem[] = [];
  private delayMs = 0;
  private signIns = 0;

  constructor(private readonly options: FakeApiOptions) {
    this.register = new FakeRegister(options.firstSerial ?? 123);
  }

  get households(): Household[] {
    return this.register.households;
  }

  /** Every call from now on takes this long. */
  delay(ms: number): void {
    this.delayMs = ms;
  }

  /** The next calls change nothing and reject. */
  fail(problem: Problem, times = 1): void {
    this.failures.push(...Array<Problem>(times).fill(problem));
  }

  /** The next new item is refused, whatever it holds. */
  refuse(problem: Problem): void {
    this.refusals.push(problem);
  }

  /** Stands in for the sign-in page. */
  authorize(user: Profile): Authorization {
    const code = `code-${++this.signIns}`;
    this.codes.set(code, user);
    return { code, codeVerifier: code, redirectUri: 'cbhi://signed-in' };
  }

  async signIn({ code }: Authorization): Promise<TokenReply> {
    await this.travel();
    const user = this.codes.get(code);
    if (!user) throw new ApiError('unauthorized');
    this.codes.delete(code);
    const deviceNumber = ++this.signIns;
    const accessToken = `token-${deviceNumber}`;
    const expiresAt = this.options.now() + TOKEN_LIFE_MS;
    this.sessions.set(accessToken, { user, expiresAt });
    return this.stamp({
      accessToken,
      expiresAt: toInstant(expiresAt),
      user,
      deviceNumber,
      storeId: user.id,
    });
  }

  async signOut(token: string): Promise<void> {
    await this.admit(token);
    this.sessions.delete(token);
  }

  async sync(token: string, request: SyncRequest): Promise<SyncReply> {
    const user = await this.admit(token);
    const { items, epoch = EPOCH, revision = REVISION, cursors } = request;
    if (items.length > LIMITS.batchItems) throw new ApiError('too_large');
    if (epoch !== EPOCH) return this.stamp({ results: [], epoch: EPOCH, format: SYNC_FORMAT });

    const input = this.admissionInputOf(user);
    const results = items.map((item) =>
      this.register.take(item, input, () => this.refusals.shift()),
    );
    const kebeles = this.options.kebeles.filter(({ id }) => user.kebeleIds.includes(id));
    const periods = this.options.periods.filter(({ status }) => status !== 'draft');
    const reference = revision === REVISION ? undefined : { user, kebeles, periods };
    const pages =
      cursors &&
      user.kebeleIds
        .map((id) => this.register.page(id, cursors[id] ?? ''))
        .filter((page) => page.cursor !== cursors[page.kebeleId]);
    return this.stamp({
      results,
      resend: latestResendIn(items),
      epoch,
      format: SYNC_FORMAT,
      revision: REVISION,
      reference,
      pages,
    });
  }

  async pull(token: string, kebeleId: string, since: string): Promise<PageReply> {
    const user = await this.admit(token);
    if (!user.kebeleIds.includes(kebeleId)) throw new ApiError('not_found');
    const { households, cursor, more, remaining } = this.register.page(kebeleId, since);
    return this.stamp({ households, cursor, more, remaining, epoch: EPOCH });
  }

  async uploadPhoto(token: string, memberId: string, jpeg: Uint8Array): Promise<{ ack?: string }> {
    const user = await this.admit(token);
    if (jpeg.length > LIMITS.photoBytes) throw new ApiError('too_large');
    const household = this.register.ownerOf(memberId);
    if (!household || !user.kebeleIds.includes(household.kebeleId)) throw new ApiError('not_found');
    this.photos.set(memberId, jpeg);
    return {};
  }

  private async travel(): Promise<void> {
    if (this.delayMs > 0) await this.options.wait(this.delayMs);
    const failure = this.failures.shift();
    if (failure) throw new ApiError(failure);
  }

  private async admit(token: string): Promise<Profile> {
    await this.travel();
    const session = this.sessions.get(token);
    if (!session || session.expiresAt <= this.options.now()) throw new ApiError('unauthorized');
    return session.user;
  }

  private admissionInputOf(user: Profile): AdmissionInput {
    return {
      userId: user.id,
      arrivedAt: this.options.now(),
      kebeleIds: user.kebeleIds,
      assignments: user.kebeleIds.map((kebeleId) => ({ kebeleId, ended: null })),
      periodVersions: this.options.periods.map((period) => ({
        ...period,
        revision: REVISION,
        savedAt: 0,
      })),
      deliveries: [],
    };
  }

  private stamp<Reply>(reply: Reply): Reply & { serverTime: string } {
    return { ...reply, serverTime: toInstant(this.options.now()) };
  }
}
