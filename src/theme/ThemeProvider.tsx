import {
  createContext,
  useContext,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import {StatusBar, StyleSheet, useColorScheme} from 'react-native';
import {darkTheme, lightTheme, type Theme} from './palette';

const ThemeContext = createContext(lightTheme);

/** Follows the phone's light or dark setting, status bar included. */
export function ThemeProvider({children}: PropsWithChildren): ReactElement {
  const dark = useColorScheme() === 'dark';
  return (
    <ThemeContext value={dark ? darkTheme : lightTheme}>
      <StatusBar barStyle={dark ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeContext>
  );
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Builds a style sheet once for each theme, and returns the hook that picks between them. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (theme: Theme) => Styles,
): () => Styles {
  const light = StyleSheet.create(build(lightTheme));
  const dark = StyleSheet.create(build(darkTheme));
  return function useStyles() {
    return useTheme().dark ? dark : light;
  };
}
