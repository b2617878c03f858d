import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACE, STROKE } from '@/constants/tokens';
import { themedStyles } from '@/hooks/themed-styles';

import { Dialog } from './dialog';
import { Column } from './layout';
import { OverlayTitle } from './overlay-title';

interface Props {
  label: string;
  /** From 0 to 1. */
  done: number;
}

export function ProgressDialog({ label, done }: Props): ReactElement {
  const styles = useStyles();
  const percent = Math.round(done * 100);
  return (
    <Dialog label={label}>
      <Column style={styles.body}>
        <OverlayTitle verbatim>{label}</OverlayTitle>
        <View
          role="progressbar"
          aria-label={label}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          style={styles.track}
        >
          <View style={[styles.done, { width: `${percent}%` }]} />
        </View>
      </Column>
    </Dialog>
  );
}

const useStyles = themedStyles((palette) =>
  StyleSheet.create({
    body: { padding: SPACE.gutter },
    track: { borderWidth: STROKE.fine, borderRadius: RADIUS.tag, borderColor: palette.brand },
    done: { height: SPACE.gutter, backgroundColor: palette.brand },
  }),
);
