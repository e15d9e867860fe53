/**
 * React Native itself compresses text sent under `Content-Encoding: gzip`. Bytes compressed here
 * would be unreadable to the server, because Android takes that header off any body but text.
 */
export function gzipBody(text: string): string {
  return text;
}
