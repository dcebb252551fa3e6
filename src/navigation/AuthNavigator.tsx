import {createStackNavigator} from '@react-navigation/stack';
import type {ReactElement} from 'react';
import {SignInScreen} from '../screens/Auth/SignInScreen';
import {STACK_OPTIONS, ThemedNavigation} from './ThemedNavigation';

const Stack = createStackNavigator<{SignIn: undefined}>();

export function AuthNavigator(): ReactElement {
  return (
    <ThemedNavigation>
      <Stack.Navigator screenOptions={STACK_OPTIONS}>
        <Stack.Screen name="SignIn" component={SignInScreen} />
      </Stack.Navigator>
    </ThemedNavigation>
  );
}
