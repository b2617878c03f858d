import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { MOTION_MS, RADIUS, SPACE, STROKE } from '@/constants/tokens';
import { useLocale } from '@/contexts/locale';
import { themedStyles } from '@/hooks/themed-styles';

import { IconButton } from './icon-button';
import { Row } from './layout';
import { Overlay } from './overlay';
import { OverlayTitle } from './overlay-title';
import { SlideIn } from './slide-in';

interface Props {
  children: ReactNode;
  title: string;
  /** Set where the title holds the grower's own words. */
  verbatim?: boolean;
  /** Keeps one height, so that nothing moves under the finger as the sheet's content grows. */
  tall?: boolean;
  onClose: () => void;
}

export function Sheet({ children, title, verbatim, tall, onClose }: Props): ReactElement {
  const styles = useStyles();
  const { t } = useLocale();
  return (
    <Overlay label={title} placement="bottom" onDismiss={onClose}>
      <SlideIn
        distance={2 * SPACE.roomy}
        duration={MOTION_MS.steady}
        style={[styles.panel, tall && styles.tall]}
      >
        <Row style={styles.head}>
          <OverlayTitle verbatim={verbatim}>{title}</OverlayTitle>
          <IconButton icon="close" label={t('common.close')} onPress={onClose} testID="close-sheet" />
        </Row>
        {children}
      </SlideIn>
    </Overlay>
  );
}

const useStyles = themedStyles((palette) =>
  StyleSheet.create({
    panel: {
      flexShrink: 1,
      borderTopWidth: STROKE.bold,
      borderTopLeftRadius: RADIUS.card,
      borderTopRightRadius: RADIUS.card,
      borderColor: palette.brand,
      backgroundColor: palette.page,
    },
    tall: { height: 720 },
    head: {
      justifyContent: 'space-between',
      paddingLeft: SPACE.gutter,
      paddingRight: SPACE.hair,
      borderBottomWidth: STROKE.fine,
      borderColor: palette.brand,
    },
  }),
);
