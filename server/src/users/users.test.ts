import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import { startTestServer, type TestServer } from '../testing';
import {
  addUser,
  deactivateUser,
  findCaller,
  findUser,
  listUsers,
  reactivateUser,
  resetPassword,
} from '.';

let server: TestServer;
beforeEach(async () => void (server = await startTestServer()));
afterEach(() => server.close());

const add = (changes = {}) =>
  addUser(
    server.db,
    {
      schemeId: server.schemeId,
      username: 'Abebe.K',
      displayName: 'አበበ ከበደ',
      role: 'officer',
      password: 'ረጅም የይለፍ ቃል',
      ...changes,
    },
    0,
  );

describe('users', () => {
  it('can sign in once added, and their password is kept as Argon2id', async () => {
    const id = await add({ kebeleIds: [server.kebeleIds[1]], language: 'am' });
    const { user } = await server.signIn('abebe.k', 'ረጅም የይለፍ ቃል');
    expect(user).toMatchObject({ id, language: 'am', kebeleIds: [server.kebeleIds[1]] });
    expect((await findUser(server.db, 'abebe.k'))?.passwordHash).toMatch(/^\$argon2id\$/);
  });

  it('are not added with bad details', async () => {
    await expect(add({ username: 'OFFICER' })).rejects.toThrow('taken');
    await expect(add({ username: 'two words' })).rejects.toThrow('username');
    await expect(add({ password: 'short' })).rejects.toThrow('password');
    await expect(add({ displayName: ' ' })).rejects.toThrow('display name');
    await expect(add({ kebeleIds: [server.otherKebeleId] })).rejects.toThrow('not_found');
    expect(await listUsers(server.db)).toHaveLength(4);
  });

  it('keep their tokens when deactivated, but cannot sign in again', async () => {
    const token = await server.token('officer');
    await deactivateUser(server.db, server.userIds.officer, 0);
    expect(await findCaller(server.db, token, server.clock.now())).toMatchObject({
      deactivated: true,
    });
    await expect(server.authorize('officer')).rejects.toThrow('403');
  });

  it('can sign in again once reactivated, but their earlier tokens stay dead', async () => {
    const token = await server.token('officer');
    const caller = () => findCaller(server.db, token, server.clock.now());
    expect(await reactivateUser(server.db, server.userIds.officer)).toBe(false);
    expect(await caller()).toBeDefined();

    await deactivateUser(server.db, server.userIds.officer, 0);
    expect(await reactivateUser(server.db, server.userIds.officer)).toBe(true);
    expect(await caller()).toBeUndefined();
    expect((await server.signIn('officer')).user.kebeleIds).toEqual([server.kebeleIds[0]]);
  });

  it('lose their tokens and old password at a reset', async () => {
    const token = await server.token('officer');
    await resetPassword(server.db, server.userIds.officer, 'a new password');
    expect(await findCaller(server.db, token, server.clock.now())).toBeUndefined();
    await expect(server.authorize('officer')).rejects.toThrow('401');
    expect((await server.signIn('officer', 'a new password')).user.role).toBe('officer');
  });
});
