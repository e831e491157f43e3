import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '@/theme';

import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const TABS = [
  { route: 'index', name: 'home', icon: 'moon' },
  { route: 'sounds', name: 'sounds', icon: 'musical-notes' },
  { route: 'library', name: 'library', icon: 'book' },
  { route: 'analytics', name: 'analytics', icon: 'stats-chart' },
  { route: 'coach', name: 'coach', icon: 'sparkles' },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map(({ route, name, icon }) => {
        const isSelected = state.routes[state.index].name === route;
        const color = isSelected ? 'primaryText' : 'textMuted';
        return (
          <Touchable
            key={route}
            role="tab"
            aria-selected={isSelected}
            hasHaptics
            style={styles.tab}
            onPress={() => navigation.navigate(route)}
          >
            <Icon name={isSelected ? icon : `${icon}-outline`} size={24} color={color} />
            <Text variant="label" color={color} numberOfLines={1} adjustsFontSizeToFit>
              {t(`common.tabs.${name}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.background,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: spacing.sm },
});
