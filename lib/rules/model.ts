import type { Row } from '../db/tables';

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
