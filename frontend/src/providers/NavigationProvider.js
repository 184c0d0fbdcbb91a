import { NavigationContainer } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTheme } from '../hooks/useTheme';
import { linking } from '../navigation/linking';
import { navigationRef } from '../navigation/navigationRef';

function toNavigationTheme({ isDark, colors, fonts }) {
  return {
    dark: isDark,
    colors: {
      primary: colors.brand,
      background: colors.page,
      card: colors.card,
      text: colors.text,
      border: colors.border,
      notification: colors.accent,
    },
    fonts: {
      regular: { fontFamily: fonts.regular },
      medium: { fontFamily: fonts.semiBold },
      bold: { fontFamily: fonts.bold },
      heavy: { fontFamily: fonts.bold },
    },
  };
}

export function NavigationProvider({ children }) {
  const theme = useTheme();
  const navigationTheme = useMemo(() => toNavigationTheme(theme), [theme]);

  return (
    <NavigationContainer ref={navigationRef} theme={navigationTheme} linking={linking}>
      {children}
    </NavigationContainer>
  );
}
