import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { useLocale } from '@/contexts/locale';
import { askToDiscard } from '@/hooks/ask-to-discard';
import type { Draft } from '@/hooks/stores/form';
import { closeSheet } from '@/hooks/stores/sheet';

import { FormScroll } from '../ui/form-scroll';
import { Sheet } from '../ui/sheet';
import { PlainToastSlot } from '../ui/toast';
import { FormFoot } from './form-foot';

interface Props<Values> {
  children: ReactNode;
  title: string;
  verbatim?: boolean;
  tall?: boolean;
  draft: Draft<Values>;
  /** What stays in view beside Save, such as what saving will do. */
  foot?: ReactNode;
  /** Without it the sheet has no foot. */
  onSave?: () => void;
}

/** A sheet that holds a form. Closing it asks first if anything was changed. */
export function FormSheet<Values>({ children, draft, foot, onSave, ...sheet }: Props<Values>): ReactElement {
  const { t } = useLocale();
  const { bottom } = useSafeAreaInsets();
  const refusals = useStore(draft.store, (form) => form.refusals);

  async function close(): Promise<void> {
    if (!draft.isChanged() || (await askToDiscard(t))) closeSheet();
  }

  return (
    <Sheet {...sheet} onClose={close}>
      <FormScroll dense refusals={refusals}>
        {children}
      </FormScroll>
      {onSave ? (
        <FormFoot inSheet onSave={onSave}>
          {foot}
        </FormFoot>
      ) : (
        <View style={{ paddingBottom: bottom }}>
          <PlainToastSlot />
        </View>
      )}
    </Sheet>
  );
}
