import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, SPACE, STROKE, TOUCH_TARGET } from '@/constants/tokens';
import { useLocale } from '@/contexts/locale';
import { themedStyles } from '@/hooks/themed-styles';

import { IconButton } from './icon-button';
import { Column, Row } from './layout';
import { Text } from './text';

interface Props {
  children?: ReactNode;
  title?: string;
  onBack?: () => void;
  /** Buttons at the end of the title bar. */
  actions?: ReactNode;
}

/** A page that stays clear of the status bar and the keyboard. */
export function Screen({ children, title, onBack, actions }: Props): ReactElement {
  const styles = useStyles();
  const { t } = useLocale();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.page, { paddingTop: top, paddingLeft: left, paddingRight: right }]}
    >
      <View style={styles.content}>
        {(title !== undefined || onBack) && (
          <Row wrap gap="hair" style={[styles.bar, onBack && styles.barWithBack]}>
            {onBack && (
              <IconButton icon="arrow-left" label={t('common.back')} onPress={onBack} testID="back" />
            )}
            <Column fill={onBack !== undefined} style={styles.title}>
              {title !== undefined && (
                <Text role="heading" variant={onBack ? 'heading' : 'title'}>
                  {title}
                </Text>
              )}
            </Column>
            {actions}
          </Row>
        )}
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles((palette) =>
  StyleSheet.create({
    page: { flex: 1, alignItems: 'center', backgroundColor: palette.page },
    content: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH },
    bar: {
      minHeight: TOUCH_TARGET + SPACE.gutter,
      paddingTop: SPACE.hair,
      paddingBottom: SPACE.snug,
      paddingHorizontal: SPACE.gutter,
      borderBottomWidth: STROKE.fine,
      borderColor: palette.brand,
    },
    barWithBack: { paddingHorizontal: SPACE.hair },
    title: { flexGrow: 1, maxWidth: '100%' },
  }),
);
