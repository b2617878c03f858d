import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACE } from '@/constants/tokens';
import { resumeDraft, useDraftStore } from '@/hooks/stores/feeding-draft';
import { useFeedingSheet } from '@/hooks/use-feeding-sheet';
import { useLocale } from '@/hooks/use-locale';

import { Button } from '../ui/button';

/** The floating button. It brings back a draft that was set aside. */
export function LogButton(): ReactElement | null {
  const { t } = useLocale();
  const sheet = useFeedingSheet();
  const parked = useDraftStore((state) => state.parked);
  if (!useIsFocused()) return null;
  return (
    <Button
      icon={parked ? 'pencil' : 'plus'}
      label={t(parked ? 'feeding.resume' : 'feeding.log')}
      onPress={parked ? resumeDraft : () => sheet.log({})}
      style={styles.floating}
      testID="log-feeding"
    />
  );
}

const styles = StyleSheet.create({
  floating: { position: 'absolute', right: SPACE.gutter, bottom: SPACE.gutter, maxWidth: '90%' },
});
