import type { Locator, Page } from '@playwright/test';

/** Uses the web build as a grower would. Browser tests, the benchmark and the screenshots share it. */
export class Grower {
  private lastTapTime = 0;

  constructor(readonly page: Page) {}

  /** Screens that lie under the current one stay in the page, hidden from the grower. */
  find(testId: string): Locator {
    return this.page
      .getByTestId(testId)
      .and(this.page.locator(':not([aria-hidden="true"] *)'))
      .filter({ visible: true });
  }

  /** Waits out a double tap. Scrolling can bring any control to where the last one was. */
  async press(control: Locator): Promise<void> {
    await control.hover();
    const wait = this.lastTapTime + 400 - Date.now();
    if (wait > 0) await new Promise((resolve) => setTimeout(resolve, wait));
    await control.click();
    this.lastTapTime = Date.now();
  }

  async tap(...testIds: string[]): Promise<void> {
    for (const testId of testIds) await this.press(this.find(testId).first());
  }

  /** Taps the chips that have these names. */
  async choose(...names: string[]): Promise<void> {
    for (const name of names) {
      const chip = (role: 'radio' | 'checkbox'): Locator => this.page.getByRole(role, { name, exact: true });
      await this.press(chip('radio').or(chip('checkbox')));
    }
  }

  async addGroup(name: string): Promise<void> {
    await this.tap('tab-groups', 'add-group');
    await this.find('field-name').fill(name);
    await this.tap('save');
  }

  async addFertilizer(name: string, amount: string, cycle: string): Promise<void> {
    await this.tap('tab-fertilizers', 'add-fertilizer');
    await this.find('field-name').fill(name);
    await this.find('field-amount').fill(amount);
    await this.find('field-cycle').fill(cycle);
    await this.tap('save');
  }

  async chooseFile(
    testId: string,
    name: string,
    buffer: Buffer,
    mimeType = 'application/json',
  ): Promise<void> {
    const chooser = this.page.waitForEvent('filechooser');
    await this.tap(testId);
    await (await chooser).setFiles({ name, mimeType, buffer });
  }

  /** Ends on the Calendar. */
  async importBackup(backup: object): Promise<void> {
    await this.tap('tab-settings');
    await this.chooseFile('import-backup', 'backup.json', Buffer.from(JSON.stringify(backup)));
    await this.tap('confirm');
    await this.page.getByText(/^(Backup imported|बैकअप इंपोर्ट हो गया)$/).waitFor({ timeout: 120_000 });
    await this.tap('tab-calendar');
  }
}

export interface ShownNotification {
  title: string;
  body?: string;
  at: string;
  closed: boolean;
  onclick?: () => void;
}

declare global {
  interface Window {
    shownNotifications: ShownNotification[];
  }
}

/** Stands in for the system's notification centre, which a headless browser lacks. */
export async function fakeNotificationCentre(page: Page, answer: 'granted' | 'denied'): Promise<void> {
  // A string, so that no transpiler's helpers end up in it.
  await page.addInitScript(`
    window.shownNotifications = [];
    window.Notification = class {
      static get permission() { return localStorage.permission ?? 'default'; }
      static async requestPermission() { return (localStorage.permission ??= '${answer}'); }
      constructor(title, { body }) {
        Object.assign(this, { title, body, at: new Date().toISOString(), closed: false });
        window.shownNotifications.push(this);
      }
      close() { this.closed = true; }
    };`);
}
