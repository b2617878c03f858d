import { timestamp } from '../clock';
import { deleteNamed, saveIfNameIsFree } from '../db/groups-and-fertilizers';
import { recomputeFertilizer } from '../db/schedules';
import { checkForm, fertilizerForm, type FertilizerForm, type Problems } from '../forms';
import type { Garden } from '../garden';
import type { Fertilizer } from '../model';
import { accept, refuse, type Result } from '../result';

export async function saveFertilizer(
  garden: Garden,
  form: FertilizerForm,
): Promise<Result<Fertilizer, Problems<FertilizerForm>>> {
  const checked = checkForm(fertilizerForm, form);
  if (!checked.ok) return checked;
  const fertilizer = checked.value;
  return garden.write(async (sql, moment) => {
    if (!(await saveIfNameIsFree(sql, 'fertilizers', fertilizer, timestamp(moment)))) {
      return refuse({ name: 'duplicateFertilizer' });
    }
    await recomputeFertilizer(sql, fertilizer.id);
    return accept(fertilizer);
  });
}

export function deleteFertilizer(garden: Garden, id: string): Promise<void> {
  return garden.write((sql) => deleteNamed(sql, 'fertilizers', id));
}
