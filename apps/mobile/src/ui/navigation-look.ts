import type { BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import { DefaultTheme, type Theme } from '@react-navigation/native';
import { palettes, size, space, typeScale } from '@vigie/tokens';
import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { fontFamily, useColors } from './theme';

export function useNavigationTheme(): Theme {
  const colors = useColors();
  return useMemo(
    () => ({
      ...DefaultTheme,
      dark: colors === palettes.dark,
      colors: {
        primary: colors.brand,
        background: colors.canvas,
        card: colors.canvas,
        text: colors.ink,
        border: colors.fill,
        notification: colors.brand,
      },
    }),
    [colors],
  );
}

export function useTabBar(): BottomTabNavigationOptions {
  const colors = useColors();
  const bottom = Math.max(useSafeAreaInsets().bottom, space.xs);
  const margin = Math.max(0, (useWindowDimensions().width - size.column) / 2);
  const label = { fontFamily, fontSize: typeScale.caption.fontSize, fontWeight: '500' } as const;
  return {
    headerShown: false,
    tabBarLabelPosition: 'below-icon',
    tabBarInactiveTintColor: colors.muted,
    tabBarLabelStyle: label,
    tabBarBadgeStyle: { ...label, color: colors.onSolid },
    tabBarStyle: {
      height: 60 + bottom,
      paddingTop: space.xs,
      paddingBottom: bottom,
      paddingHorizontal: margin,
      borderTopColor: colors.canvas,
      backgroundColor: colors.surface,
    },
  };
}
