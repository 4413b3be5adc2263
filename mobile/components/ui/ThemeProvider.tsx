import { DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import { vars } from 'nativewind';
import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { useColorScheme, View } from 'react-native';

import {
  darkColors,
  inverseColors,
  lightColors,
  toCssName,
  type ThemeColors,
} from '@/constants/theme';

export interface Theme {
  colors: ThemeColors;
  isDark: boolean;
  navigationTheme: NavigationTheme;
  cssVariables: ReturnType<typeof vars>;
}

function createTheme(colors: ThemeColors, isDark: boolean): Theme {
  const { primary, background, text, border, danger } = colors;
  return {
    colors,
    isDark,
    navigationTheme: {
      dark: isDark,
      fonts: DefaultTheme.fonts,
      colors: { primary, background, text, border, card: background, notification: danger },
    },
    cssVariables: vars(
      Object.fromEntries(
        Object.entries(colors).map(([token, color]) => [`--color-${toCssName(token)}`, color]),
      ),
    ),
  };
}

const lightTheme = createTheme(lightColors, false);
const darkTheme = createTheme(darkColors, true);
export const inverseTheme = createTheme(inverseColors, true);

const ThemeContext = createContext(lightTheme);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

interface ThemeScopeProps {
  theme: Theme;
  className?: string;
  children: ReactNode;
}

/** A view whose descendants resolve color classes and `useTheme()` against `theme`. */
export function ThemeScope({ theme, className, children }: ThemeScopeProps): ReactElement {
  return (
    <ThemeContext.Provider value={theme}>
      <View className={className} style={theme.cssVariables}>
        {children}
      </View>
    </ThemeContext.Provider>
  );
}

interface ThemeProviderProps {
  appearance: 'system' | 'light' | 'dark';
  children: ReactNode;
}

export function ThemeProvider({ appearance, children }: ThemeProviderProps): ReactElement {
  const systemScheme = useColorScheme();
  const scheme = appearance === 'system' ? systemScheme : appearance;
  return (
    <ThemeScope theme={scheme === 'dark' ? darkTheme : lightTheme} className="flex-1 bg-background">
      {children}
    </ThemeScope>
  );
}
