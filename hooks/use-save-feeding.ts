import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useState } from 'react';

import { saveFeeding } from '@/lib/actions/feedings';
import type { FeedingDraft } from '@/lib/feeding-draft';
import type { Problem } from '@/lib/field-rules';
import type { Problems } from '@/lib/forms';
import type { Garden } from '@/lib/garden';

import { dropDraft } from './stores/feeding-draft';
import { showToast } from './stores/toast';
import { useAction } from './use-action';
import { useLocale } from './use-locale';

interface Refused {
  draft: FeedingDraft;
  problems: Problems<FeedingDraft>;
  count: number;
}

interface SavingFeeding {
  save: (draft: FeedingDraft) => void;
  saving: boolean;
  refusals: number;
  /** A field's problem lasts until the field is changed. */
  problemWith: (draft: FeedingDraft, field: keyof FeedingDraft) => Problem | undefined;
}

export function useSaveFeeding(): SavingFeeding {
  const { t } = useLocale();
  const [refused, setRefused] = useState<Refused | null>(null);

  async function saveAndClose(garden: Garden, draft: FeedingDraft): Promise<void> {
    const saved = await saveFeeding(garden, draft);
    if (!saved.ok)
      return setRefused((last) => ({ draft, problems: saved.refusal, count: (last?.count ?? 0) + 1 }));
    dropDraft();
    showToast(t('feeding.logged', { count: saved.value }));
    impactAsync(ImpactFeedbackStyle.Light).catch(garden.logError);
  }

  const { run, busy } = useAction(saveAndClose, { oneAtATime: true });
  return {
    save: run,
    saving: busy,
    refusals: refused?.count ?? 0,
    problemWith: (draft, field) =>
      refused?.draft[field] === draft[field] ? refused.problems[field] : undefined,
  };
}
