import { timestamp } from '../clock';
import { removeFeeding, writeFeeding } from '../db/feedings';
import { findFertilizer } from '../db/fertilizers';
import { listGroups } from '../db/groups';
import { lastAllowedDate, selectedGroups, type FeedingDraft } from '../feeding-draft';
import { checkForm, feedingForm, type Problems } from '../forms';
import type { Garden } from '../garden';
import type { FedGroup } from '../model';
import { accept, refuse, type Result } from '../result';

/** Gives the number of groups fed. */
export function saveFeeding(
  garden: Garden,
  draft: FeedingDraft,
): Promise<Result<number, Problems<FeedingDraft>>> {
  return garden.write(async (sql, moment) => {
    const fertilizer = await findFertilizer(sql, draft.fertilizerId);
    const fertilizerName = fertilizer?.name ?? draft.deletedFertilizerName;
    const existingGroups = await listGroups(sql);
    const groups: FedGroup[] = [
      ...selectedGroups(draft, existingGroups).map(({ id, name }) => ({ groupId: id, groupName: name })),
      ...draft.deletedGroups
        .filter(({ selected }) => selected)
        .map(({ name }) => ({ groupId: null, groupName: name })),
    ];

    const form = checkForm(feedingForm, draft);
    const problems: Problems<FeedingDraft> = form.ok ? {} : { ...form.refusal };
    if (fertilizerName === null) problems.fertilizerId = 'fertilizerMissing';
    if (groups.length === 0) problems.groupIds = existingGroups.length === 0 ? 'noGroups' : 'groupMissing';
    if (draft.date > lastAllowedDate(draft, moment.today)) problems.date ??= 'futureDate';
    if (!form.ok || fertilizerName === null || Object.keys(problems).length > 0) return refuse(problems);

    const unit = form.value.amount === null ? null : form.value.unit;
    const feeding = {
      ...form.value,
      id: draft.id,
      fertilizerId: fertilizer?.id ?? null,
      fertilizerName,
      unit,
      groups,
    };
    await writeFeeding(sql, feeding, timestamp(moment));
    return accept(groups.length);
  });
}

export function deleteFeeding(garden: Garden, id: string): Promise<void> {
  return garden.write((sql) => removeFeeding(sql, id));
}
