import {
  scheduleEach,
  type NotificationText,
  type PendingReminder,
  type Permission,
  type Reminder,
  type Reminders,
} from './reminders';

/** Reminders kept in arrays. Tests stand it in for the OS, and the web build adds timers to it. */
export class MemoryReminders implements Reminders {
  permission: Permission = 'unasked';
  /** What the grower answers at the prompt. */
  answer: 'granted' | 'denied' = 'granted';
  pending: Reminder[] = [];
  delivered: (NotificationText & { id: string })[] = [];
  private readonly tapListeners = new Set<() => void>();

  async getPermission(): Promise<Permission> {
    return this.permission;
  }

  async requestPermission(): Promise<'granted' | 'denied'> {
    if (this.permission === 'unasked') this.permission = this.answer;
    return this.permission;
  }

  schedule(items: Reminder[]): Promise<void> {
    return scheduleEach(items, (item) => this.scheduleOne(item));
  }

  async scheduleOne(item: Reminder): Promise<void> {
    this.pending = [...this.pending.filter(({ id }) => id !== item.id), item];
  }

  async cancelAll(): Promise<void> {
    this.pending = [];
  }

  async getPending(): Promise<PendingReminder[]> {
    return this.pending;
  }

  async getDelivered(): Promise<string[]> {
    return this.delivered.map(({ id }) => id);
  }

  async dismiss(id: string): Promise<void> {
    this.delivered = this.delivered.filter((shown) => shown.id !== id);
  }

  async showNow(id: string, { title, body }: NotificationText): Promise<void> {
    this.delivered = [...this.delivered.filter((shown) => shown.id !== id), { id, title, body }];
  }

  onTap(listener: () => void): () => void {
    this.tapListeners.add(listener);
    return () => this.tapListeners.delete(listener);
  }

  tap(): void {
    this.tapListeners.forEach((listener) => listener());
  }

  /** Shows the reminders whose time has come, and returns them. */
  async deliverDue(now: number): Promise<Reminder[]> {
    const due = this.pending.filter(({ fireAt }) => fireAt <= now);
    this.pending = this.pending.filter(({ fireAt }) => fireAt > now);
    for (const item of due) await this.showNow(item.id, item);
    return due;
  }
}
