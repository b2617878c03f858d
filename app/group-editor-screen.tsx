import { useState, type ReactElement } from 'react';

import { EditorScreen } from '@/components/forms/editor-screen';
import { MonthsField } from '@/components/forms/months-field';
import { MonthsOutcome } from '@/components/forms/months-outcome';
import { ColorField } from '@/components/groups/color-field';
import { TextField } from '@/components/ui/text-field';
import { GROUP_COLORS } from '@/constants/tokens';
import { useGarden } from '@/contexts/garden';
import { useLocale } from '@/contexts/locale';
import { useGardenState } from '@/hooks/garden-state';
import type { ScreenProps } from '@/hooks/routes';
import { createDraft } from '@/hooks/stores/form';
import { useForm } from '@/hooks/use-form';
import { useLeaveEditor } from '@/hooks/use-leave-editor';
import { saveGroup } from '@/lib/actions/groups';
import { toGroupForm } from '@/lib/forms/forms';
import { haveNewMonths } from '@/lib/forms/months-preview';
import type { Group } from '@/lib/rules/model';

/** It starts in the least used colour, so that colours tell groups apart. */
function blankGroup(id: string, name: string, groups: Group[]): Group {
  const uses = (preset: string): number =>
    groups.filter(({ color }) => color.toUpperCase() === preset).length;
  const color = Object.values(GROUP_COLORS).reduce(
    (best, preset) => (uses(preset) < uses(best) ? preset : best),
    GROUP_COLORS.green,
  );
  return { id, name, color, plantCount: null, notes: '', feedingMonths: null, pausedUntil: null };
}

export function GroupEditorScreen({ route }: ScreenProps<'groupEditor'>): ReactElement {
  const { group, name = '' } = route.params;
  const { t } = useLocale();
  const { newId } = useGarden();
  const groups = useGardenState((state) => state.groups);
  const [draft] = useState(() => createDraft(toGroupForm(group ?? blankGroup(newId(), name, groups))));
  const leave = useLeaveEditor(draft);
  const form = useForm(draft, saveGroup, leave);
  const { values, change, problem } = form;

  return (
    <EditorScreen
      title={t(group ? 'group.edit' : 'group.add')}
      form={form}
      focusName={!group}
      foot={
        group &&
        haveNewMonths(values, group) && (
          <MonthsOutcome
            naming="fertilizer"
            edit={(rows) =>
              rows.group.id === group.id
                ? { ...rows, group: { ...group, feedingMonths: values.feedingMonths } }
                : null
            }
          />
        )
      }
    >
      <ColorField value={values.color} onChange={(color) => change({ color })} />
      <MonthsField form={form} />
      <TextField
        label={t('group.plantCount')}
        value={values.plantCount}
        onChangeText={(plantCount) => change({ plantCount })}
        problem={problem('plantCount')}
        inputMode="numeric"
        testID="field-plants"
      />
    </EditorScreen>
  );
}
