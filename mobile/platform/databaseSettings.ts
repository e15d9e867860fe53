// A household is a little over half of the usual 4 KB page, which left the file nearly half empty.
// SQLCipher cannot read the size from a file, so another value would not open a released one.
const PAGE_BYTES = 16_384;

/** Run at each opening, right after the key. */
export const DATABASE_SETTINGS = `
  PRAGMA cipher_page_size = ${PAGE_BYTES}; PRAGMA page_size = ${PAGE_BYTES};
  PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL; PRAGMA foreign_keys = ON`;
