import { gzipSync, strToU8 } from 'fflate';

/** What to send under `Content-Encoding: gzip`. axios sends a view's whole buffer, hence the copy. */
export function gzipBody(text: string): ArrayBufferLike | string {
  return new Uint8Array(gzipSync(strToU8(text), { mtime: 0 })).buffer;
}
