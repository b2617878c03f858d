import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocale } from '@/contexts/locale';

import { Button } from '../ui/button';
import { Row } from '../ui/layout';

interface Props {
  children: ReactNode;
  /** What is summed up, for screen readers. */
  subject: string;
  onPress: () => void;
  testID: string;
}

/** What is already chosen, with a way to change it. */
export function SummaryRow({ children, subject, ...button }: Props): ReactElement {
  const { t } = useLocale();
  return (
    <Row wrap gap="none">
      <View style={styles.summary}>{children}</View>
      <Button
        {...button}
        variant="link"
        label={t('common.change')}
        spokenLabel={`${t('common.change')}: ${subject}`}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  summary: { flexGrow: 1, flexShrink: 1, flexBasis: 180 },
});
