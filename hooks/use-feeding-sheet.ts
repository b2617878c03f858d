import { listFertilizers } from '@/lib/db/fertilizers';
import {
  draftForEdit,
  draftForNewFeeding,
  type FeedingDraft,
  type FeedingPrefill,
} from '@/lib/feeding-draft';
import type { Garden } from '@/lib/garden';
import type { FeedingWithGroups } from '@/lib/model';

import { askToDiscard } from './ask-to-discard';
import { resumeDraft, startDraft, useDraftStore } from './stores/feeding-draft';
import { useAction } from './use-action';
import { useLocale } from './use-locale';

interface FeedingSheet {
  log: (prefill: FeedingPrefill) => void;
  edit: (feeding: FeedingWithGroups) => void;
}

async function prepareDraft(garden: Garden, prefill: FeedingPrefill): Promise<FeedingDraft> {
  return draftForNewFeeding(garden.newId(), garden.clock(), await garden.read(listFertilizers), prefill);
}

/** The ways to open the Log Feeding sheet. */
export function useFeedingSheet(): FeedingSheet {
  const { t } = useLocale();

  async function open(draft: FeedingDraft): Promise<void> {
    const { parked, typedIn } = useDraftStore.getState();
    if (parked && typedIn && !(await askToDiscard(t, t('feeding.unfinishedTitle')))) resumeDraft();
    else startDraft(draft);
  }

  const preparing = useAction(prepareDraft, {
    oneAtATime: true,
    failure: 'status.deviceFailed',
    onDone: open,
  });
  return { log: preparing.run, edit: (feeding) => void open(draftForEdit(feeding)) };
}
