import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { EmailSignInScreen } from '../screens/SignIn/EmailSignInScreen';
import { EmailSignUpScreen } from '../screens/SignIn/EmailSignUpScreen';
import { PasswordResetScreen } from '../screens/SignIn/PasswordResetScreen';
import { PhoneCodeScreen } from '../screens/SignIn/PhoneCodeScreen';
import { PhoneSignInScreen } from '../screens/SignIn/PhoneSignInScreen';
import { WelcomeScreen } from '../screens/SignIn/WelcomeScreen';
import { navigationTheme } from './navigationTheme';
import type { SignInParams } from './types';

const Stack = createNativeStackNavigator<SignInParams>();

export function SignInNavigator(): ReactElement {
  return (
    <NavigationContainer theme={navigationTheme} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Welcome" component={WelcomeScreen} />
        <Stack.Screen name="PhoneSignIn" component={PhoneSignInScreen} />
        <Stack.Screen name="PhoneCode" component={PhoneCodeScreen} />
        <Stack.Screen name="EmailSignIn" component={EmailSignInScreen} />
        <Stack.Screen name="EmailSignUp" component={EmailSignUpScreen} />
        <Stack.Screen name="PasswordReset" component={PasswordResetScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
