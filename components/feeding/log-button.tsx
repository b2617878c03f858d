import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { ROW_TEXT_SCALE, SPACE } from '@/constants/tokens';
import { useLocale } from '@/contexts/locale';
import { resumeSheet, useSetAsideSheet } from '@/hooks/set-aside-sheet';
import { useSheets } from '@/hooks/use-sheets';

import { Button } from '../ui/button';

interface Props {
  /** Set where its label would cover something. */
  shrunk?: boolean;
}

/** The floating button. It brings back a sheet that was set aside. */
export function LogButton({ shrunk = false }: Props): ReactElement | null {
  const { t } = useLocale();
  const sheets = useSheets();
  const waiting = useSetAsideSheet((sheet) => sheet?.kind);
  const { fontScale } = useWindowDimensions();
  if (!useIsFocused()) return null;
  const resume = waiting === 'feeding' ? 'feeding.resume' : 'feeding.resumeOther';
  return (
    <Button
      iconOnly={shrunk || fontScale > ROW_TEXT_SCALE}
      icon={waiting ? 'pencil' : 'plus'}
      label={t(waiting ? resume : 'feeding.log')}
      onPress={waiting ? resumeSheet : () => sheets.log({})}
      style={styles.floating}
      testID="log-feeding"
    />
  );
}

const styles = StyleSheet.create({
  floating: { position: 'absolute', right: SPACE.gutter, bottom: SPACE.gutter, maxWidth: '90%' },
});
