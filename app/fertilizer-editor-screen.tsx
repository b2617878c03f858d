import { useState, type ReactElement } from 'react';

import { PhotoField } from '@/components/fertilizers/photo-field';
import { EditorScreen } from '@/components/forms/editor-screen';
import { MonthsField } from '@/components/forms/months-field';
import { MonthsOutcome } from '@/components/forms/months-outcome';
import { NeedsFields } from '@/components/forms/needs-fields';
import { ChoiceField } from '@/components/ui/choice-field';
import { IconButton } from '@/components/ui/icon-button';
import { useGarden } from '@/contexts/garden';
import { useLocale } from '@/contexts/locale';
import { useGardenState } from '@/hooks/garden-state';
import type { ScreenProps } from '@/hooks/routes';
import { createDraft } from '@/hooks/stores/form';
import { clearGalleryFilter } from '@/hooks/stores/gallery-filter';
import { useDeletion } from '@/hooks/use-deletion';
import { useForm } from '@/hooks/use-form';
import { useLeaveEditor } from '@/hooks/use-leave-editor';
import { saveFertilizer } from '@/lib/actions/fertilizers';
import { checkForm, fertilizerForm, toFertilizerForm } from '@/lib/forms/forms';
import { haveNewMonths } from '@/lib/forms/months-preview';
import { createQueue } from '@/lib/queue';
import { FERTILIZER_TYPES } from '@/lib/rules/choices';
import type { PairRows } from '@/lib/rules/due-date';
import type { Fertilizer } from '@/lib/rules/model';
import { isInUse, withOwnDate } from '@/lib/rules/schedule';

const BLANK: Omit<Fertilizer, 'id' | 'name'> = {
  type: 'liquid',
  dosageAmount: null,
  dosageUnit: 'ml',
  dosagePer: null,
  cycleDays: null,
  feedingMonths: null,
  photoUri: null,
  notes: '',
};

export function FertilizerEditorScreen({ route }: ScreenProps<'fertilizerEditor'>): ReactElement {
  const { fertilizer, recovered, name = '' } = route.params;
  const { t } = useLocale();
  const { newId } = useGarden();
  const [draft] = useState(() =>
    createDraft(toFertilizerForm(fertilizer ?? { ...BLANK, id: newId(), name }), recovered),
  );
  const [unitIsSet, setUnitIsSet] = useState(Boolean(fertilizer ?? recovered));
  const leave = useLeaveEditor(draft);
  const remove = useDeletion('fertilizers', leave);
  const [inTurn] = useState(createQueue);
  const saveAfterPhoto: typeof saveFertilizer = (garden) =>
    inTurn(() => saveFertilizer(garden, draft.store.getState().values));
  const form = useForm(draft, saveAfterPhoto, () => {
    // A filter left on would hide the card that was just added.
    if (!fertilizer) clearGalleryFilter();
    leave();
  });
  const { values, change } = form;

  const pairs = useGardenState(({ schedules }) => schedules).filter(
    (pair) => pair.fertilizerId === fertilizer?.id && isInUse(pair),
  );
  const ownCycles = pairs.filter(({ cycleDays }) => cycleDays !== null).length;
  const ownDoses = pairs.filter(({ dosageAmount }) => dosageAmount !== null).length;

  const checked = checkForm(fertilizerForm, values);
  function edited(rows: PairRows): PairRows | null {
    if (rows.fertilizer.id !== values.id) return null;
    const saved = checked.ok ? checked.value : { ...rows.fertilizer, feedingMonths: values.feedingMonths };
    return { ...rows, fertilizer: saved, schedule: withOwnDate(rows.schedule, saved) };
  }

  return (
    <EditorScreen
      title={t(fertilizer ? 'fertilizer.edit' : 'fertilizer.add')}
      form={form}
      focusName={!fertilizer && !recovered}
      foot={fertilizer && haveNewMonths(values, fertilizer) && <MonthsOutcome naming="group" edit={edited} />}
      actions={
        fertilizer && (
          <IconButton
            icon="delete-outline"
            tone="danger"
            label={t('fertilizer.delete')}
            onPress={() => remove(fertilizer)}
            testID="delete-fertilizer"
          />
        )
      }
    >
      <ChoiceField
        label={t('fertilizer.type')}
        options={FERTILIZER_TYPES}
        value={values.type}
        onChange={(type) =>
          change({ type, ...(!unitIsSet && { dosageUnit: type === 'liquid' ? 'ml' : 'g' }) })
        }
        labelOf={(type) => t(`type.${type}`)}
      />
      <NeedsFields
        form={form}
        doseUnit={{ unit: values.dosageUnit, per: values.dosagePer }}
        onUnitPicked={() => setUnitIsSet(true)}
        doseLabel={t('fertilizer.dosage')}
        cycleHint={ownCycles > 0 ? t('fertilizer.ownCycle', { count: ownCycles }) : t('fertilizer.cycleHint')}
        doseHint={ownDoses > 0 ? t('fertilizer.ownDose', { count: ownDoses }) : undefined}
      />
      <MonthsField form={form} />
      <PhotoField
        form={values}
        inTurn={inTurn}
        savedPhoto={fertilizer?.photoUri ?? null}
        onChange={(photoUri) => change({ photoUri })}
      />
    </EditorScreen>
  );
}
