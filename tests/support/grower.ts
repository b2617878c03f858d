import type { Locator, Page } from '@playwright/test';

const DOUBLE_TAP_MS = 400;

/** Runs in the page. A string, so that no transpiler's helpers end up in it. */
const SETTLE = `(async () => {
  if (!window.activity) {
    const activity = (window.activity = { asked: new Set(), count: 0 });
    const { postMessage } = Worker.prototype;
    const answered = ({ data }) => activity.asked.delete(data.id);
    Worker.prototype.postMessage = function (message) {
      activity.asked.add(message.id);
      activity.count++;
      this.addEventListener('message', answered);
      postMessage.call(this, message);
    };
  }
  for (let seen; seen !== activity.count || activity.asked.size > 0; ) {
    seen = activity.count;
    await new Promise(requestAnimationFrame);
    await new Promise(requestAnimationFrame);
  }
})()`;

/** Uses the web build as a grower would. Browser tests, the benchmark and the screenshots share it. */
export class Grower {
  private lastTapTime = 0;

  /** Time passes on the page's own clock, unless `wait` says otherwise. */
  constructor(
    readonly page: Page,
    private readonly wait = (ms: number): Promise<void> => page.clock.fastForward(ms),
  ) {}

  /** Screens that lie under the current one stay in the page, hidden from the grower. */
  find(testId: string): Locator {
    return this.page
      .getByTestId(testId)
      .and(this.page.locator(':not([aria-hidden="true"] *)'))
      .filter({ visible: true });
  }

  /** Resolves once SQLite's worker has answered everything and the page has drawn the result. */
  async settle(): Promise<void> {
    await this.page.evaluate(SETTLE);
  }

  /** Lets a double tap's time pass first. Scrolling can bring any control to where the last one was. */
  async press(control: Locator): Promise<void> {
    await this.settle();
    const left = this.lastTapTime + DOUBLE_TAP_MS - Date.now();
    if (left > 0) await this.wait(left);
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
