import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useStack } from '@/hooks/routes';
import { changeDraft, parkDraft, typeIntoDraft, useDraftStore } from '@/hooks/stores/feeding-draft';
import { useToday } from '@/hooks/stores/now';
import { useSaveFeeding } from '@/hooks/use-save-feeding';
import { useLocale } from '@/hooks/use-locale';
import { lastAllowedDate, selectedGroups, type FeedingDraft } from '@/lib/feeding-draft';
import type { Fertilizer, Group } from '@/lib/model';

import { DoseFields } from '../dose-fields';
import { ActionBar } from '../ui/action-bar';
import { Button } from '../ui/button';
import { FormScroll } from '../ui/form-scroll';
import { Row } from '../ui/layout';
import { PickerField } from '../ui/picker-field';
import { TextField } from '../ui/text-field';
import { FertilizerPicker } from './fertilizer-picker';
import { GroupPicker } from './group-picker';
import { NextDueNote } from './next-due-note';

interface Props {
  fertilizers: Fertilizer[];
  groups: Group[];
}

function set(changes: Partial<FeedingDraft>): void {
  changeDraft((draft) => ({ ...draft, ...changes }));
}

export function FeedingForm({ fertilizers, groups }: Props): ReactElement | null {
  const { t, showDate, showProblem } = useLocale();
  const stack = useStack();
  const today = useToday();
  const draft = useDraftStore((state) => state.draft);
  const { save, saving, refusals, problemWith } = useSaveFeeding();
  if (!draft) return null;

  const fertilizer = fertilizers.find(({ id }) => id === draft.fertilizerId);
  const problem = (field: keyof FeedingDraft): string | undefined => showProblem(problemWith(draft, field));

  function visit(editor: 'groupEditor' | 'fertilizerEditor'): void {
    parkDraft();
    stack.navigate(editor, { fromSheet: true });
  }

  return (
    <>
      <FormScroll refusals={refusals}>
        <FertilizerPicker
          fertilizers={fertilizers}
          fertilizerId={draft.fertilizerId}
          deletedFertilizerName={draft.deletedFertilizerName}
          problem={problem('fertilizerId')}
          onAdd={() => visit('fertilizerEditor')}
        />
        <GroupPicker
          groups={groups}
          groupIds={draft.groupIds}
          deletedGroups={draft.deletedGroups}
          problem={problem('groupIds')}
          onAdd={() => visit('groupEditor')}
        />
        <Row wrap style={styles.when}>
          <PickerField
            mode="date"
            label={t('feeding.date')}
            value={draft.date}
            shown={showDate(draft.date)}
            max={lastAllowedDate(draft, today)}
            onChange={(date) => set({ date })}
            problem={problem('date')}
            style={styles.date}
            testID="field-date"
          />
          <PickerField
            mode="time"
            label={t('feeding.time')}
            value={draft.time}
            shown={draft.time}
            onChange={(time) => set({ time })}
            problem={problem('time')}
            testID="field-time"
          />
        </Row>
        <DoseFields
          label={t('feeding.amount')}
          amount={draft.amount}
          unit={draft.unit}
          problem={problem('amount')}
          onAmount={(amount) => typeIntoDraft('amount', amount)}
          onUnit={(unit) => set({ unit })}
        />
        <TextField
          multiline
          label={t('feeding.note')}
          value={draft.note}
          onChangeText={(note) => typeIntoDraft('note', note)}
          problem={problem('note')}
          testID="field-note"
        />
      </FormScroll>
      <ActionBar>
        {fertilizer && (
          <NextDueNote
            feedingId={draft.id}
            fertilizer={fertilizer}
            groupIds={selectedGroups(draft, groups).map(({ id }) => id)}
            date={draft.date}
          />
        )}
        <Button label={t('common.save')} disabled={saving} onPress={() => save(draft)} testID="save" />
      </ActionBar>
    </>
  );
}

const styles = StyleSheet.create({
  when: { alignItems: 'flex-start' },
  date: { flexGrow: 1, flexBasis: 176 },
});
