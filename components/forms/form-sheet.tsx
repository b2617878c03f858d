import type { ReactElement, ReactNode } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';

import { useLocale } from '@/contexts/locale';
import { askToDiscard } from '@/hooks/ask-to-discard';
import type { Draft } from '@/hooks/stores/form';
import { closeSheet } from '@/hooks/stores/sheet';

import { ActionBar } from '../ui/action-bar';
import { Button } from '../ui/button';
import { FormScroll } from '../ui/form-scroll';
import { Sheet } from '../ui/sheet';

/** However much there is to say, and however large the text, the fields keep their room. */
const FOOT_SHARE_OF_SCREEN = 0.2;

interface Props<Values> {
  children: ReactNode;
  title: string;
  verbatim?: boolean;
  draft: Draft<Values>;
  /** What stays in view beside Save, such as what saving will do. */
  foot?: ReactNode;
  saveLabel?: string;
  /** Without it there is no Save. */
  onSave?: () => void;
}

/** A sheet that holds a form. Closing it asks first if anything was changed. */
export function FormSheet<Values>({
  children,
  draft,
  foot,
  saveLabel,
  onSave,
  ...sheet
}: Props<Values>): ReactElement {
  const { t } = useLocale();
  const { height } = useWindowDimensions();
  const refusals = useStore(draft.store, (form) => form.refusals);

  async function close(): Promise<void> {
    if (!draft.isChanged() || (await askToDiscard(t))) closeSheet();
  }

  return (
    <Sheet {...sheet} onClose={close}>
      <FormScroll dense refusals={refusals}>
        {children}
      </FormScroll>
      <ActionBar inSheet>
        {foot !== undefined && (
          <ScrollView tabIndex={0} style={{ maxHeight: height * FOOT_SHARE_OF_SCREEN }}>
            {foot}
          </ScrollView>
        )}
        {onSave && <Button label={saveLabel ?? t('common.save')} onPress={onSave} testID="save" />}
      </ActionBar>
    </Sheet>
  );
}
