import { addisDay, createIdSource, type Household, type Santim } from '@cbhi/domain';
import { createSamplePeople, type SamplePeople, type SamplePerson } from '@cbhi/domain/testing';
import { startTestServer, type TestServer } from '@cbhi/server/testing';
import { createApiClient } from '../../services/api/officer';
import { createSupervisorApi, type SupervisorApi } from '../../services/api/supervisor';
import type { CaptureOptions } from '../../services/capture/capture';
import { Phone } from '../phone';
import { Battery } from './battery';
import { Network } from './network';
import { Random } from './random';

/** What an officer means to record. */
export interface Plan {
  /** What the server must hold, once each, if it accepts the work. */
  facts: string[];
  /** Unlike any other amount in the run, so that it names the cash without the app's ids. */
  amount?: Santim;
  atBank?: boolean;
  refunded?: Santim;
  /** Also unlike any other amount. */
  handedOver?: Santim;
  opensMembership?: boolean;
  removedMemberId?: string;
  restoredMemberId?: string;
  /** The new members who have a photo. */
  photographedIds?: string[];
  perform(receiptNumber: string, options: CaptureOptions): Promise<Household | undefined>;
}

/** The simulation's own note of work that a phone confirmed. */
export interface Deed {
  plan: Plan;
  facts: string[];
  /** The first permanent number that the family was given. */
  numberTold?: string;
  /** A sign-out erased its photos from the phone, after a warning if any was unsent. */
  photosErased?: boolean;
}

export interface Officer {
  username: string;
  phone: Phone;
  battery: Battery;
  network: Network;
  /** By item id. Only the officer's own correction or discard takes one out. */
  deeds: Map<string, Deed>;
  lastId(): string;
}

export interface World {
  server: TestServer;
  random: Random;
  people: SamplePeople;
  officers: [Officer, ...Officer[]];
  heads: SamplePerson[];
  /** A number that has not been used in this run. */
  serial(): number;
  supervisor: SupervisorApi;
  /** Records that the supervisor made, in the words of `Plan.facts`. A restore may undo them. */
  madeBySupervisor: Set<string>;
  /** What a void, a correction or a count has made of an amount. A restore may undo it. */
  mended: Map<Santim, Santim>;
  /** Counts something that happened. */
  note(event: string): void;
  events: Record<string, number>;
}

async function hire(server: TestServer, username: string, random: Random): Promise<Officer> {
  const battery = new Battery();
  const network: Network = new Network(server, () => phone.phoneTime());
  const nextId = createIdSource(() => random.uuid());
  let lastId = '';
  const phone: Phone = await Phone.open({
    session: await server.session(username),
    now: server.clock.now,
    api: createApiClient(network.http),
    driver: battery.driver,
    newId: () => (lastId = nextId()),
  });
  await phone.sync();
  return { username, phone, battery, network, deeds: new Map(), lastId: () => lastId };
}

export async function signInSupervisor(server: TestServer): Promise<SupervisorApi> {
  return createSupervisorApi(
    new Network(server, server.clock.now).http,
    await server.token('supervisor'),
  );
}

/** Three phones that share a kebele. Two of them belong to one officer. */
export async function createWorld(seed: number): Promise<World> {
  const server = await startTestServer();
  const random = new Random(seed);
  const supervisor = await signInSupervisor(server);
  await supervisor.assign(server.userIds.officer2, server.kebeleIds);
  const events: Record<string, number> = {};
  let serial = 0;
  return {
    server,
    random,
    people: createSamplePeople(seed, addisDay(server.clock.now())),
    officers: [
      await hire(server, 'officer', random),
      await hire(server, 'officer', random),
      await hire(server, 'officer2', random),
    ],
    heads: [],
    serial: () => ++serial,
    supervisor,
    madeBySupervisor: new Set(),
    mended: new Map(),
    note: (event) => void (events[event] = (events[event] ?? 0) + 1),
    events,
  };
}

export async function closeWorld({ server, officers }: World): Promise<void> {
  for (const { phone } of officers) await phone.close();
  await server.close();
}
