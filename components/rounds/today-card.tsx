import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { PALETTES, SPACE } from '@/constants/tokens';
import { useLocale } from '@/contexts/locale';
import { THEME_OF, ThemeContext } from '@/contexts/theme';
import { revealDueSoon } from '@/hooks/stores/due-soon';
import { formatRoundTitle, nameGroups } from '@/lib/text/format';
import { daysBetween } from '@/lib/time/dates';

import { Card } from '../ui/card';
import { Icon } from '../ui/icon';
import { Row } from '../ui/layout';
import { Tag } from '../ui/tag';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';
import { RoundButtons, type RoundProps } from './round-buttons';
import { RoundSlot } from './round-slot';

interface Props extends RoundProps {
  /** How many more rounds today has. */
  others: number;
}

/** The first round of today: the one loud thing on the Calendar. */
export function TodayCard({ round, others, actions }: Props): ReactElement {
  const { t } = useLocale();
  const daysLate = daysBetween(round.dueDate, round.workDay);
  return (
    <RoundSlot round={round} testID="today-card">
      <Card style={styles.card}>
        {/* It is yellow in both themes, so what it holds always takes the light one's colours. */}
        <ThemeContext value={THEME_OF.light}>
          <Row wrap style={styles.head}>
            {daysLate > 0 ? (
              <Tag variant="danger" label={t('due.late', { count: daysLate })} />
            ) : (
              <Tag variant="due" label={t('due.due')} />
            )}
            {others > 0 && (
              <Touchable onPress={revealDueSoon} style={styles.more} testID="more-rounds">
                <Text variant="label">{t('due.moreToDo', { total: others })}</Text>
                <Icon name="chevron-down" size={20} />
              </Touchable>
            )}
          </Row>
          <Touchable onPress={() => actions.open(round.pairs)} testID="log-round">
            <Row>
              <Text variant="heading" verbatim>
                {formatRoundTitle(t, round)}
              </Text>
              <Icon name="pencil" size={18} />
            </Row>
            <Text variant="detail" numberOfLines={2}>
              {nameGroups(t, round.pairs)}
            </Text>
          </Touchable>
          <RoundButtons round={round} actions={actions} />
        </ThemeContext>
      </Card>
    </RoundSlot>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: 0,
    paddingTop: SPACE.snug,
    paddingBottom: 0,
    paddingHorizontal: SPACE.snug + SPACE.hair,
    borderColor: PALETTES.light.ink,
    backgroundColor: PALETTES.light.due,
  },
  head: { justifyContent: 'space-between', zIndex: 1 },
  // A whole touch target, in a line as low as the tag.
  more: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%', marginTop: -16, marginBottom: -8 },
});
