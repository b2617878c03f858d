import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ROW_TEXT_SCALE, SPACE, STROKE } from '@/constants/tokens';
import type { TabRoutes } from '@/hooks/routes';
import { themedStyles } from '@/hooks/themed-styles';
import { useLocale } from '@/hooks/use-locale';

import { Icon, type IconName } from './ui/icon';
import { Text } from './ui/text';
import { Touchable } from './ui/touchable';

const ICONS: Record<keyof TabRoutes, IconName> = {
  calendar: 'calendar-month',
  groups: 'sprout',
  fertilizers: 'sack',
  settings: 'cog',
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const { t } = useLocale();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabRoutes;
        const selected = index === state.index;
        const tone = selected ? 'onBrand' : 'inkMuted';
        return (
          <Touchable
            key={name}
            role="tab"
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
