import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACE, STROKE } from '@/constants/tokens';
import { themedStyles } from '@/hooks/themed-styles';

import { Text } from './text';

interface Props {
  label: string;
  variant: 'due' | 'danger';
}

export function Tag({ label, variant }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.frame, styles[variant]]}>
      <Text variant="tag" tone={variant === 'due' ? 'onDue' : 'onDanger'}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((palette) =>
  StyleSheet.create({
    frame: { paddingHorizontal: SPACE.hair, borderWidth: STROKE.fine, borderRadius: RADIUS.tag },
    due: { backgroundColor: palette.due, borderColor: palette.ink },
    danger: { backgroundColor: palette.danger, borderColor: palette.danger },
  }),
);
