import { useLocale } from '@/contexts/locale';
import { deleteFertilizer } from '@/lib/actions/fertilizers';
import { deleteGroup } from '@/lib/actions/groups';
import { readDeletionImpact, type NamedTable } from '@/lib/db/groups-and-fertilizers';
import type { Garden } from '@/lib/garden';

import { ask } from './stores/confirm';
import { useAction } from './use-action';

const DELETE = { groups: deleteGroup, fertilizers: deleteFertilizer };

interface Named {
  id: string;
  name: string;
}

/** Deletes a group or a fertilizer, after saying how many feedings and reminders that touches. */
export function useDeletion(table: NamedTable, onDeleted: () => void): (record: Named) => void {
  const { t } = useLocale();

  async function confirmAndDelete(garden: Garden, { id, name }: Named): Promise<boolean> {
    const impact = await garden.read((reader) => readDeletionImpact(reader, table, id));
    const confirmed = await ask({
      title: t('deletion.title', { name }),
      message: t('deletion.message', {
        feedings: t('count.feedings', { count: impact.feedings }),
        reminders: t('count.reminders', { count: impact.reminders }),
      }),
      yes: t('common.delete'),
    });
    if (!confirmed) return false;
    await DELETE[table](garden, id);
    return true;
  }

  return useAction(confirmAndDelete, { oneAtATime: true, onDone: (deleted) => deleted && onDeleted() });
}
