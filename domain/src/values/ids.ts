const IDS_PER_STEM = 0x1000;

/**
 * UUIDs that share a random stem and end in a counter. They are as unique as random ones for our
 * purpose, and compress to a fraction of the size: random ids would be half of every sync.
 */
export function createIdSource(randomUuid: () => string): () => string {
  let stem = '';
  let issued = 0;
  return () => {
    const serial = issued++ % IDS_PER_STEM;
    if (serial === 0) stem = randomUuid().slice(0, -3);
    return stem + serial.toString(16).padStart(3, '0');
  };
}
