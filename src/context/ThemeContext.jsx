import {createContext, useContext, useMemo} from 'react';
import {useColorScheme} from 'react-native';
import {darkColors, lightColors} from '../theme';
import {usePreference} from './PreferencesContext';

const ThemeContext = createContext(null);

export function ThemeProvider({children}) {
  const systemScheme = useColorScheme();
  const [appearance, setAppearance] = usePreference('appearance', 'system');
  const scheme = appearance === 'system' ? systemScheme : appearance;

  const theme = useMemo(() => {
    const isDark = scheme === 'dark';
    const colors = isDark ? darkColors : lightColors;
    return {colors, isDark, appearance, setAppearance};
  }, [scheme, appearance, setAppearance]);

  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

/** `appearance` is 'system', 'light' or 'dark'. */
export function useTheme() {
  return useContext(ThemeContext);
}
