/** A day on the grower's calendar, `YYYY-MM-DD`. It has no zone, so travel never shifts it. */
export type LocalDate = string;
/** A time on the grower's clock, `HH:mm`. */
export type LocalTime = string;

export const FERTILIZER_TYPES = [
  'compost',
  'npk',
  'vermicompost',
  'liquid',
  'bone_meal',
  'organic_other',
  'chemical_other',
] as const;
export const UNITS = ['g', 'kg', 'ml', 'l', 'tsp', 'tbsp', 'cup', 'handful'] as const;
export const THEMES = ['system', 'light', 'dark'] as const;
export const LANGUAGES = ['en', 'hi'] as const;

export type FertilizerType = (typeof FERTILIZER_TYPES)[number];
export type Unit = (typeof UNITS)[number];
export type Theme = (typeof THEMES)[number];
export type Language = (typeof LANGUAGES)[number];

export const LIMITS = {
  nameLength: 40,
  noteLength: 500,
  maxPlants: 9999,
  maxAmount: 10000,
  maxCycle: 365,
  backupMegabytes: 64,
} as const;

export interface Group {
  id: string;
  name: string;
  color: string;
  plantCount: number | null;
  notes: string;
}

export interface Fertilizer {
  id: string;
  name: string;
  type: FertilizerType;
  dosageAmount: number | null;
  dosageUnit: Unit;
  cycleDays: number | null;
  /** A file name in the photo folder. iOS moves that folder on update, so no path is stored. */
  photoUri: string | null;
  notes: string;
}

export interface Feeding {
  id: string;
  /** Null once the fertilizer is deleted. */
  fertilizerId: string | null;
  fertilizerName: string;
  amount: number | null;
  unit: Unit | null;
  date: LocalDate;
  time: LocalTime;
  note: string;
}

export interface FedGroup {
  /** Null once the group is deleted. */
  groupId: string | null;
  groupName: string;
}

export interface FeedingWithGroups extends Feeding {
  groups: FedGroup[];
}

/** One group with one fertilizer: the unit that falls due. */
export interface Pair {
  groupId: string;
  fertilizerId: string;
}

/** A pair that is switched on and has a due date. */
export interface DuePair extends Pair {
  groupName: string;
  color: string;
  fertilizerName: string;
  dosageAmount: number | null;
  dosageUnit: Unit;
  cycleDays: number;
  nextDueDate: LocalDate;
  remindOn: LocalDate | null;
  notificationId: string | null;
}

export interface Settings {
  remindersEnabled: boolean;
  reminderTime: LocalTime;
  followUps: boolean;
  pausedUntil: LocalDate | null;
  theme: Theme;
  language: Language;
}

export const DEFAULT_SETTINGS: Omit<Settings, 'language'> = {
  remindersEnabled: false,
  reminderTime: '08:00',
  followUps: false,
  pausedUntil: null,
  theme: 'system',
};
