import type { ReactElement } from 'react';

import { changeDraft } from '@/hooks/stores/feeding-draft';
import { useLocale } from '@/hooks/use-locale';
import { withFertilizer, type FeedingDraft } from '@/lib/feeding-draft';
import { formatPastName } from '@/lib/format';
import type { Fertilizer } from '@/lib/model';

import { Button } from '../ui/button';
import { Chip } from '../ui/chip';
import { Field } from '../ui/field';
import { NameChips } from './name-chips';

interface Props extends Pick<FeedingDraft, 'fertilizerId' | 'deletedFertilizerName'> {
  fertilizers: Fertilizer[];
  problem?: string;
  onAdd: () => void;
}

export function FertilizerPicker({
  fertilizers,
  fertilizerId,
  deletedFertilizerName,
  problem,
  onAdd,
}: Props): ReactElement {
  const { t } = useLocale();
  return (
    <Field label={t('feeding.fertilizer')} problem={problem}>
      <NameChips
        role="radio"
        label={t('feeding.fertilizer')}
        filterLabel={t('feeding.filterFertilizers')}
        items={fertilizers}
        isSelected={({ id }) => id === fertilizerId}
        pinnedIds={fertilizerId === null ? [] : [fertilizerId]}
        onPress={(fertilizer) => changeDraft((draft) => withFertilizer(draft, fertilizer))}
      >
        {deletedFertilizerName !== null && (
          <Chip
            role="radio"
            label={formatPastName(t, null, deletedFertilizerName)}
            selected={fertilizerId === null}
            onPress={() => changeDraft((draft) => ({ ...draft, fertilizerId: null }))}
          />
        )}
      </NameChips>
      {fertilizers.length === 0 && (
        <Button variant="slim" icon="plus" label={t('fertilizer.add')} onPress={onAdd} />
      )}
    </Field>
  );
}
