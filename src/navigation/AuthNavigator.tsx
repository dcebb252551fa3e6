import {createStackNavigator} from '@react-navigation/stack';
import {useEffect, useState, type ReactElement} from 'react';
import {ConnectionPill} from '../components';
import {useDevice} from '../context/DeviceContext';
import {AcceptInviteScreen} from '../screens/Auth/AcceptInviteScreen';
import {ConfirmSignUpScreen} from '../screens/Auth/ConfirmSignUpScreen';
import {ForgotPasswordScreen} from '../screens/Auth/ForgotPasswordScreen';
import {ResetPasswordScreen} from '../screens/Auth/ResetPasswordScreen';
import type {AuthRoutes} from '../screens/Auth/routes';
import {SignInScreen} from '../screens/Auth/SignInScreen';
import {SignUpScreen} from '../screens/Auth/SignUpScreen';
import {STACK_OPTIONS, ThemedNavigation} from './ThemedNavigation';

const Stack = createStackNavigator<AuthRoutes>();

export function AuthNavigator(): ReactElement {
  const {network} = useDevice();
  const [online, setOnline] = useState(true);
  useEffect(() => network.subscribe(setOnline), [network]);

  return (
    <ConnectionPill visible={!online}>
      <ThemedNavigation>
        <Stack.Navigator screenOptions={STACK_OPTIONS}>
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="SignUp" component={SignUpScreen} />
          <Stack.Screen name="ConfirmSignUp" component={ConfirmSignUpScreen} />
          <Stack.Screen name="AcceptInvite" component={AcceptInviteScreen} />
          <Stack.Screen
            name="ForgotPassword"
            component={ForgotPasswordScreen}
          />
          <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
        </Stack.Navigator>
      </ThemedNavigation>
    </ConnectionPill>
  );
}
