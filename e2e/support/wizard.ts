import { expect, type Page } from '@playwright/test';
import { button, signIn } from './app';

interface Person {
  name: string;
  /** YYYY-MM-DD */
  born: string;
}

export interface Enrollment {
  head?: Partial<Person & { sex: 'Male' | 'Female'; phone: string }>;
  village?: string;
  dependents?: (Person & { add: 'Spouse' | 'Son' | 'Daughter' })[];
  receipt?: string;
  amount?: string;
  /** Makes the membership indigent. */
  indigentRef?: string;
}

export const FAMILY: NonNullable<Enrollment['dependents']> = [
  { add: 'Spouse', name: 'Tigist Haile', born: '1985-08-20' },
  { add: 'Son', name: 'Dawit Abebe', born: '2010-01-15' },
  { add: 'Daughter', name: 'Meron Abebe', born: '2014-11-03' },
];

export const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });
export const chip = (page: Page, name: string) => page.getByRole('radio', { name });

export async function expectStep(page: Page, name: string): Promise<void> {
  await expect(page.getByRole('heading', { level: 1, name })).toBeVisible();
}

export async function startWizard(page: Page): Promise<void> {
  await signIn(page);
  await button(page, /New household/).click();
}

/** For the member whose fields are open. */
export async function takePhoto(page: Page): Promise<void> {
  const buffer = await page.screenshot();
  const camera = page.waitForEvent('filechooser');
  await button(page, 'Take photo (optional)').click();
  await (await camera).setFiles({ name: 'face.png', mimeType: 'image/png', buffer });
  await expect(button(page, 'Retake photo')).toBeVisible();
}

export async function fillBirth(page: Page, born: string): Promise<void> {
  const [year = '', month = '', day = ''] = born.split('-');
  await field(page, 'Day').fill(day);
  await field(page, 'Month').fill(month);
  await field(page, 'Year').fill(year);
}

export async function fillHead(
  page: Page,
  { head = {}, village = 'Gote 1' }: Enrollment = {},
): Promise<void> {
  await field(page, 'Full name').fill(head.name ?? 'Abebe Kebede Alemu');
  await page.getByRole('radio', { name: head.sex ?? 'Male', exact: true }).click();
  await fillBirth(page, head.born ?? '1980-05-12');
  await field(page, 'Village or gote').fill(village);
  if (head.phone) await field(page, 'Phone (optional)').fill(head.phone);
}

export async function addDependents(
  page: Page,
  dependents: Enrollment['dependents'] = [],
): Promise<void> {
  for (const { add, name, born } of dependents) {
    await button(page, `Add: ${add}`).click();
    await expect(field(page, 'Full name')).toHaveValue('');
    await field(page, 'Full name').fill(name);
    await fillBirth(page, born);
  }
}

/** From the wizard's first step to its third. */
export async function reachType(page: Page, enrollment: Enrollment = {}): Promise<void> {
  await fillHead(page, enrollment);
  await button(page, 'Next').click();
  await addDependents(page, enrollment.dependents);
  await button(page, 'Next').click();
  await expectStep(page, 'Membership type');
}

/** From the wizard's first step to its last. */
export async function reachReview(page: Page, enrollment: Enrollment = {}): Promise<void> {
  const { indigentRef, receipt = 'R-0012', amount } = enrollment;
  await reachType(page, enrollment);
  await chip(page, indigentRef ? 'Indigent' : 'Paying').click();
  if (indigentRef) await field(page, 'Indigent list reference').fill(indigentRef);
  else {
    await button(page, 'Next').click();
    await field(page, 'Receipt number').fill(receipt);
    if (amount) await field(page, 'Amount received (ETB)').fill(amount);
  }
  await button(page, 'Next').click();
  await expectStep(page, 'Review and confirm');
}

/** From Home to the success screen. Returns the number shown there. */
export async function enrollHousehold(page: Page, enrollment: Enrollment = {}): Promise<string> {
  await button(page, /New household/).click();
  await reachReview(page, enrollment);
  await button(page, /^Confirm/).click();
  return page.getByTestId('household-number').innerText();
}
