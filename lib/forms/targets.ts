// The fertilizer and the groups that a feeding or a plan is for.
import type { GardenState } from '../rules/garden-state';
import type { Group } from '../rules/model';
import type { Problems } from './forms';

/** "all" stands for the groups that exist at the time of saving. */
export type GroupChoice = string[] | 'all';

export interface Targets {
  fertilizerId: string | null;
  groupIds: GroupChoice;
}

/** A lone fertilizer or group starts chosen. */
export function startingTargets({ fertilizers, groups }: GardenState, given: Partial<Targets>): Targets {
  const lone = (items: { id: string }[]): string[] => (items.length === 1 ? items.map(({ id }) => id) : []);
  return {
    fertilizerId: given.fertilizerId ?? lone(fertilizers)[0] ?? null,
    groupIds: given.groupIds ?? lone(groups),
  };
}

export function chosenGroups(choice: GroupChoice, groups: Group[]): Group[] {
  if (choice === 'all') return groups;
  const ids = new Set(choice);
  return groups.filter(({ id }) => ids.has(id));
}

/** Chooses the tapped groups, or leaves them out if all of them were chosen. The others stay as they are. */
export function toggleGroups(choice: GroupChoice, tapped: Group[], groups: Group[]): string[] {
  const chosen = new Set(chosenGroups(choice, groups));
  const adding = !tapped.every((group) => chosen.has(group));
  return groups.filter((group) => (tapped.includes(group) ? adding : chosen.has(group))).map(({ id }) => id);
}

/** The groups that were taken out of `original`, or the few that are missing from a choice of nearly all. */
export function groupsLeftOut(choice: GroupChoice, original: GroupChoice, groups: Group[]): Group[] {
  const chosen = new Set(chosenGroups(choice, groups));
  const nearlyAll = original.length === 0 && chosen.size > groups.length / 2;
  return (nearlyAll ? groups : chosenGroups(original, groups)).filter((group) => !chosen.has(group));
}

export function targetProblems(
  hasFertilizer: boolean,
  groupCount: number,
  { groups }: GardenState,
): Problems<Targets> {
  return {
    ...(!hasFertilizer && { fertilizerId: 'fertilizerMissing' }),
    ...(groupCount === 0 && { groupIds: groups.length === 0 ? 'noGroups' : 'groupMissing' }),
  };
}
