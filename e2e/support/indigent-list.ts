import { saveIndigentEntries, type TestServer } from '@cbhi/server/testing';

/** The open period's list, in the first kebele, with the references L-1, L-2 and so on. */
export async function seedIndigentList(
  server: TestServer,
  headNames: readonly string[],
): Promise<void> {
  const entries = headNames.map((headName, index) => ({
    reference: `L-${index + 1}`,
    kebeleId: server.kebeleIds[0],
    headName,
    village: 'Gote 1',
  }));
  await saveIndigentEntries(server.db, server.period, entries);
}
