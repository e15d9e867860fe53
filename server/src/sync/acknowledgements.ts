import type { SyncItem } from '@cbhi/domain';
import type { EditPlace } from './edit-order';
import { contentOf } from './incoming';
import { sign, verify } from './signatures';

/** What the server needs to accept an item in the same way again, after a restore has lost it. */
export interface Acknowledgement {
  /** The permanent number, when the item enrolled a household. */
  issuedNumber: string;
  arrivedAt: number;
  /** For an edit. Release 1.0 gave none. */
  edit?: EditPlace;
}

/** Signs and checks the acknowledgements of one sender. Each is valid for one item's content only. */
export class Acknowledgements {
  constructor(
    private readonly secret: string,
    private readonly userId: string,
  ) {}

  /** For example `H-000123.mxk3a1c0.<mac>`. */
  sign(item: SyncItem, { issuedNumber, arrivedAt, edit }: Acknowledgement): string {
    const place = edit ? [edit.order.toString(36), ...edit.overruledFields] : [];
    const claim = [issuedNumber, arrivedAt.toString(36), ...place].join('.');
    return sign(this.secret, claim, [this.userId, contentOf(item)]);
  }

  /** Null when `ack` is missing, forged, or was given for other content. */
  read(item: SyncItem, ack: string | undefined): Acknowledgement | null {
    if (!ack) return null;
    const { id, table, op, recordId, payload } = item;
    const claim =
      verify(this.secret, ack, [this.userId, contentOf(item)]) ??
      // Release 1.0 signed the item as it was spelt, and phones keep those acknowledgements.
      verify(this.secret, ack, [this.userId, id, table, op, recordId, payload]);
    if (claim === null) return null;
    const [issuedNumber = '', arrival = '', order, ...overruledFields] = claim.split('.');
    return {
      issuedNumber,
      arrivedAt: parseInt(arrival, 36),
      edit: order === undefined ? undefined : { order: parseInt(order, 36), overruledFields },
    };
  }
}
