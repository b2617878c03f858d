import { useState, type ReactElement } from 'react';

import { useLocale } from '@/contexts/locale';
import { useGardenState } from '@/hooks/garden-state';
import { formatPastName } from '@/lib/text/format';

import { Chip } from '../ui/chip';
import { Field } from '../ui/field';
import { Text } from '../ui/text';
import { AddFromSheet } from './add-from-sheet';
import { NameChips } from './name-chips';
import { SummaryRow } from './summary-row';

/** In letters: about five rows. The fertilizers come first in a sheet, and must not push the groups out of view. */
const ROOM_ABOVE_GROUPS = 160;

interface Props {
  value: string | null;
  /** The deleted fertilizer of a feeding under edit, which a null `value` then stands for. */
  deletedName?: string | null;
  problem?: string;
  onChange: (changes: { fertilizerId: string | null }) => void;
}

/** A fertilizer that was chosen before the sheet opened is summed up, with a way to change it. */
export function FertilizerPicker({ value, deletedName, problem, onChange }: Props): ReactElement {
  const { t } = useLocale();
  const fertilizers = useGardenState((state) => state.fertilizers);
  const deleted = deletedName ? formatPastName(t, null, deletedName) : undefined;
  const chosen = fertilizers.find(({ id }) => id === value);
  const [choosing, setChoosing] = useState(value === null && deleted === undefined);
  const name = chosen?.name ?? deleted;
  const notes = Boolean(chosen?.notes) && (
    <Text variant="detail" tone="inkMuted" numberOfLines={2}>
      {chosen?.notes}
    </Text>
  );

  if (!choosing && name !== undefined) {
    return (
      <SummaryRow
        subject={t('feeding.fertilizer')}
        onPress={() => setChoosing(true)}
        testID="change-fertilizer"
      >
        <Text variant="strong" testID="chosen-fertilizer">
          {name}
        </Text>
        {notes}
      </SummaryRow>
    );
  }

  return (
    <Field label={t('feeding.fertilizer')} problem={problem}>
      <NameChips
        role="radio"
        label={t('feeding.fertilizer')}
        filterLabel={t('feeding.filterFertilizers')}
        items={fertilizers}
        isSelected={({ id }) => id === value}
        pinnedIds={[value]}
        onPress={({ id }) => onChange({ fertilizerId: id })}
        leading={() =>
          deleted !== undefined && (
            <Chip
              role="radio"
              label={deleted}
              selected={value === null}
              onPress={() => onChange({ fertilizerId: null })}
            />
          )
        }
        room={ROOM_ABOVE_GROUPS}
        trailing={(search) => <AddFromSheet record="fertilizer" name={search} />}
      />
      {notes}
    </Field>
  );
}
