import { MemoryReminders } from '@/lib/reminders/in-memory';
import type { Message, Permission, Reminder, Reminders } from '@/lib/reminders/reminders';

import { logError } from './log';

/** `setTimeout` overflows after 24.8 days and stands still while the computer sleeps, so it waits in steps. */
const LONGEST_WAIT_MS = 60 * 60 * 1000;

/** Reminders on timers, which last only while the tab is open. */
class BrowserReminders extends MemoryReminders {
  private timer: ReturnType<typeof setTimeout> | undefined;
  private readonly shown = new Map<string, Notification>();

  override async getPermission(): Promise<Permission> {
    if (!('Notification' in window)) return 'denied';
    return Notification.permission === 'default' ? 'unasked' : Notification.permission;
  }

  override async requestPermission(): Promise<'granted' | 'denied'> {
    if (!('Notification' in window)) return 'denied';
    return (await Notification.requestPermission()) === 'granted' ? 'granted' : 'denied';
  }

  override async schedule(items: Reminder[]): Promise<void> {
    await super.schedule(items);
    this.waitForNext();
  }

  override async showNow(message: Message): Promise<void> {
    const { id, title, body } = message;
    const notification = new Notification(title, { body, tag: id });
    notification.onclick = () => {
      window.focus();
      notification.close();
      this.tap(id).catch(logError);
    };
    this.shown.set(id, notification);
    await super.showNow(message);
  }

  override async dismiss(id: string): Promise<void> {
    this.shown.get(id)?.close();
    this.shown.delete(id);
    await super.dismiss(id);
  }

  private waitForNext(): void {
    clearTimeout(this.timer);
    if (this.pending.length === 0) return;
    const wait = Math.min(LONGEST_WAIT_MS, ...this.pending.map(({ fireAt }) => fireAt - Date.now()));
    this.timer = setTimeout(() => {
      this.deliverDue(Date.now()).catch(logError);
      this.waitForNext();
    }, wait);
  }
}

export function createReminders(): Reminders {
  return new BrowserReminders();
}
