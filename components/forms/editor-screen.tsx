import type { ReactElement, ReactNode } from 'react';

import { useLocale } from '@/contexts/locale';
import { useStack } from '@/hooks/routes';
import type { Form } from '@/hooks/use-form';

import { FormScroll } from '../ui/form-scroll';
import { Screen } from '../ui/screen';
import { TextField } from '../ui/text-field';
import { FormFoot } from './form-foot';

interface Props {
  /** The fields between the name and the notes. */
  children: ReactNode;
  title: string;
  form: Form<{ name: string; notes: string }>;
  focusName: boolean;
  actions?: ReactNode;
  /** What saving will do. */
  foot?: ReactNode;
}

/** What the group and fertilizer editors share. Save stays above the keyboard. */
export function EditorScreen({ children, title, form, focusName, actions, foot }: Props): ReactElement {
  const { t } = useLocale();
  const stack = useStack();
  const { values, change, problem } = form;
  return (
    <Screen title={title} onBack={stack.goBack} actions={actions}>
      <FormScroll refusals={form.refusals}>
        <TextField
          label={t('common.name')}
          value={values.name}
          onChangeText={(name) => change({ name })}
          problem={problem('name')}
          autoFocus={focusName}
          testID="field-name"
        />
        {children}
        <TextField
          multiline
          label={t('common.notes')}
          value={values.notes}
          onChangeText={(notes) => change({ notes })}
          problem={problem('notes')}
          testID="field-notes"
        />
      </FormScroll>
      <FormFoot onSave={form.submit}>{foot}</FormFoot>
    </Screen>
  );
}
