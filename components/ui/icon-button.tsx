import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Palette } from '@/constants/tokens';

import { Icon, type IconName } from './icon';
import { Touchable } from './touchable';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  tone?: keyof Palette;
  repeats?: boolean;
  testID?: string;
}

export function IconButton({ icon, label, tone = 'brand', ...props }: Props): ReactElement {
  return (
    <Touchable {...props} aria-label={label} style={styles.centered}>
      <Icon name={icon} tone={tone} size={28} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
});
