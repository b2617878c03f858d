import type { ReactElement, ReactNode } from 'react';

import { useStack } from '@/hooks/routes';
import type { Editor } from '@/hooks/use-editor';
import { useLocale } from '@/hooks/use-locale';

import { ActionBar } from './ui/action-bar';
import { Button } from './ui/button';
import { FormScroll } from './ui/form-scroll';
import { Screen } from './ui/screen';
import { TextField } from './ui/text-field';

interface Props {
  /** The fields between the name and the notes. */
  children: ReactNode;
  title: string;
  editor: Editor<{ name: string; notes: string }>;
  focusName: boolean;
  actions?: ReactNode;
}

/** What the group and fertilizer editors share. Save stays above the keyboard. */
export function EditorScreen({ children, title, editor, focusName, actions }: Props): ReactElement {
  const { t, showProblem } = useLocale();
  const stack = useStack();
  const { form, problems, set } = editor;
  return (
    <Screen title={title} onBack={stack.goBack} actions={actions}>
      <FormScroll refusals={editor.refusals}>
        <TextField
          label={t('common.name')}
          value={form.name}
          onChangeText={(name) => set('name', name)}
          problem={showProblem(problems.name)}
          autoFocus={focusName}
          testID="field-name"
        />
        {children}
        <TextField
          multiline
          label={t('common.notes')}
          value={form.notes}
          onChangeText={(notes) => set('notes', notes)}
          problem={showProblem(problems.notes)}
          testID="field-notes"
        />
      </FormScroll>
      <ActionBar>
        <Button label={t('common.save')} disabled={editor.saving} onPress={editor.submit} testID="save" />
      </ActionBar>
    </Screen>
  );
}
