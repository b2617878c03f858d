import type { ReactElement } from 'react';

import { askToDiscard } from '@/hooks/ask-to-discard';
import { useFertilizers, useGroups } from '@/hooks/queries';
import { dropDraft, useDraftStore } from '@/hooks/stores/feeding-draft';
import { useLocale } from '@/hooks/use-locale';

import { Sheet } from '../ui/sheet';
import { FeedingForm } from './feeding-form';

/** The Log Feeding sheet, which is open whenever there is a draft that is not parked. */
export function FeedingSheet(): ReactElement | null {
  const open = useDraftStore(({ draft, parked }) => draft !== null && !parked);
  return open ? <OpenSheet /> : null;
}

function OpenSheet(): ReactElement | null {
  const { t } = useLocale();
  const editing = useDraftStore(({ draft }) => Boolean(draft?.savedDate));
  const fertilizers = useFertilizers();
  const groups = useGroups();
  if (!fertilizers || !groups) return null;

  async function close(): Promise<void> {
    if (!useDraftStore.getState().typedIn || (await askToDiscard(t))) dropDraft();
  }

  return (
    <Sheet title={t(editing ? 'feeding.edit' : 'feeding.log')} onClose={close}>
      <FeedingForm fertilizers={fertilizers} groups={groups} />
    </Sheet>
  );
}
