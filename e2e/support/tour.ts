import { randomUUID } from 'node:crypto';
import { LANGUAGES, makeItem, toInstant, type Language } from '@cbhi/domain';
import { TEST_PASSWORD, type TestServer, type TestUser } from '@cbhi/server/testing';
import { expect, type Page } from '@playwright/test';
import { button, openTab } from './app';
import { seedIndigentList } from './indigent-list';
import { inspect } from './inspect';
import { labelsOf } from './labels';
import { changePeriod, seedHousehold } from './seed';

export type Palette = 'navy' | 'daylight';

const USUAL = ['en navy', 'am daylight', 'om navy', 'ti daylight'];
export const LOOKS = LANGUAGES.flatMap((language) =>
  (['navy', 'daylight'] as const).map((palette) => ({ language, palette })),
).filter(
  ({ language, palette }) => process.env.CBHI_ALL_LOOKS || USUAL.includes(`${language} ${palette}`),
);

const LATIN = {
  due: ['Almaz Tesfaye Wolde', 'Dawit Kebede Alemu', 'Selamawit Kebede Alemu'],
  owing: 'Gebremariam Woldegiorgis Hailemeskel',
  indigent: 'Faaxumaa Abdullaahii Huseen',
  enrolled: ['Abebe Girma Tadesse', 'Tigist Mulugeta Ayele', 'Meron Abebe Girma'],
  village: 'Addis Amba',
} as const;
const GEEZ = {
  due: ['አልማዝ ተስፋዬ ወልዴ', 'ዳዊት ከበደ ዓለሙ', 'ሰላማዊት ከበደ ዓለሙ'],
  owing: 'ገብረማርያም ወልደጊዮርጊስ ኃይለመስቀል',
  indigent: 'ፋጡማ አብዱላሂ ሁሴን',
  enrolled: ['አበበ ግርማ ታደሰ', 'ትዕግስት ሙሉጌታ አየለ', 'ሜሮን አበበ ግርማ'],
  village: 'አዲስ አምባ',
} as const;
const LANGUAGE_NAMES = { am: 'አማርኛ', om: 'Afaan Oromo', ti: 'ትግርኛ', en: 'English' };

/** Drives the app by the labels of one language, and inspects the screens on the way. */
export class Tour {
  readonly t;
  readonly names;
  private seen = 0;

  constructor(
    readonly page: Page,
    readonly language: Language,
    readonly palette: Palette,
    readonly role: TestUser,
  ) {
    this.t = labelsOf(language);
    this.names = language === 'am' || language === 'ti' ? GEEZ : LATIN;
  }

  /** Pictures are numbered in the order of the tour. */
  async see(screen: string, page = this.page): Promise<void> {
    const number = String(++this.seen).padStart(2, '0');
    const name = `${this.role}-${number}-${screen}`;
    await inspect(page, `${this.language}-${this.palette}/${name}`);
  }

  /** Inspects the sheet or question that has just opened, and dismisses it. */
  async seeDialog(screen: string, dismiss: string): Promise<void> {
    const dialog = this.page.getByRole('dialog');
    await expect(dialog).toBeVisible();
    await this.see(screen);
    await dialog.getByRole('button', { name: this.t(dismiss), exact: true }).click();
    await expect(dialog).toBeHidden();
  }

  /** Presses the first button whose name holds the label. */
  async press(key: string, values?: Record<string, string>): Promise<void> {
    await this.page
      .getByRole('button', { name: this.t(key, values) })
      .first()
      .click();
  }

  async back(): Promise<void> {
    await button(this.page, this.t('common.back')).click();
  }

  async tab(name: string): Promise<void> {
    await openTab(this.page, this.t(`tabs.${name}`));
  }

  async fill(key: string, text: string): Promise<void> {
    await this.page.getByRole('textbox', { name: this.t(key), exact: true }).fill(text);
  }

  async choose(key: string): Promise<void> {
    await this.page.getByRole('radio', { name: this.t(key), exact: true }).click();
  }

  async fillPerson(fullName: string, year: string): Promise<void> {
    await this.fill('member.fullName', fullName);
    await this.fill('date.day', '12');
    await this.fill('date.month', '05');
    await this.fill('date.year', year);
  }

  async openHousehold(headName: string): Promise<void> {
    await this.tab('find');
    const rows = this.page.getByTestId('household-row');
    const row = rows.filter({ hasText: headName });
    // Rows beyond the edge are drawn once the list moves.
    await expect(async () => {
      if ((await row.count()) === 0) await rows.last().evaluate((last) => last.scrollIntoView());
      await expect(row).toBeVisible({ timeout: 1000 });
    }).toPass();
    await row.click();
    await expect(this.page.getByTestId('household-hero')).toContainText(headName);
  }

  async launch(): Promise<void> {
    await this.page.addInitScript((palette) => {
      localStorage['cbhi.settings'] ??= JSON.stringify({ state: { palette }, version: 0 });
    }, this.palette);
    await this.page.goto('/app/');
    await this.page.getByRole('radio', { name: LANGUAGE_NAMES[this.language] }).click();
  }

  /** With `screen`, the server's page is inspected after a mistyped password. */
  async signIn(screen?: string): Promise<void> {
    const { page, t } = this;
    const [popup] = await Promise.all([
      page.waitForEvent('popup'),
      button(page, t('signIn.submit')).click(),
    ]);
    const password = popup.locator('[type="password"]');
    await popup.locator('[autocomplete="username"]').fill(this.role);
    if (screen) {
      await password.fill('mistyped');
      await password.press('Enter');
      await expect(popup.getByRole('alert')).toBeVisible();
      await popup.setViewportSize(page.viewportSize()!);
      await this.see(screen, popup);
    }
    await password.fill(TEST_PASSWORD);
    await popup.keyboard.press('Enter');
    await expect(page.getByTestId('sync-tile')).toBeVisible();
    await expect(page.getByText(t('home.incomplete'))).toBeHidden();
  }

  /** A family due to renew, a part-paid one with a held payment, and an indigent one twice. */
  async seedKebele(server: TestServer): Promise<void> {
    const { due, owing, indigent, village } = this.names;
    await seedIndigentList(server, [indigent, owing]);
    await seedHousehold(server, {
      lastYear: true,
      village,
      receiptNumber: '003871',
      head: { fullName: due[0], phone: '0911234567' },
      dependents: [{ fullName: due[1] }, { fullName: due[2], sex: 'F', dateOfBirth: '2019-11-20' }],
    });
    const terms = { premiumPerExtraMember: '50.00' };
    Object.assign(server.period, await changePeriod(server, server.period.id, terms));
    const { membershipId } = await seedHousehold(server, {
      village,
      receiptNumber: '004510',
      amount: '100.00',
      head: { fullName: owing, sex: 'M', dateOfBirth: '1958-09-02' },
    });
    for (const indigentRef of ['IL-17', 'IL-42']) {
      const head = { fullName: indigent, dateOfBirth: '1971-01-09' };
      await seedHousehold(server, { village: `${village} 2`, indigentRef, head });
    }
    const capturedAt = toInstant(server.clock.now());
    const cash = { membershipId, receiptNumber: '004511', amount: '50.00' };
    const payload = { capturedAt, timeUncertain: true, ...cash };
    const items = [makeItem('pay', { id: randomUUID(), recordId: randomUUID(), payload })];
    await server.call('POST', '/sync', { token: await server.token('officer'), body: { items } });
  }
}
