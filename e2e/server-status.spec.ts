import { DAY_MS, HOUR_MS, toInstant } from '@cbhi/domain';
import { expect, openTab, shown, signIn, test } from './support';

test('the supervisor sees the last backup’s age, and a clock that is doubted', async ({
  page,
  server,
}) => {
  const look = async (text: string) => {
    await openTab(page, 'Home');
    await openTab(page, 'Supervisor');
    await expect(shown(page, text)).toBeVisible();
  };
  const backedUp = (ago: number) =>
    server.db
      .updateTable('installation')
      .set({ backedUpAt: toInstant(server.clock.now() - ago) })
      .execute();

  await signIn(page, 'supervisor');
  await look('The server has no backup yet');
  await backedUp(5 * HOUR_MS);
  await look('Last server backup: 5 h ago');
  await backedUp(9 * DAY_MS);
  await look('last backup is 9 days old');

  server.clock.setError(20 * HOUR_MS);
  await look('The server’s date looks wrong');
  await expect(shown(page, 'last backup')).toBeHidden();
  server.clock.setError(0);
  await look('last backup is 9 days old');
  await expect(shown(page, 'The server’s date looks wrong')).toBeHidden();
});
