// What stored values may be. The tables are described with these, and the records' types follow from the tables.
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

export const DEFAULT_SETTINGS = {
  remindersEnabled: false,
  reminderTime: '08:00',
  followUps: false,
  pausedUntil: null,
  remindingSince: null,
  suggestExportOn: null,
  theme: 'system',
} as const;
