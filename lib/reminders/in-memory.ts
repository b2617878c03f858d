import type { Delivered, Message, Permission, Reminder, ReminderResponse, Reminders } from './reminders';

/** Reminders kept in arrays. Tests stand it in for the OS, and the web build adds timers to it. */
export class MemoryReminders implements Reminders {
  permission: Permission = 'unasked';
  /** What the grower answers at the prompt. */
  answer: 'granted' | 'denied' = 'granted';
  /** Nearest first. */
  pending: Reminder[] = [];
  delivered: (Message & Delivered)[] = [];
  private readonly listeners = new Set<(response: ReminderResponse) => Promise<void>>();

  async getPermission(): Promise<Permission> {
    return this.permission;
  }

  async requestPermission(): Promise<'granted' | 'denied'> {
    if (this.permission === 'unasked') this.permission = this.answer;
    return this.permission;
  }

  async schedule(items: Reminder[]): Promise<void> {
    const others = this.pending.filter(({ id }) => !items.some((item) => item.id === id));
    this.pending = [...others, ...items].sort((a, b) => a.fireAt - b.fireAt);
  }

  async cancel(id: string): Promise<void> {
    this.pending = this.pending.filter((item) => item.id !== id);
  }

  async cancelAll(): Promise<void> {
    this.pending = [];
  }

  async getPending(): Promise<Reminder[]> {
    return this.pending;
  }

  async getDelivered(): Promise<Delivered[]> {
    return this.delivered;
  }

  async dismiss(id: string): Promise<void> {
    this.delivered = this.delivered.filter((shown) => shown.id !== id);
  }

  async showNow(message: Message): Promise<void> {
    this.delivered = [...this.delivered.filter(({ id }) => id !== message.id), { digest: '', ...message }];
  }

  onResponse(listener: (response: ReminderResponse) => Promise<void>): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  async tap(id: string): Promise<void> {
    for (const listener of this.listeners) await listener({ id, digest: '', button: null });
  }

  /** Shows the reminders whose time has come, and returns them. */
  async deliverDue(now: number): Promise<Reminder[]> {
    const due = this.pending.filter(({ fireAt }) => fireAt <= now);
    this.pending = this.pending.filter(({ fireAt }) => fireAt > now);
    for (const item of due) await this.showNow(item);
    return due;
  }
}
