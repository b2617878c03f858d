import { deleteNamed } from '../db/groups-and-fertilizers';
import { revisePairs } from '../db/schedules';
import { stamped } from '../db/writer';
import { checkForm, fertilizerForm, type FertilizerForm, type Problems } from '../forms/forms';
import type { Garden } from '../garden';
import { refuse, type Result } from '../result';
import type { Fertilizer } from '../rules/model';
import { isNameTaken, withNameKey } from '../text/names';
import { timestamp } from '../time/clock';

export function saveFertilizer(
  garden: Garden,
  form: FertilizerForm,
): Promise<Result<Fertilizer, Problems<FertilizerForm>>> {
  return garden.write(async ({ writer, state, moment }) => {
    const checked = checkForm(fertilizerForm, form);
    if (!checked.ok) return checked;
    const fertilizer = withNameKey(checked.value);
    if (isNameTaken(fertilizer, state.fertilizers)) return refuse({ name: 'duplicateFertilizer' });
    await writer.revise('fertilizers', [fertilizer], ([stored]) => [
      stamped(fertilizer, stored, timestamp(moment)),
    ]);

    // The due dates follow its cycle.
    const pairs = state.schedules.filter(({ fertilizerId }) => fertilizerId === fertilizer.id);
    await revisePairs({ writer, state: { ...state, fertilizers: [fertilizer] } }, pairs, () => ({}));
    return checked;
  });
}

export function deleteFertilizer(garden: Garden, id: string): Promise<void> {
  return garden.write(({ writer }) => deleteNamed(writer, 'fertilizers', id));
}
