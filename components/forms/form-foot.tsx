import type { ReactElement, ReactNode } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';

import { useLocale } from '@/contexts/locale';
import { useKeyboardIsUp } from '@/utils/keyboard';

import { ActionBar } from '../ui/action-bar';
import { Button } from '../ui/button';

/** However much there is to say, and however large the text, the fields keep their room. */
const SHARE_OF_SCREEN = 0.2;

interface Props {
  /** What saving will do. It gives way to the keyboard. */
  children?: ReactNode;
  inSheet?: boolean;
  onSave: () => void;
}

export function FormFoot({ children, inSheet, onSave }: Props): ReactElement {
  const { t } = useLocale();
  const { height } = useWindowDimensions();
  const typing = useKeyboardIsUp();
  return (
    <ActionBar inSheet={inSheet}>
      {Boolean(children) && !typing && (
        <ScrollView tabIndex={0} style={{ maxHeight: height * SHARE_OF_SCREEN }}>
          {children}
        </ScrollView>
      )}
      <Button label={t('common.save')} onPress={onSave} testID="save" />
    </ActionBar>
  );
}
