import { deleteNamed } from '../db/groups-and-fertilizers';
import { stamped } from '../db/writer';
import { checkForm, groupForm, type GroupForm, type Problems } from '../forms/forms';
import type { Garden } from '../garden';
import { refuse, type Result } from '../result';
import type { Group } from '../rules/model';
import { isNameTaken, withNameKey } from '../text/names';
import { timestamp } from '../time/clock';

export function saveGroup(
  garden: Garden,
  form: GroupForm,
): Promise<Result<Pick<Group, 'id'>, Problems<GroupForm>>> {
  return garden.write(async ({ writer, state, moment }) => {
    const checked = checkForm(groupForm, form);
    if (!checked.ok) return checked;
    const group = withNameKey(checked.value);
    if (isNameTaken(group, state.groups)) return refuse({ name: 'duplicateGroup' });
    await writer.revise('groups', [group], ([stored]) => [
      stamped({ ...group, pausedUntil: stored?.pausedUntil ?? null }, stored, timestamp(moment)),
    ]);
    return checked;
  });
}

export function deleteGroup(garden: Garden, id: string): Promise<void> {
  return garden.write(({ writer }) => deleteNamed(writer, 'groups', id));
}
