import * as z from 'zod';
import { RELATIONSHIPS, type Member, type Place } from '../household/model';

/** Nearly every place is just a member as they are related now, so it travels as that member's index. */
export type PackedPlace = number | Place;

export const packedPlacesSchema: z.ZodType<PackedPlace[], PackedPlace[]> = z.array(
  z.union([
    z.int(),
    z.object({
      memberId: z.string(),
      relationship: z.enum(RELATIONSHIPS),
      underFormerHead: z.literal(true).optional(),
      joinedAt: z.string().optional(),
      chargedAt: z.string().optional(),
      leftOn: z.string().optional(),
      keptFor: z.string().optional(),
    }),
  ]),
);

export function packPlaces(places: readonly Place[], members: readonly Member[]): PackedPlace[] {
  return places.map((place) => {
    const index = members.findIndex(({ id }) => id === place.memberId);
    const plain =
      Object.keys(place).length === 2 && members[index]?.relationship === place.relationship;
    return plain ? index : place;
  });
}

export function unpackPlaces(places: readonly PackedPlace[], members: readonly Member[]): Place[] {
  return places.map((place) => {
    if (typeof place !== 'number') return place;
    const { id, relationship } = members[place] as Member;
    return { memberId: id, relationship };
  });
}
