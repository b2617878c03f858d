import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';

import { MOTION_MS, RADIUS, SPACE, STROKE } from '@/constants/tokens';
import { useLocale } from '@/contexts/locale';
import { themedStyles } from '@/hooks/themed-styles';
import { useSlideIn } from '@/hooks/use-slide-in';

import { IconButton } from './icon-button';
import { Row } from './layout';
import { Overlay } from './overlay';
import { OverlayTitle } from './overlay-title';

interface Props {
  children: ReactNode;
  title: string;
  /** Set where the title holds the grower's own words. */
  verbatim?: boolean;
  onClose: () => void;
}

export function Sheet(props: Props): ReactElement {
  return (
    <Overlay label={props.title} placement="bottom" onDismiss={props.onClose}>
      <Panel {...props} />
    </Overlay>
  );
}

function Panel({ children, title, verbatim, onClose }: Props): ReactElement {
  const styles = useStyles();
  const { t } = useLocale();
  const entrance = useSlideIn(2 * SPACE.roomy, MOTION_MS.steady);
  return (
    <Animated.View style={[styles.panel, entrance]}>
      <Row style={styles.head}>
        <OverlayTitle verbatim={verbatim}>{title}</OverlayTitle>
        <IconButton icon="close" label={t('common.close')} onPress={onClose} testID="close-sheet" />
      </Row>
      {children}
    </Animated.View>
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
    head: {
      justifyContent: 'space-between',
      paddingLeft: SPACE.gutter,
      paddingRight: SPACE.hair,
      borderBottomWidth: STROKE.fine,
      borderColor: palette.brand,
    },
  }),
);
