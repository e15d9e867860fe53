import { randomUUID } from 'node:crypto';
import { createIdSource, toInstant, type ApiClient, type TokenReply } from '@cbhi/domain';
import { recordSignIn } from '../services/account/signIn';
import { createHttp } from '../services/api/http';
import { createApiClient } from '../services/api/officer';
import { DeviceDatabase, type SqlDriver } from '../services/database/connection';
import { readDeviceState, type DeviceState } from '../services/database/deviceState';
import { migrate } from '../services/database/migrations';
import { readEveryEntry, type QueueEntry } from '../services/database/queue';
import type { Device } from '../services/device';
import { runSync, type SyncOptions, type SyncOutcome } from '../services/sync/runSync';
import { openSqliteDriver } from './sqliteDriver';

export * from './inputs';

export type Session = Omit<TokenReply, 'serverTime'>;

export interface PhoneOptions {
  session: Session;
  /** The true time, which is the server's. */
  now(): number;
  /** A server's address, for the app's own client, or any other client. */
  api: string | ApiClient;
  /** Where the database is kept. In memory by default. */
  driver?: SqlDriver;
  newId?(): string;
}

/** The app's own database, use cases and sync, running in Node. Use cases take it as their device. */
export class Phone implements Device {
  readonly db: DeviceDatabase;
  readonly userId: string;
  readonly newId: () => string;
  readonly photos = new Map<string, Uint8Array>();
  readonly files: Device['files'] = {
    read: async (uri) => this.photos.get(uri) ?? null,
    remove: async (uri) => void this.photos.delete(uri),
  };
  api: ApiClient;
  token = '';
  online = true;
  /** How far the phone's clock is ahead of the true time. */
  clockError = 0;
  private readonly now: () => number;

  private constructor({ session, now, api, driver, newId }: PhoneOptions) {
    this.db = new DeviceDatabase(driver ?? openSqliteDriver());
    this.userId = session.user.id;
    this.newId = newId ?? createIdSource(randomUUID);
    this.now = now;
    this.api =
      typeof api === 'string'
        ? createApiClient(createHttp(api, this.isOnline, { phoneTime: this.phoneTime }))
        : api;
  }

  /** The app opening on a database that has been signed in to. */
  static async reopen(options: PhoneOptions): Promise<Phone> {
    const phone = new Phone(options);
    await migrate(phone.db);
    phone.token = options.session.accessToken;
    return phone;
  }

  /** Signed in, and not yet synced. */
  static async open(options: PhoneOptions): Promise<Phone> {
    const phone = await Phone.reopen(options);
    await phone.signIn(options.session);
    return phone;
  }

  readonly phoneTime = (): number => this.now() + this.clockError;
  readonly isOnline = async (): Promise<boolean> => this.online;

  setClock(time: number): void {
    this.clockError = time - this.now();
  }

  async signIn(session: Session): Promise<void> {
    await recordSignIn(this, { ...session, serverTime: toInstant(this.now()) });
    this.token = session.accessToken;
  }

  sync(options?: SyncOptions): Promise<SyncOutcome> {
    const { api, token, isOnline } = this;
    return runSync({ device: this, api, token, isOnline }, options);
  }

  /** Returns the address to give a use case as `photoUri`. */
  takePhoto(jpeg: Uint8Array = Uint8Array.of(0xff, 0xd8, 0xff, 0xe0, 0xff, 0xd9)): string {
    const uri = `photos/${this.newId()}.jpg`;
    this.photos.set(uri, jpeg);
    return uri;
  }

  /** Every entry, oldest first. */
  queue(): Promise<QueueEntry[]> {
    return this.db.read(readEveryEntry);
  }

  state(): Promise<DeviceState> {
    return this.db.read(readDeviceState);
  }

  close(): Promise<void> {
    return this.db.close();
  }
}

interface ServerUnderTest {
  url: string;
  clock: { now(): number };
  session(username: string): Promise<Session>;
}

/** A phone signed in to a test server, after its first sync. */
export async function startPhone(
  server: ServerUnderTest,
  username = 'officer',
  options: Partial<PhoneOptions> = {},
): Promise<Phone> {
  const session = await server.session(username);
  const phone = await Phone.open({ session, now: server.clock.now, api: server.url, ...options });
  const { problem } = await phone.sync();
  if (problem) throw new Error(`The first sync failed: ${problem}`);
  return phone;
}
