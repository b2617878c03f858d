import type { ReactElement, ReactNode } from 'react';

import { useStack } from '@/hooks/routes';
import { useWords } from '@/hooks/use-words';

import { ActionBar } from './ui/action-bar';
import { Button } from './ui/button';
import { FormScroll } from './ui/form-scroll';
import { Screen } from './ui/screen';

interface Props {
  children: ReactNode;
  title: string;
  editor: { refusals: number; saving: boolean; submit: () => void };
  actions?: ReactNode;
}

/** The frame of the group and fertilizer editors. Save stays above the keyboard. */
export function EditorScreen({ children, title, editor, actions }: Props): ReactElement {
  const { t } = useWords();
  const stack = useStack();
  return (
    <Screen title={title} onBack={stack.goBack} actions={actions}>
      <FormScroll refusals={editor.refusals}>{children}</FormScroll>
      <ActionBar>
        <Button label={t('common.save')} disabled={editor.saving} onPress={editor.submit} testID="save" />
      </ActionBar>
    </Screen>
  );
}
