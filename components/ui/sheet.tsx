import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';

import { MOTION_MS, RADIUS, SPACE, STROKE } from '@/constants/tokens';
import { themedStyles } from '@/hooks/themed-styles';
import { useSlideIn } from '@/hooks/use-slide-in';
import { useLocale } from '@/hooks/use-locale';

import { IconButton } from './icon-button';
import { Row } from './layout';
import { Overlay } from './overlay';
import { Text } from './text';

interface Props {
  children: ReactNode;
  title: string;
  onClose: () => void;
}

export function Sheet(props: Props): ReactElement {
  return (
    <Overlay label={props.title} placement="bottom" onDismiss={props.onClose}>
      <Panel {...props} />
    </Overlay>
  );
}

function Panel({ children, title, onClose }: Props): ReactElement {
  const styles = useStyles();
  const { t } = useLocale();
  const entrance = useSlideIn(2 * SPACE.roomy, MOTION_MS.steady);
  return (
    <Animated.View style={[styles.panel, entrance]}>
      <Row style={styles.head}>
        <Text role="heading" variant="heading">
          {title}
        </Text>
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
