import { timestamp } from '../clock';
import { deleteNamed, saveIfNameIsFree } from '../db/groups-and-fertilizers';
import { checkForm, groupForm, type GroupForm, type Problems } from '../forms';
import type { Garden } from '../garden';
import type { Group } from '../model';
import { accept, refuse, type Result } from '../result';

export async function saveGroup(
  garden: Garden,
  form: GroupForm,
): Promise<Result<Group, Problems<GroupForm>>> {
  const checked = checkForm(groupForm, form);
  if (!checked.ok) return checked;
  const saved = await garden.write((sql, moment) =>
    saveIfNameIsFree(sql, 'groups', checked.value, timestamp(moment)),
  );
  return saved ? accept(checked.value) : refuse({ name: 'duplicateGroup' });
}

export function deleteGroup(garden: Garden, id: string): Promise<void> {
  return garden.write((sql) => deleteNamed(sql, 'groups', id));
}
