import { readFileSync, writeFileSync } from 'node:fs';
import { TEST_PASSWORD } from '@cbhi/server/testing';
import type { Page } from '@playwright/test';
import {
  button,
  expect,
  goOffline,
  goOnline,
  openTab,
  shown,
  submitSignIn,
  syncNow,
  test as base,
} from './support';
import { Office } from './support/office';
import { decide } from './support/supervisor';
import { enrollHousehold, type Enrollment } from './support/wizard';

const test = base.extend<{ office: Office }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  office: async ({}, provide) => {
    const office = new Office();
    await provide(office);
    await office.close();
  },
  baseURL: '',
});

const KEBELES = 'code,name,woreda,zone,region\nET0307-01,Ambo Mesk,Mecha,West Gojjam,Amhara\n';
const ALMAZ = { name: 'Almaz Tesfaye', sex: 'Female', born: '1990-03-15' } as const;

async function enroll(phone: Page, enrollment: Enrollment): Promise<string> {
  await openTab(phone, 'Home');
  const number = await enrollHousehold(phone, enrollment);
  await button(phone, 'Done').click();
  return number;
}

function exported(office: Office, file: string): string {
  const [period = ''] = /^[\da-f-]{36}/m.exec(office.cbhi(['periods'])) ?? [];
  const folder = office.path(`export-${Date.now()}`);
  office.cbhi(['export', period, folder]);
  return readFileSync(`${folder}/${file}`, 'utf8');
}

test('an office follows the manual from an empty database to a restore', async ({
  office,
  page: phone,
  newPhone,
}) => {
  test.slow();
  const desk = await newPhone();

  const app = await test.step('set up the server', () => {
    writeFileSync(office.path('kebeles.csv'), KEBELES);
    office.cbhi(['import', 'kebeles', office.path('kebeles.csv')]);
    expect(office.cbhi(['kebeles', 'mecha'])).toContain('ET0307-01');
    const kebele = ['--kebele', 'ET0307-01'];
    office.cbhi(
      ['users', 'add', 'supervisor', ...kebele, '--name', 'Mulugeta Alemu', '--role', 'supervisor'],
      TEST_PASSWORD,
    );
    office.cbhi(['users', 'add', 'officer', ...kebele, '--name', 'Hirut Bekele'], TEST_PASSWORD);
    return office.serve();
  });

  await test.step('open a period', async () => {
    await desk.goto(app);
    await submitSignIn(desk, 'supervisor');
    await openTab(desk, 'Supervisor');
    await button(desk, /Periods and premiums/).click();
    await button(desk, 'New period').click();
    await desk.getByRole('textbox', { name: 'Premium per household' }).fill('400');
    await button(desk, 'Save').click();
    await decide(desk.getByTestId('period'), 'Open period');
    await expect(button(desk, 'Close period')).toBeVisible();
    await button(desk, 'Back').click();
  });

  await test.step('enroll offline and sync', async () => {
    await phone.goto(app);
    await submitSignIn(phone, 'officer');
    await expect(shown(phone, /Open until/)).toBeVisible();
    await goOffline(phone);
    expect(await enroll(phone, { head: ALMAZ, receipt: 'R-0001' })).toMatch(/^T-/);
    await enroll(phone, { head: ALMAZ, indigentRef: 'L-17' });
    await goOnline(phone);
    await syncNow(phone);
    await expect(shown(phone, 'Everything is sent')).toBeVisible();
  });

  await test.step('merge the duplicate and export', async () => {
    await button(desk, /Possible duplicates/).click();
    await decide(desk.getByTestId('flag'), 'Merge');
    await expect(shown(desk, 'No duplicates to review')).toBeVisible();
    expect(exported(office, 'payments.csv')).toMatch(/R-0001.*400\.00/);
  });

  await test.step('restore a backup, and the phone resends what came after it', async () => {
    office.cbhi(['backup', office.path('backup.sqlite')]);
    await enroll(phone, { receipt: 'R-0002' });
    const row = phone.getByTestId('queue-row').filter({ hasText: 'Abebe Kebede Alemu' });
    await syncNow(phone);
    await expect(row).toContainText(/H-.*Synced/);
    const [number = 'no number'] = /H-[\d-]+/.exec(await row.innerText()) ?? [];

    await office.stop();
    office.cbhi(['restore', office.path('backup.sqlite')]);
    await office.serve();
    expect(exported(office, 'payments.csv')).not.toContain('R-0002');
    await phone.reload();
    await submitSignIn(phone, 'officer');
    await syncNow(phone);
    await expect(shown(phone, 'Everything is sent')).toBeVisible();
    expect(exported(office, 'payments.csv')).toMatch(new RegExp(`${number}.*R-0002`));
  });
});
