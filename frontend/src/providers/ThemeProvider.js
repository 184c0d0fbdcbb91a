import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { themes } from '../constants/theme';
import { ThemeContext } from '../hooks/useTheme';
import { useThemeStore } from '../stores/themeStore';

export function ThemeProvider({ children }) {
  const systemScheme = useColorScheme();
  const preference = useThemeStore((state) => state.preference);
  const theme = themes[preference === 'system' ? systemScheme : preference] ?? themes.light;

  useEffect(() => {
    setBackgroundColorAsync(theme.colors.page);
  }, [theme]);

  return (
    <ThemeContext value={theme}>
      {/* The status bar lies on the header band, which is dark in both themes. */}
      <StatusBar style="light" />
      {children}
    </ThemeContext>
  );
}
