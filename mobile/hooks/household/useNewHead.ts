import {
  findById,
  likelyRelationship,
  type Member,
  type Relationship,
  type Relationships,
} from '@cbhi/domain';
import { useState } from 'react';

export interface NewHead {
  candidates: Member[];
  head: Member | undefined;
  /** Everyone else who stays, with the relationship that is proposed or was chosen for them. */
  others: { member: Member; relationship: Relationship }[];
  relationships: { memberId: string; relationship: Relationship }[];
  choose: (memberId: string) => void;
  relate: (memberId: string, relationship: Relationship) => void;
}

interface Earlier {
  newHeadId?: string | null;
  relationships?: Relationships;
}

/** The choice of a new head among the members who stay. A correction starts from the `earlier` one. */
export function useNewHead(staying: Member[], earlier: Earlier = {}): NewHead {
  const [{ newHeadId, relationships = [] }, setChoice] = useState(earlier);
  const candidates = staying.filter(({ relationship }) => relationship !== 'head');
  const head = findById(candidates, newHeadId);
  const others = staying.flatMap((member) => {
    if (!head || member === head) return [];
    const chosen = relationships.find(({ memberId }) => memberId === member.id);
    return { member, relationship: chosen?.relationship ?? likelyRelationship(member, head) };
  });
  return {
    candidates,
    head,
    others,
    relationships: others.map(({ member, relationship }) => ({
      memberId: member.id,
      relationship,
    })),
    choose: (memberId) => setChoice({ newHeadId: memberId }),
    relate: (memberId, relationship) =>
      setChoice({ newHeadId, relationships: [{ memberId, relationship }, ...relationships] }),
  };
}
