import type { LocalDate, LocalTime } from '../model';

/** `unasked` means that asking would still show the system's prompt. */
export type Permission = 'granted' | 'denied' | 'unasked';

export interface NotificationText {
  title: string;
  body: string;
}

export interface PendingReminder {
  id: string;
  title: string;
  /** When it fires, as an instant and on the local clock. */
  fireAt: number;
  date: LocalDate;
  time: LocalTime;
}

export interface Reminder extends PendingReminder, NotificationText {}

/** All that the app asks of the system's notifications. */
export interface Reminders {
  /** Never prompts. A blocked Android channel counts as denied. */
  getPermission(): Promise<Permission>;
  requestPermission(): Promise<'granted' | 'denied'>;
  /** Tries every item in order, and rejects afterwards if any failed. */
  schedule(items: Reminder[]): Promise<void>;
  /** Cancels what is pending. What was delivered stays in the tray. */
  cancelAll(): Promise<void>;
  getPending(): Promise<PendingReminder[]>;
  /** The ids of the notifications in the tray. */
  getDelivered(): Promise<string[]>;
  dismiss(id: string): Promise<void>;
  showNow(id: string, text: NotificationText): Promise<void>;
  /** Reports each tap once, the one that launched the app included. Returns its stop function. */
  onTap(listener: () => void): () => void;
  /** Android only: names the channel as the system's settings show it. */
  nameChannel?(name: string, description: string): Promise<void>;
  /** Absent in a browser, where a page cannot open its own settings. */
  openSystemSettings?(): Promise<void>;
}

const ID_PREFIX = 'due-';

export function reminderId(date: LocalDate): string {
  return ID_PREFIX + date;
}

export function dateOfReminder(id: string): LocalDate | null {
  return id.startsWith(ID_PREFIX) ? id.slice(ID_PREFIX.length) : null;
}

/** The loop of `Reminders.schedule`, given a way to schedule one item. */
export async function scheduleEach(
  items: Reminder[],
  scheduleOne: (item: Reminder) => Promise<void>,
): Promise<void> {
  const failures: unknown[] = [];
  for (const item of items) await scheduleOne(item).catch((error: unknown) => failures.push(error));
  if (failures.length > 0) {
    throw new Error(`${failures.length} of ${items.length} reminders were not scheduled`, {
      cause: failures,
    });
  }
}
