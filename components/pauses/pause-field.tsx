import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACE, STROKE, TOUCH_TARGET } from '@/constants/tokens';
import { useLocale } from '@/contexts/locale';
import { useToday } from '@/hooks/stores/now';
import { themedStyles } from '@/hooks/themed-styles';
import { useAction } from '@/hooks/use-action';
import { useResultToasts } from '@/hooks/use-result-toasts';
import { pause, pauseRange, type PauseTarget } from '@/lib/actions/pauses';
import type { Problem } from '@/lib/forms/field-rules';
import { isPaused } from '@/lib/rules/due-date';
import { formatDateProblem } from '@/lib/text/format';
import type { LocalDate } from '@/lib/time/dates';

import { Icon } from '../ui/icon';
import { Column, Row } from '../ui/layout';
import { Refusal } from '../ui/refusal';
import { SystemPicker } from '../ui/system-picker';
import { Text } from '../ui/text';
import { ResumeButton } from './resume-button';

interface Props {
  target: PauseTarget;
  /** What it offers while there is no pause. */
  label: string;
  pausedUntil?: LocalDate | null;
  onPaused?: () => void;
  testID?: string;
}

/** A date that pauses the garden or some groups at once, and then shows the pause with "Resume now". */
export function PauseField({
  target,
  label,
  pausedUntil = null,
  onPaused,
  testID = 'field-pause',
}: Props): ReactElement {
  const styles = useStyles();
  const { t, dates } = useLocale();
  const toasts = useResultToasts();
  const today = useToday();
  const [problem, setProblem] = useState<Problem>();
  const range = pauseRange(today);
  const until = isPaused(pausedUntil, today) ? pausedUntil : null;
  const sayPaused = (date: LocalDate): string =>
    t(target === 'garden' ? 'pause.gardenUntil' : 'pause.until', { date: dates.short(date) });
  const shown = until === null ? label : sayPaused(until);

  const pauseUntil = useAction(async (garden, date: LocalDate) => {
    const result = await pause(garden, target, date);
    setProblem(result.ok ? undefined : result.refusal);
    if (!result.ok) return;
    onPaused?.();
    toasts.undoable(sayPaused(date), result.value);
  });

  return (
    <Column gap="hair">
      <Row wrap gap="none" style={[styles.frame, until !== null && styles.paused]}>
        <View style={styles.picker}>
          <SystemPicker
            {...range}
            mode="date"
            label={label}
            value={until}
            shown={shown}
            onChange={pauseUntil}
            testID={testID}
          >
            <Row style={styles.face}>
              <Icon name="pause" tone={until === null ? 'brand' : 'ink'} size={20} />
              <Text variant="strongDetail" tone={until === null ? 'brand' : 'ink'}>
                {shown}
              </Text>
            </Row>
          </SystemPicker>
        </View>
        {until !== null && <ResumeButton target={target} testID="resume" />}
      </Row>
      {problem && <Refusal>{formatDateProblem(t, dates, problem, range)}</Refusal>}
    </Column>
  );
}

const useStyles = themedStyles((palette) =>
  StyleSheet.create({
    frame: {
      justifyContent: 'flex-end',
      borderWidth: STROKE.fine,
      borderRadius: RADIUS.control,
      borderColor: palette.rule,
    },
    paused: { backgroundColor: palette.well },
    picker: { flexGrow: 1, flexShrink: 1, flexBasis: 160 },
    face: { minHeight: TOUCH_TARGET, paddingHorizontal: SPACE.snug },
  }),
);
