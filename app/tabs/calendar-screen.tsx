import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type FlatList } from 'react-native';

import { DueSoonHeading } from '@/components/calendar/due-soon-heading';
import { FirstSteps } from '@/components/calendar/first-steps';
import { MonthGrid } from '@/components/calendar/month-grid';
import { Notice } from '@/components/calendar/notice';
import { LogButton } from '@/components/feeding/log-button';
import { PauseField } from '@/components/pauses/pause-field';
import { RoundCard } from '@/components/rounds/round-card';
import { TodayCard } from '@/components/rounds/today-card';
import { Column } from '@/components/ui/layout';
import { List } from '@/components/ui/list';
import { Screen } from '@/components/ui/screen';
import { SPACE } from '@/constants/tokens';
import { useLocale } from '@/contexts/locale';
import { useGardenState, useSteady } from '@/hooks/garden-state';
import { markRevealed, useDueSoonRequest } from '@/hooks/stores/due-soon';
import { useToday } from '@/hooks/stores/now';
import { useHeaderUnderButton } from '@/hooks/use-header-under-button';
import { useRoundActions, useRoundsWithHeld } from '@/hooks/use-round-actions';
import { isPaused } from '@/lib/rules/due-date';
import { duePairsOn } from '@/lib/rules/due-pairs';
import { dueSoon, gatherRounds, keepingUnchanged, type Round } from '@/lib/rules/rounds';

interface Props {
  /** Set where the Calendar lies over an editor, in place of being a tab. */
  onBack?: () => void;
}

export function CalendarScreen({ onBack }: Props): ReactElement {
  const actions = useRoundActions();
  const today = useToday();
  const { t } = useLocale();
  const pausedUntil = useGardenState(({ settings }) => settings.pausedUntil);
  const started = useGardenState(
    ({ schedules, latestFeedingDate }) =>
      latestFeedingDate !== null || schedules.some(({ nextDueDate }) => nextDueDate !== null),
  );
  const list = useRef<FlatList<Round>>(null);

  const rounds = useRoundsWithHeld(
    useGardenState(
      useSteady((state) => gatherRounds(dueSoon(duePairsOn(state, today), today), today), keepingUnchanged),
    ),
  );
  const [first, ...others] = rounds.filter(({ workDay }) => workDay === today);
  const button = useHeaderUnderButton(first !== undefined);

  return (
    <Screen onBack={onBack}>
      <List<Round>
        ref={list}
        underButton
        spacing="gutter"
        testID="calendar"
        contentContainerStyle={styles.list}
        onLayout={button.onListLayout}
        onScroll={button.onScroll}
        data={rounds}
        initialNumToRender={1}
        renderItem={({ item }) => <RoundCard round={item} actions={actions} />}
        ListHeaderComponent={
          <View onLayout={button.onHeaderLayout}>
            <AboveDueSoon onReveal={(offset) => list.current?.scrollToOffset({ offset, animated: false })}>
              {!started && <FirstSteps />}
              {isPaused(pausedUntil, today) && (
                <PauseField target="garden" label={t('pause.garden')} pausedUntil={pausedUntil} />
              )}
              {first && <TodayCard key={first.key} round={first} others={others.length} actions={actions} />}
              <Notice />
              <MonthGrid />
            </AboveDueSoon>
            {started && <DueSoonHeading empty={rounds.length === 0} />}
          </View>
        }
      />
      <LogButton shrunk={button.covered} />
    </Screen>
  );
}

/** Knows its own height, which is how far the list scrolls when "Due soon" is asked for. */
function AboveDueSoon({
  children,
  onReveal,
}: {
  children: ReactNode;
  onReveal: (offset: number) => void;
}): ReactElement {
  // A browser reports 0 while another screen covers the Calendar.
  const [height, setHeight] = useState(0);
  const focused = useIsFocused();
  const requested = useDueSoonRequest(({ reveal }) => reveal);
  useEffect(() => {
    if (!requested || !focused || height === 0) return;
    onReveal(requested === 'dueSoon' ? height : 0);
    markRevealed();
  }, [requested, focused, height, onReveal]);
  return (
    <Column style={styles.top} onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  // Narrower margins than elsewhere give each day of the grid a full touch target on a 360-point phone.
  list: { paddingTop: 0, paddingHorizontal: SPACE.snug },
  top: { paddingTop: SPACE.snug, paddingBottom: SPACE.gutter },
});
