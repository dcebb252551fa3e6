import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import type {StackNavigationOptions} from '@react-navigation/stack';
import {useMemo, type PropsWithChildren, type ReactElement} from 'react';
import {useTheme} from '../theme';

/** Each screen draws its own header and does its own scrolling. */
export const STACK_OPTIONS: StackNavigationOptions = {
  headerShown: false,
  cardStyle: {flex: 1},
};

export function ThemedNavigation({children}: PropsWithChildren): ReactElement {
  const {dark, colors} = useTheme();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark,
      colors: {...DefaultTheme.colors, background: colors.page},
    }),
    [dark, colors],
  );
  return (
    <NavigationContainer theme={theme} documentTitle={{enabled: false}}>
      {children}
    </NavigationContainer>
  );
}
