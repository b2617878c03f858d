import type { Day } from 'date-fns';
import { useState, type ReactElement } from 'react';
import { Keyboard, Platform } from 'react-native';
import DateTimePickerModal from 'react-native-modal-datetime-picker';

import { useLocale } from '@/contexts/locale';
import { useTheme } from '@/contexts/theme';
import { useNow } from '@/hooks/stores/now';
import { earliest, latest } from '@/lib/time/dates';

import type { PickerProps } from './picker-props';
import { Touchable } from './touchable';

interface Dialog {
  isVisible: boolean;
  date: Date;
  minimumDate?: Date;
  maximumDate?: Date;
}

/** Opens the system's date or time dialog when its children are tapped. */
export function SystemPicker(props: PickerProps): ReactElement {
  const { mode, label, value, shown, onChange, min, max, testID, children } = props;
  const { zone, today, time } = useNow();
  const { scheme, palette } = useTheme();
  const { t, uses24Hours, firstWeekday } = useLocale();
  // Fixed on opening: Android restarts its dialog whenever it is handed another Date.
  const [dialog, setDialog] = useState<Dialog | null>(null);

  function open(): void {
    const at = (date: string, clockTime: string): Date => new Date(zone.instantOf(date, clockTime));
    // Unless its wheel moves, iOS confirms the date that it was given, even where the limits make it show another.
    const day = earliest(latest(value ?? today, min), max);
    Keyboard.dismiss();
    setDialog({
      isVisible: true,
      date: mode === 'date' ? at(day, '12:00') : at(today, value ?? time),
      minimumDate: min === undefined ? undefined : at(min, '00:00'),
      maximumDate: max === undefined ? undefined : at(max, '23:59'),
    });
  }

  function close(): void {
    setDialog((current) => current && { ...current, isVisible: false });
  }

  return (
    <>
      <Touchable aria-label={label} aria-valuetext={shown} testID={testID} onPress={open}>
        {children}
      </Touchable>
      {dialog && (
        <DateTimePickerModal
          {...dialog}
          mode={mode}
          is24Hour={uses24Hours}
          {...(Platform.OS === 'android' && { firstDayOfWeek: firstWeekday as Day })}
          isDarkModeEnabled={scheme === 'dark'}
          themeVariant={scheme}
          buttonTextColorIOS={palette.brand}
          confirmTextIOS={t('common.done')}
          cancelTextIOS={t('common.cancel')}
          onCancel={close}
          onConfirm={(picked) => {
            close();
            onChange(zone.wallClock(picked.getTime())[mode]);
          }}
        />
      )}
    </>
  );
}
