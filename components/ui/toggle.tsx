import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACE, STROKE } from '@/constants/tokens';
import { themedStyles } from '@/hooks/themed-styles';

import { Column } from './layout';
import { Text } from './text';
import { Touchable } from './touchable';

interface Props {
  label: string;
  /** Takes only the room that it needs, beside something else. */
  compact?: boolean;
  on: boolean;
  /** Set where being on has no effect for now, so that its colour promises none. */
  idle?: boolean;
  onChange: (on: boolean) => void;
  hint?: string;
  spokenLabel?: string;
  testID?: string;
}

/** A switch whose whole row can be tapped. */
export function Toggle({
  label,
  compact,
  on,
  idle,
  onChange,
  hint,
  spokenLabel,
  testID,
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-checked={on}
      aria-label={spokenLabel}
      testID={testID}
      onPress={() => onChange(!on)}
      style={styles.row}
    >
      <Column fill={!compact} gap="none">
        <Text variant={compact ? 'detail' : 'strong'}>{label}</Text>
        {hint !== undefined && (
          <Text variant="detail" tone="inkMuted">
            {hint}
          </Text>
        )}
      </Column>
      <View style={[styles.track, on && styles.trackOn, on && idle && styles.trackIdle]}>
        <View style={[styles.thumb, on && styles.thumbOn]} />
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((palette) =>
  StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.snug },
    track: {
      width: 52,
      padding: SPACE.hair,
      borderWidth: STROKE.fine,
      borderRadius: RADIUS.control,
      borderColor: palette.inkMuted,
      backgroundColor: palette.well,
    },
    trackOn: { alignItems: 'flex-end', borderColor: palette.brand, backgroundColor: palette.brand },
    trackIdle: { borderColor: palette.inkMuted, backgroundColor: palette.inkMuted },
    thumb: { width: 20, height: 20, borderRadius: RADIUS.tag, backgroundColor: palette.inkMuted },
    thumbOn: { backgroundColor: palette.onBrand },
  }),
);
