import type { ReactElement } from 'react';

import { EditorScreen } from '@/components/editor-screen';
import { ChoiceField } from '@/components/ui/choice-field';
import { TextField } from '@/components/ui/text-field';
import { GROUP_COLORS } from '@/constants/tokens';
import { useGarden } from '@/contexts/garden';
import type { ScreenProps } from '@/hooks/routes';
import { changeDraft } from '@/hooks/stores/feeding-draft';
import { useEditor } from '@/hooks/use-editor';
import { useLocale } from '@/hooks/use-locale';
import { saveGroup } from '@/lib/actions/groups';
import { toGroupForm } from '@/lib/forms';

const COLOR_NAMES = Object.keys(GROUP_COLORS) as (keyof typeof GROUP_COLORS)[];

export function GroupEditorScreen({ route }: ScreenProps<'groupEditor'>): ReactElement {
  const { group, fromSheet } = route.params;
  const { t, showProblem } = useLocale();
  const { newId } = useGarden();
  const editor = useEditor({
    stored: () =>
      toGroupForm(group ?? { id: newId(), name: '', color: GROUP_COLORS.green, plantCount: null, notes: '' }),
    save: saveGroup,
    onSaved: ({ id }) => fromSheet && changeDraft((draft) => ({ ...draft, groupIds: [id] })),
    fromSheet,
  });
  const { form, problems, set } = editor;

  return (
    <EditorScreen title={t(group ? 'group.edit' : 'group.add')} editor={editor} focusName={!group}>
      <ChoiceField
        label={t('group.color')}
        options={COLOR_NAMES}
        value={COLOR_NAMES.find((name) => GROUP_COLORS[name] === form.color.toUpperCase())}
        onChange={(name) => set('color', GROUP_COLORS[name])}
        labelOf={(name) => t(`color.${name}`)}
        colorOf={(name) => GROUP_COLORS[name]}
      />
      <TextField
        label={t('group.plantCount')}
        value={form.plantCount}
        onChangeText={(count) => set('plantCount', count)}
        problem={showProblem(problems.plantCount)}
        inputMode="numeric"
        testID="field-plants"
      />
    </EditorScreen>
  );
}
