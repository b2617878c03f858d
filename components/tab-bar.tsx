import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { ROW_TEXT_SCALE, SPACE, STROKE } from '@/constants/tokens';
import { useLocale } from '@/contexts/locale';
import type { TabRoutes } from '@/hooks/routes';
import { themedStyles } from '@/hooks/themed-styles';

import { Icon, type IconName } from './ui/icon';
import { Text } from './ui/text';
import { ToastSlot } from './ui/toast';
import { Touchable } from './ui/touchable';

const ICONS: Record<keyof TabRoutes, IconName> = {
  calendar: 'calendar-month',
  groups: 'sprout',
  fertilizers: 'sack',
  settings: 'cog',
};

/** React Native gives `tab` no trait on iOS, so VoiceOver would not say that it can be pressed. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const { t } = useLocale();
  return (
    <>
      <ToastSlot />
      <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
        {state.routes.map((route, index) => {
          const name = route.name as keyof TabRoutes;
          const selected = index === state.index;
          const tone = selected ? 'onBrand' : 'inkMuted';
          return (
            <Touchable
              key={name}
              role={TAB_ROLE}
              aria-selected={selected}
              testID={`tab-${name}`}
              onPress={() => navigation.navigate(name)}
              style={[styles.tab, selected && styles.selected]}
            >
              <Icon name={ICONS[name]} tone={tone} />
              <Text
                variant="tag"
                tone={tone}
                maxFontSizeMultiplier={ROW_TEXT_SCALE}
                numberOfLines={1}
                adjustsFontSizeToFit
                style={styles.label}
              >
                {t(`tabs.${name}`)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </>
  );
}

const useStyles = themedStyles((palette) =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      borderTopWidth: STROKE.bold,
      borderColor: palette.brand,
      backgroundColor: palette.page,
    },
    tab: {
      flexGrow: 1,
      flexShrink: 1,
      alignItems: 'center',
      paddingTop: SPACE.snug,
      paddingBottom: SPACE.hair,
    },
    selected: { backgroundColor: palette.brand },
    label: { letterSpacing: 0 },
  }),
);
