import fc from 'fast-check';
import { expect, test } from 'vitest';
import { aHousehold, aMember, aMembership, aPayment } from '../testing/factories';
import { packedHouseholdsSchema, packHouseholds, unpackHouseholds } from './packing';

const few = { maxLength: 3 };
const text = fc.string({ unit: 'grapheme', maxLength: 8 });
const members = fc
  .record({ fullName: text, dobEstimated: fc.boolean(), phone: fc.option(text) })
  .map(aMember);
const payments = fc.record({ amount: fc.nat(), voidReason: fc.option(text) }).map(aPayment);
const memberships = fc
  .record({
    payments: fc.array(payments, few),
    places: fc.array(
      fc.record(
        {
          memberId: fc.uuid(),
          relationship: fc.constant('child'),
          leftOn: fc.constant('2025-07-01'),
        },
        { noNullPrototype: true },
      ),
      few,
    ),
    cancelReason: fc.option(text),
  })
  .map(aMembership);
const households = fc
  .record({
    village: text,
    lat: fc.option(fc.constant(9.03)),
    members: fc.array(members, few),
    memberships: fc.array(memberships, few),
  })
  .map(aHousehold);

test('households come through packing, JSON and the schema unchanged', () => {
  fc.assert(
    fc.property(fc.array(households, { maxLength: 5 }), (sent) => {
      const received = packedHouseholdsSchema.parse(
        JSON.parse(JSON.stringify(packHouseholds(sent))),
      );
      expect(unpackHouseholds(received)).toEqual(sent);
    }),
    { seed: 1, numRuns: 50 },
  );
});

test('a table whose columns differ in length is refused', () => {
  const packed = packHouseholds([aHousehold(), aHousehold()]);
  packed.members.fullName.pop();
  expect(packedHouseholdsSchema.safeParse(packed).success).toBe(false);
});

test('members that the request sent are left out only if the server holds them just so', () => {
  const sentAs = fc.oneof(
    fc.constant((stored) => stored),
    fc.constant((stored) => stored.slice(1)),
    fc.constant((stored) => [...stored].reverse()),
    members.map((other) => (stored) => stored.map((member) => ({ ...other, id: member.id }))),
  );
  fc.assert(
    fc.property(fc.array(fc.tuple(households, sentAs), { maxLength: 5 }), (pairs) => {
      const stored = pairs.map(([household]) => household);
      const sent = new Map(pairs.map(([{ id, members }, as]) => [id, as(members)]));
      expect(unpackHouseholds(packHouseholds(stored, sent), sent)).toEqual(stored);
    }),
    { seed: 1, numRuns: 100 },
  );
});

test('a page that leaves out members which were not sent is a bad reply', () => {
  const household = aHousehold();
  const packed = packHouseholds([household], new Map([[household.id, household.members]]));
  expect(packed.members.id).toEqual([]);
  expect(() => unpackHouseholds(packed)).toThrow('bad_reply');
});
