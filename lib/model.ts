import type { Row } from './db/tables';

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
export const PERS = ['litre', 'gallon', 'plant'] as const;
export const MONTHS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12];
export const THEMES = ['system', 'light', 'dark'] as const;
export const LANGUAGES = ['en', 'hi'] as const;
/** The settings that the Calendar offers until it gets an answer. */
export const OFFERS = ['remindersEnabled', 'followUps'] as const;

export type FertilizerType = (typeof FERTILIZER_TYPES)[number];
export type Unit = (typeof UNITS)[number];
export type Per = (typeof PERS)[number];
export type ThemeSetting = (typeof THEMES)[number];
export type Language = (typeof LANGUAGES)[number];
export type Offer = (typeof OFFERS)[number];

export const LIMITS = {
  nameLength: 40,
  noteLength: 500,
  maxPlants: 9999,
  maxAmount: 10000,
  maxCycle: 365,
  backupMegabytes: 64,
} as const;

export type Unstamped<Stamped> = Omit<Stamped, 'createdAt' | 'updatedAt'>;

export type Group = Unstamped<Row<'groups'>>;
export type Fertilizer = Unstamped<Row<'fertilizers'>>;
export type Feeding = Unstamped<Row<'feedingEvents'>>;
export type FedGroup = Omit<Row<'eventGroups'>, 'eventId'>;
export type Schedule = Row<'schedules'>;
export type Settings = Row<'settings'>;

/** "5 ml per litre". With no amount, all three are null. */
export type Dose = Pick<Feeding, 'amount' | 'unit' | 'per'>;

export interface FeedingWithGroups extends Feeding {
  groups: FedGroup[];
}

/** One group with one fertilizer: the unit that falls due. */
export type Pair = Pick<Schedule, 'groupId' | 'fertilizerId'>;

export const DEFAULT_SETTINGS = {
  remindersEnabled: false,
  reminderTime: '08:00',
  followUps: false,
  pausedUntil: null,
  remindingSince: null,
  suggestExportOn: null,
  theme: 'system',
} as const;
