import type { ReactElement } from 'react';

import { DoseFields } from '@/components/dose-fields';
import { EditorScreen } from '@/components/editor-screen';
import { PhotoField } from '@/components/fertilizers/photo-field';
import { ChoiceField } from '@/components/ui/choice-field';
import { IconButton } from '@/components/ui/icon-button';
import { TextField } from '@/components/ui/text-field';
import { useGarden } from '@/contexts/garden';
import type { ScreenProps } from '@/hooks/routes';
import { changeDraft } from '@/hooks/stores/feeding-draft';
import { clearGalleryFilter } from '@/hooks/stores/gallery-filter';
import { useDeletion } from '@/hooks/use-deletion';
import { useEditor } from '@/hooks/use-editor';
import { useLocale } from '@/hooks/use-locale';
import { saveFertilizer } from '@/lib/actions/fertilizers';
import { withFertilizer } from '@/lib/feeding-draft';
import { toFertilizerForm } from '@/lib/forms';
import { FERTILIZER_TYPES, type Fertilizer } from '@/lib/model';

const BLANK: Omit<Fertilizer, 'id'> = {
  name: '',
  type: 'liquid',
  dosageAmount: null,
  dosageUnit: 'ml',
  cycleDays: null,
  photoUri: null,
  notes: '',
};

export function FertilizerEditorScreen({ route }: ScreenProps<'fertilizerEditor'>): ReactElement {
  const { fertilizer, recovered, fromSheet } = route.params;
  const { t, showProblem } = useLocale();
  const { newId } = useGarden();
  const editor = useEditor({
    stored: () => toFertilizerForm(fertilizer ?? { ...BLANK, id: newId() }),
    unsaved: recovered,
    save: saveFertilizer,
    onSaved(saved) {
      // A filter left on would hide the card that was just added.
      if (!fertilizer) clearGalleryFilter();
      if (fromSheet) changeDraft((draft) => withFertilizer(draft, saved));
    },
    fromSheet,
  });
  const remove = useDeletion('fertilizers', editor.leave);
  const { form, problems, set } = editor;

  return (
    <EditorScreen
      title={t(fertilizer ? 'fertilizer.edit' : 'fertilizer.add')}
      editor={editor}
      focusName={!fertilizer && !recovered}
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
        value={form.type}
        onChange={(type) => set('type', type)}
        labelOf={(type) => t(`type.${type}`)}
      />
      <TextField
        label={t('fertilizer.cycle')}
        hint={t('fertilizer.cycleHint')}
        value={form.cycleDays}
        onChangeText={(days) => set('cycleDays', days)}
        problem={showProblem(problems.cycleDays)}
        inputMode="numeric"
        testID="field-cycle"
      />
      <DoseFields
        label={t('fertilizer.dosage')}
        amount={form.dosageAmount}
        unit={form.dosageUnit}
        problem={showProblem(problems.dosageAmount)}
        onAmount={(amount) => set('dosageAmount', amount)}
        onUnit={(unit) => set('dosageUnit', unit)}
      />
      <PhotoField
        form={form}
        savedPhoto={fertilizer?.photoUri ?? null}
        onChange={(name) => set('photoUri', name)}
      />
    </EditorScreen>
  );
}
