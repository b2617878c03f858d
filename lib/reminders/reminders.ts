import type { LocalDate, LocalTime } from '../time/dates';

/** `unasked` means that asking would still show the system's prompt. */
export type Permission = 'granted' | 'denied' | 'unasked';

export const BUTTON_SETS = { doneOrTomorrow: ['done', 'tomorrow'], tomorrow: ['tomorrow'] } as const;

export type ButtonSet = keyof typeof BUTTON_SETS;
export type NotificationButton = (typeof BUTTON_SETS)[ButtonSet][number];

export interface Message {
  id: string;
  title: string;
  body: string;
}

export interface Reminder extends Message {
  /** When it fires, as an instant and on the local clock. */
  fireAt: number;
  date: LocalDate;
  time: LocalTime;
  buttons: ButtonSet;
  /** Of the pairs that the title counts and their doses, so that a button acts on no others. */
  digest: string;
}

export type Delivered = Pick<Reminder, 'id' | 'digest'>;

/** What the grower did with a notification. */
export interface ReminderResponse extends Delivered {
  /** Null for a tap on the notification itself. */
  button: NotificationButton | null;
}

export type Labels = Record<'channel' | 'channelDescription' | NotificationButton, string>;

/** All that the app asks of the system's notifications. */
export interface Reminders {
  /** Whether the system drops the alarms of an app that is unused for months. */
  readonly hibernates?: boolean;
  /** Never prompts. A blocked Android channel counts as denied. */
  getPermission(): Promise<Permission>;
  requestPermission(): Promise<'granted' | 'denied'>;
  /** An item replaces the pending one that has its id. */
  schedule(items: Reminder[]): Promise<void>;
  cancel(id: string): Promise<void>;
  /** Cancels what is pending. What was delivered stays in the tray. */
  cancelAll(): Promise<void>;
  getPending(): Promise<Reminder[]>;
  /** What is in the tray. */
  getDelivered(): Promise<Delivered[]>;
  dismiss(id: string): Promise<void>;
  showNow(message: Message | Reminder): Promise<void>;
  /** Reports each response, the one that launched the app included. Returns its stop function. */
  onResponse(listener: (response: ReminderResponse) => Promise<void>): () => void;
  /** Names the buttons and Android's channel. A browser's notifications have neither. */
  setLabels?(labels: Labels): Promise<void>;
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
